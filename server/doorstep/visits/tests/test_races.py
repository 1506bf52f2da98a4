"""Concurrent requests on separate PostgreSQL connections. Either order must give a valid record."""

from functools import partial

import pytest

from doorstep.accounts.tests.api_clients import create_api_client
from doorstep.jobs.tasks import mark_missed_jobs
from doorstep.jobs.tests.helpers import DAY, MINUTE, build_job_payload, create_offset_job
from doorstep.visits.tests.factories import build_event_payload
from tests.concurrency import run_concurrently, run_interleaved

pytestmark = pytest.mark.django_db(transaction=True)


def prepare_event_request(job, **fields):
    return partial(
        create_api_client(job.worker).post, "/events", build_event_payload(job, **fields)
    )


def get_outcome(job):
    job.refresh_from_db()
    return job.status, job.events.get().review_flags


def test_second_of_two_overlapping_saves_is_rejected(coordinator, job):
    payloads = [build_job_payload(job, DAY), build_job_payload(job, DAY + 30 * MINUTE)]

    responses = run_interleaved(
        *(partial(create_api_client(coordinator).post, "/jobs", payload) for payload in payloads)
    )

    assert [response.status_code for response in responses] == [201, 409]


def test_one_of_many_simultaneous_saves_succeeds(coordinator, job):
    payloads = [build_job_payload(job, DAY + index * MINUTE) for index in range(6)]

    responses = run_concurrently(
        *(partial(create_api_client(coordinator).post, "/jobs", payload) for payload in payloads)
    )

    assert sorted(response.status_code for response in responses) == [201] + [409] * 5


def test_one_of_two_check_ins_counts(job):
    run_interleaved(prepare_event_request(job), prepare_event_request(job))

    first, second = job.events.order_by("recorded_at")
    assert (first.review_flags, second.review_flags) == ([], ["out_of_sequence"])
    assert job.visits.get().started_at == first.occurred_at


def test_one_id_sent_twice_is_stored_once(job):
    requests = [prepare_event_request(job, id=job.id) for _ in range(2)]

    responses = run_interleaved(*requests)

    assert [response.status_code for response in responses] == [201, 200]


@pytest.mark.parametrize(
    ("operation", "is_check_in_first", "expected_outcome"),
    [
        ("mark_missed", True, ("in_progress", [])),
        ("mark_missed", False, ("missed", ["job_status_final"])),
        ("delete", True, ("in_progress", [])),
        ("delete", False, ("cancelled", ["job_status_final"])),
        ("reassign", True, ("in_progress", [])),
        ("reassign", False, ("scheduled", ["job_reassigned"])),
    ],
)
def test_check_in_survives_a_concurrent_job_change(
    coordinator_api_client,
    worker_api_client,
    job,
    other_worker,
    operation,
    is_check_in_first,
    expected_outcome,
):
    past_job = create_offset_job(job, -DAY)
    path = f"/jobs/{past_job.id}"
    change_job = {
        "mark_missed": mark_missed_jobs,
        "delete": partial(coordinator_api_client.delete, path),
        "reassign": partial(coordinator_api_client.patch, path, {"worker_id": other_worker.id}),
    }[operation]
    check_in = prepare_event_request(past_job, occurred_at=past_job.scheduled_start)

    if is_check_in_first:
        run_interleaved(check_in, change_job)
    else:
        run_interleaved(change_job, check_in)

    assert get_outcome(past_job) == expected_outcome
    assert (past_job.worker == other_worker) is ("job_reassigned" in expected_outcome[1])
    assert worker_api_client.get(path).data["attendance_status"] == "checked_in"
