from uuid import uuid4

import pytest

from doorstep.accounts.tests.api_clients import create_api_client
from doorstep.jobs.tasks import mark_missed_jobs
from doorstep.jobs.tests.helpers import (
    DAY,
    HOUR,
    MINUTE,
    SECOND,
    create_offset_job,
    reassign_job,
    update_row,
)
from doorstep.visits.tests.factories import build_event_payload
from tests.responses import get_invalid_fields


def test_first_stored_check_in_counts(post_event, job):
    first = post_event(job)

    post_event(job, occurred_at=first.occurred_at - 10 * MINUTE)

    assert job.visits.get().started_at == first.occurred_at


@pytest.mark.parametrize(("elapsed", "expected_minutes"), [(89 * SECOND, 1), (90 * SECOND, 2)])
def test_minutes_are_rounded_to_the_nearest(post_event, job, elapsed, expected_minutes):
    check_in = post_event(job)

    post_event(job, "check_out", occurred_at=check_in.occurred_at + elapsed)

    assert job.visits.get().minutes == expected_minutes


def test_visit_with_reversed_times_stays_open(post_event, post_review, job):
    check_in = post_event(job)

    post_review(post_event(job, "check_out", occurred_at=check_in.occurred_at - MINUTE))

    assert job.visits.values_list("state", "minutes").get() == ("open", 0)


def test_former_assignee_does_not_move_the_status(post_event, job, other_worker):
    reassign_job(job, other_worker)

    post_event(job)
    post_event(job, "check_out")

    assert job.status == "scheduled"


def test_attendance_is_per_worker(post_event, job, worker, other_worker, coordinator):
    reassign_job(job, other_worker)
    post_event(job)

    attendance_statuses = [
        create_api_client(profile).get(f"/jobs/{job.id}").data["attendance_status"]
        for profile in (worker, other_worker, coordinator)
    ]

    assert attendance_statuses == ["checked_in", "none", "none"]


def test_new_assignee_is_not_out_of_sequence_with_the_former(post_event, job, other_worker):
    reassign_job(job, other_worker)
    post_event(job)

    reply = create_api_client(other_worker).post("/events", build_event_payload(job)).data

    assert (reply["status"], reply["events"][-1]["review"]) == ("in_progress", "none")


def test_coordinator_cannot_check_in_for_a_worker(coordinator_api_client, job):
    response = coordinator_api_client.post("/events", build_event_payload(job))

    assert get_invalid_fields(response) == ["job_id"]


def test_latitude_without_longitude_is_invalid(worker_api_client, job):
    response = worker_api_client.post("/events", build_event_payload(job, lng=None))

    assert get_invalid_fields(response) == ["lng"]


def test_offline_visit_to_a_missed_job_counts_once_accepted(
    post_event, post_review, job, time_machine
):
    time_machine.move_to(job.scheduled_end + 65 * MINUTE)
    mark_missed_jobs()
    time_machine.move_to(job.scheduled_end + 2 * HOUR)

    post_review(post_event(job, occurred_at=job.scheduled_start + 2 * MINUTE))
    post_review(post_event(job, "check_out", occurred_at=job.scheduled_end - 2 * MINUTE))

    visit = job.visits.get()
    assert (job.status, visit.attendance_status) == ("missed", "checked_out")
    assert (visit.state, visit.minutes) == ("verified", 56)


def test_overnight_job_completes_without_changing_the_next(post_event, job, time_machine):
    start = (job.scheduled_start + DAY).replace(hour=22, minute=0, second=0)
    update_row(job, scheduled_start=start, scheduled_end=start + 8 * HOUR)
    next_job = create_offset_job(job, 16 * HOUR)
    time_machine.move_to(start)
    post_event(job)
    time_machine.move_to(job.scheduled_end + 10 * MINUTE)

    check_out = post_event(job, "check_out")

    next_job.refresh_from_db()
    assert (job.status, check_out.review, next_job.status) == ("completed", "none", "scheduled")


def test_check_out_does_not_start_the_next_job(post_event, job):
    next_job = create_offset_job(job, HOUR)

    post_event(job)
    post_event(job, "check_out")

    assert not next_job.events.exists()


def test_automatic_check_in_links_the_previous_job(post_event, job):
    next_job = create_offset_job(job, HOUR)

    post_event(next_job, auto=True, chained_from=job.id)

    assert (next_job.status, next_job.chained_from) == ("in_progress", job)


@pytest.mark.parametrize("target", ["unknown", "itself", "later_job", "other_workers_job"])
def test_impossible_chained_from_is_ignored(post_event, job, other_worker, target):
    target_ids = {
        "unknown": uuid4(),
        "itself": job.id,
        "later_job": create_offset_job(job, HOUR).id,
        "other_workers_job": create_offset_job(job, -HOUR, worker=other_worker).id,
    }

    post_event(job, auto=True, chained_from=target_ids[target])

    assert (job.status, job.chained_from) == ("in_progress", None)
