"""The rules that events, task results and notes share."""

from uuid import uuid4

import pytest

from doorstep.accounts.tests.api_clients import create_api_client
from doorstep.jobs.tests.factories import JobFactory, TaskFactory
from doorstep.jobs.tests.helpers import reassign_job, update_row
from doorstep.visits.models import TaskResult, VisitEvent, VisitNote
from doorstep.visits.tests.factories import (
    build_event_payload,
    build_note_payload,
    build_task_result_payload,
)
from tests.responses import get_invalid_fields

MODELS_BY_PATH = {"/events": VisitEvent, "/task-results": TaskResult, "/notes": VisitNote}

pytestmark = pytest.mark.parametrize("path", MODELS_BY_PATH)


def build_payload(path, job):
    if path == "/task-results":
        return build_task_result_payload(TaskFactory(job=job))
    return build_event_payload(job) if path == "/events" else build_note_payload(job)


def test_replay_returns_200_and_changes_nothing(worker_api_client, job, path):
    payload = build_payload(path, job)

    first, replay = (worker_api_client.post(path, payload) for _ in range(2))

    assert (first.status_code, replay.status_code) == (201, 200)
    assert replay.json() == first.json()
    assert MODELS_BY_PATH[path].objects.count() == 1


def test_replay_succeeds_after_the_job_is_cancelled(worker_api_client, job, path):
    payload = build_payload(path, job)
    worker_api_client.post(path, payload)
    update_row(job, status="cancelled")

    assert worker_api_client.post(path, payload).status_code == 200


def test_id_of_another_sender_is_invalid(worker_api_client, job, other_worker, path):
    other_payload = build_payload(path, JobFactory(worker=other_worker))
    create_api_client(other_worker).post(path, other_payload)

    response = worker_api_client.post(path, {**build_payload(path, job), "id": other_payload["id"]})

    assert get_invalid_fields(response) == ["id"]


@pytest.mark.parametrize("role", ["worker", "coordinator"])
def test_former_assignee_can_write_in_either_role(
    worker_api_client, job, worker, other_worker, path, role
):
    reassign_job(job, other_worker)
    update_row(worker, role=role)

    assert worker_api_client.post(path, build_payload(path, job)).status_code == 201


def test_unassigned_job_is_indistinguishable_from_an_unknown_one(
    worker_api_client, other_worker, path
):
    payload = build_payload(path, JobFactory(worker=other_worker))
    field = "task_id" if "task_id" in payload else "job_id"

    response = worker_api_client.post(path, payload)

    assert get_invalid_fields(response) == [field]
    assert response.json() == worker_api_client.post(path, {**payload, field: uuid4()}).json()


def test_write_restores_a_deleted_job_as_cancelled(
    worker_api_client, coordinator_api_client, job, path
):
    coordinator_api_client.delete(f"/jobs/{job.id}")

    worker_api_client.post(path, build_payload(path, job))

    assert coordinator_api_client.get(f"/jobs/{job.id}").data["status"] == "cancelled"


def test_write_advances_updated_at_on_a_stopped_clock(worker_api_client, job, time_machine, path):
    time_machine.move_to(job.updated_at, tick=False)

    assert (
        worker_api_client.post(path, build_payload(path, job)).data["updated_at"] > job.updated_at
    )


def test_write_is_published_to_coordinators(
    worker_api_client, job, coordinator, capture_frames, path
):
    with capture_frames(coordinator) as frames:
        worker_api_client.post(path, build_payload(path, job))

    assert frames == [{"type": "job.changed", "ids": [str(job.id)]}]


def test_replay_publishes_the_job_again(worker_api_client, coordinator, capture_frames, job, path):
    payload = build_payload(path, job)
    worker_api_client.post(path, payload)

    with capture_frames(coordinator) as frames:
        worker_api_client.post(path, payload)

    assert frames == [{"type": "job.changed", "ids": [str(job.id)]}]
