import pytest

from doorstep.jobs.models import Job
from doorstep.jobs.tests.factories import JobFactory, JobSeriesFactory
from doorstep.jobs.tests.helpers import DAY, create_offset_job
from doorstep.visits.tests.factories import VisitEventFactory
from tests.responses import get_invalid_fields

parametrize_id_field = pytest.mark.parametrize("field", ["client_id", "worker_id"])


@parametrize_id_field
def test_future_jobs_are_counted_in_full_and_listed_in_part(coordinator_api_client, job, field):
    jobs = [create_offset_job(job, day_count * DAY) for day_count in range(1, 23)]

    reply = coordinator_api_client.get("/unfinished-jobs", {field: getattr(job, field)}).data

    assert reply["future_count"] == 22
    assert [row["id"] for row in reply["future_jobs"]] == [row.id for row in jobs[:20]]


def test_unrecorded_jobs_are_recent_uncancelled_and_without_a_check_out(
    coordinator_api_client, job
):
    create_offset_job(job, -15 * DAY, status="missed")
    create_offset_job(job, -3 * DAY, status="cancelled")
    VisitEventFactory(job=create_offset_job(job, -2 * DAY), kind="check_out")
    missed_job = create_offset_job(job, -DAY, status="missed")

    reply = coordinator_api_client.get("/unfinished-jobs", {"worker_id": job.worker_id}).data

    assert [row["id"] for row in reply["unrecorded_jobs"]] == [missed_job.id, job.id]


def test_ended_series_is_not_counted(coordinator_api_client, job, worker):
    JobSeriesFactory(worker=worker)
    JobSeriesFactory(worker=worker, end_date=(job.scheduled_start - DAY).date())

    reply = coordinator_api_client.get("/unfinished-jobs", {"worker_id": worker.id}).data

    assert reply["series_count"] == 1


@parametrize_id_field
def test_only_future_scheduled_jobs_are_cancelled(coordinator_api_client, job, other_worker, field):
    future_job = create_offset_job(job, DAY)
    create_offset_job(job, 2 * DAY, status="in_progress")
    JobFactory(worker=other_worker, scheduled_start=future_job.scheduled_start)
    payload = {field: getattr(job, field), "cancellation_reason": "Moved away"}

    response = coordinator_api_client.post("/unfinished-jobs/cancel", payload)

    assert response.data == {"cancelled_count": 1}
    assert Job.objects.get(status="cancelled") == future_job


@parametrize_id_field
def test_id_from_another_organisation_is_invalid(coordinator_api_client, field):
    payload = {field: getattr(JobFactory(), field), "cancellation_reason": "Moved away"}

    response = coordinator_api_client.post("/unfinished-jobs/cancel", payload)

    assert get_invalid_fields(response) == [field]


def test_one_id_is_required(coordinator_api_client):
    assert get_invalid_fields(coordinator_api_client.get("/unfinished-jobs")) == ["client_id"]
