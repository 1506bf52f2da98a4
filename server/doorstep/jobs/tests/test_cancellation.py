import pytest

from doorstep.jobs.tests.helpers import update_row
from doorstep.visits.tests.factories import AttachmentFactory, VisitEventFactory, VisitNoteFactory
from tests.responses import get_error, get_invalid_fields

CANCELLATION = {"cancellation_reason": "In hospital"}


@pytest.mark.parametrize("status", ["scheduled", "in_progress"])
def test_booked_job_can_be_cancelled(coordinator_api_client, job, status):
    update_row(job, status=status)

    reply = coordinator_api_client.post(f"/jobs/{job.id}/cancel", CANCELLATION).data

    assert (reply["status"], reply["cancellation_reason"]) == ("cancelled", "In hospital")


@pytest.mark.parametrize("status", ["completed", "missed", "cancelled"])
def test_final_job_cannot_be_cancelled(coordinator_api_client, job, status):
    update_row(job, status=status)

    response = coordinator_api_client.post(f"/jobs/{job.id}/cancel", CANCELLATION)

    assert get_error(response) == (409, "invalid_transition")


def test_cancellation_requires_a_reason(coordinator_api_client, job):
    response = coordinator_api_client.post(f"/jobs/{job.id}/cancel", {"cancellation_reason": ""})

    assert get_invalid_fields(response) == ["cancellation_reason"]


def test_deleted_job_is_hidden_but_stored(coordinator_api_client, job):
    assert coordinator_api_client.delete(f"/jobs/{job.id}").status_code == 204

    assert coordinator_api_client.get(f"/jobs/{job.id}").status_code == 404
    job.refresh_from_db()
    assert job.deleted_at is not None


@pytest.mark.parametrize("status", ["in_progress", "completed", "missed", "cancelled"])
def test_only_a_scheduled_job_can_be_deleted(coordinator_api_client, job, status):
    update_row(job, status=status)

    response = coordinator_api_client.delete(f"/jobs/{job.id}")

    assert get_error(response) == (409, "invalid_transition")


def test_scheduled_job_with_an_event_cannot_be_deleted(coordinator_api_client, job):
    VisitEventFactory(job=job, kind="check_out")

    response = coordinator_api_client.delete(f"/jobs/{job.id}")

    assert get_error(response) == (409, "invalid_transition")


@pytest.mark.parametrize("record_factory", [VisitNoteFactory, AttachmentFactory])
def test_deleting_a_job_with_a_record_cancels_it(coordinator_api_client, job, record_factory):
    record_factory(job=job)

    coordinator_api_client.delete(f"/jobs/{job.id}")

    assert coordinator_api_client.get(f"/jobs/{job.id}").data["status"] == "cancelled"
