from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest

from doorstep.jobs.tests.factories import JobFactory
from doorstep.jobs.tests.helpers import (
    DAY,
    HOUR,
    build_range_query,
    create_offset_job,
    reassign_job,
    update_row,
)
from doorstep.visits.tests.factories import VisitEventFactory
from tests.responses import get_invalid_fields, get_result_ids

MIDNIGHT = datetime(2027, 3, 2, tzinfo=UTC)


@pytest.fixture
def list_day_job_ids(worker_api_client):
    return lambda start: get_result_ids(
        worker_api_client.get("/jobs", build_range_query(start, start + DAY))
    )


def test_schedule_has_the_workers_own_jobs_in_start_order(list_day_job_ids, job, other_worker):
    earlier_job = create_offset_job(job, -HOUR)
    create_offset_job(job, HOUR, worker=other_worker)

    assert list_day_job_ids(earlier_job.scheduled_start) == [earlier_job.id, job.id]


def test_range_is_half_open(list_day_job_ids, job):
    assert list_day_job_ids(job.scheduled_start - DAY) == []
    assert list_day_job_ids(job.scheduled_end) == []


def test_overnight_job_is_listed_on_both_days(list_day_job_ids, worker):
    job = JobFactory(
        worker=worker, scheduled_start=MIDNIGHT - 11 * HOUR, scheduled_end=MIDNIGHT + HOUR
    )

    assert list_day_job_ids(MIDNIGHT - DAY) == list_day_job_ids(MIDNIGHT) == [job.id]


@pytest.mark.parametrize(("zone", "hour"), [("America/Los_Angeles", 17), ("Australia/Sydney", 8)])
def test_day_is_the_local_day_of_the_range(list_day_job_ids, worker, zone, hour):
    local_midnight = MIDNIGHT.replace(tzinfo=ZoneInfo(zone))
    job = JobFactory(worker=worker, scheduled_start=local_midnight.replace(hour=hour))

    assert list_day_job_ids(local_midnight) == [job.id]
    assert list_day_job_ids(MIDNIGHT) == []


@pytest.mark.parametrize("status", ["in_progress", "missed", "cancelled"])
def test_open_visit_is_listed_whatever_its_date(list_day_job_ids, job, status):
    update_row(job, status=status)
    VisitEventFactory(job=job)

    assert list_day_job_ids(job.scheduled_start + 30 * DAY) == [job.id]


def test_closed_visit_is_listed_only_on_its_date(list_day_job_ids, job):
    VisitEventFactory(job=job)
    VisitEventFactory(job=job, kind="check_out")

    assert list_day_job_ids(job.scheduled_start + DAY) == []


def test_reassigned_job_leaves_the_schedule(list_day_job_ids, job, other_worker):
    reassign_job(job, other_worker)

    assert list_day_job_ids(job.scheduled_start) == []


def test_former_assignee_who_attended_keeps_the_job(list_day_job_ids, job, worker, other_worker):
    reassign_job(job, other_worker)
    VisitEventFactory(job=job, worker=worker)
    VisitEventFactory(job=job, worker=worker, kind="check_out")

    assert list_day_job_ids(job.scheduled_start) == [job.id]


def test_ids_outside_the_callers_scope_are_omitted(worker_api_client, job, other_worker):
    jobs = [job, JobFactory(worker=other_worker), JobFactory()]

    response = worker_api_client.get("/jobs", {"ids": ",".join(str(row.id) for row in jobs)})

    assert get_result_ids(response) == [job.id]


def test_another_workers_job_is_not_found(worker_api_client, other_worker):
    assert worker_api_client.get(f"/jobs/{JobFactory(worker=other_worker).id}").status_code == 404


def test_another_organisations_job_is_not_found(coordinator_api_client):
    assert coordinator_api_client.get(f"/jobs/{JobFactory().id}").status_code == 404


def test_range_over_the_limit_is_invalid(worker_api_client):
    response = worker_api_client.get("/jobs", build_range_query(MIDNIGHT, MIDNIGHT + 94 * DAY))

    assert get_invalid_fields(response) == ["to"]


def test_client_edit_publishes_only_current_and_upcoming_jobs(
    coordinator_api_client, job, capture_frames
):
    create_offset_job(job, -5 * DAY)
    open_job = VisitEventFactory(job=create_offset_job(job, -3 * DAY)).job
    upcoming_job = create_offset_job(job, 30 * DAY)

    with capture_frames(job.worker) as frames:
        coordinator_api_client.patch(f"/clients/{job.client_id}", {"access_notes": "Side gate"})

    (frame,) = frames
    assert set(frame["ids"]) == {str(row.id) for row in (job, open_job, upcoming_job)}


def test_client_edit_advances_updated_at(coordinator_api_client, job):
    coordinator_api_client.patch(f"/clients/{job.client_id}", {"access_notes": "Side gate"})

    assert coordinator_api_client.get(f"/jobs/{job.id}").data["updated_at"] > job.updated_at
