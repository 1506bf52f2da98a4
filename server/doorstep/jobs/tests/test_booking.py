import pytest
from django.db import IntegrityError

from doorstep.accounts.tests.factories import WorkerFactory
from doorstep.clients.tests.factories import ClientFactory
from doorstep.jobs.models import MAX_TASK_COUNT
from doorstep.jobs.tests.helpers import (
    HOUR,
    MINUTE,
    build_job_payload,
    create_offset_job,
    update_row,
)
from tests.responses import get_error, get_invalid_fields


def test_created_job_has_its_tasks_in_order(coordinator_api_client, job):
    payload = build_job_payload(job, tasks=[{"label": "Shower"}, {"label": "Breakfast"}])

    response = coordinator_api_client.post("/jobs", payload)

    assert response.status_code == 201
    tasks = [(task["position"], task["label"], task["result"]) for task in response.json()["tasks"]]
    assert tasks == [(0, "Shower", "pending"), (1, "Breakfast", "pending")]


def test_created_job_is_published_to_its_worker(coordinator_api_client, job, capture_frames):
    with capture_frames(job.worker) as frames:
        response = coordinator_api_client.post("/jobs", build_job_payload(job))

    assert frames == [{"type": "job.changed", "ids": [response.json()["id"]]}]


def test_created_job_is_not_published_to_another_worker(
    coordinator_api_client, job, other_worker, capture_frames
):
    with capture_frames(other_worker) as frames:
        coordinator_api_client.post("/jobs", build_job_payload(job))

    assert frames == []


@pytest.mark.parametrize("duration", [15 * MINUTE, 12 * HOUR])
def test_duration_at_a_limit_is_accepted(coordinator_api_client, job, duration):
    response = coordinator_api_client.post("/jobs", build_job_payload(job, duration=duration))

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"duration": -HOUR}, "scheduled_end"),
        ({"duration": 14 * MINUTE}, "scheduled_end"),
        ({"duration": 12 * HOUR + MINUTE}, "scheduled_end"),
        ({"scheduled_start": "2027-03-01T09:00:00"}, "scheduled_start"),
        ({"tasks": [{"label": "Shower"}, {"label": " "}]}, "tasks.1.label"),
        ({"tasks": [{"label": "x" * 121}]}, "tasks.0.label"),
        ({"tasks": [{"label": "Shower"}] * (MAX_TASK_COUNT + 1)}, "tasks"),
    ],
)
def test_invalid_input_names_its_field(coordinator_api_client, job, fields, expected_field):
    response = coordinator_api_client.post("/jobs", build_job_payload(job, **fields))

    assert get_invalid_fields(response) == [expected_field]


@pytest.mark.parametrize(
    ("field", "factory"), [("client_id", ClientFactory), ("worker_id", WorkerFactory)]
)
def test_id_from_another_organisation_is_invalid(coordinator_api_client, job, field, factory):
    response = coordinator_api_client.post("/jobs", build_job_payload(job, **{field: factory().id}))

    assert get_invalid_fields(response) == [field]


def test_archived_client_cannot_be_booked(coordinator_api_client, job):
    update_row(job.client, archived=True)

    response = coordinator_api_client.post("/jobs", build_job_payload(job))

    assert get_invalid_fields(response) == ["client_id"]


def test_disabled_worker_cannot_be_booked(coordinator_api_client, job):
    update_row(job.worker, active=False)

    response = coordinator_api_client.post("/jobs", build_job_payload(job))

    assert get_invalid_fields(response) == ["worker_id"]


@pytest.mark.parametrize("status", ["scheduled", "in_progress"])
def test_overlap_names_the_conflicting_job(coordinator_api_client, job, status):
    update_row(job, status=status)

    response = coordinator_api_client.post("/jobs", build_job_payload(job, 30 * MINUTE))

    assert get_error(response) == (409, "job_overlap")
    assert response.data["details"]["conflicting_job"] == {
        "id": job.id,
        "client_name": job.client.name,
        "scheduled_start": job.scheduled_start,
        "scheduled_end": job.scheduled_end,
    }


@pytest.mark.parametrize("offset", [-HOUR, HOUR])
def test_adjacent_jobs_do_not_overlap(coordinator_api_client, job, offset):
    assert coordinator_api_client.post("/jobs", build_job_payload(job, offset)).status_code == 201


@pytest.mark.parametrize(
    "field_values",
    [{"status": "cancelled"}, {"status": "completed"}, {"deleted_at": "2027-01-01T00:00Z"}],
)
def test_final_or_deleted_job_frees_its_time(coordinator_api_client, job, field_values):
    update_row(job, **field_values)

    assert coordinator_api_client.post("/jobs", build_job_payload(job, MINUTE)).status_code == 201


def test_database_rejects_an_overlap(job):
    with pytest.raises(IntegrityError, match="job_no_worker_overlap"):
        create_offset_job(job, 59 * MINUTE)
