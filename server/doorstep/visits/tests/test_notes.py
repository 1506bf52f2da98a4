from uuid import uuid4

import pytest

from doorstep.jobs.tests.factories import JobFactory
from doorstep.jobs.tests.helpers import DAY, HOUR, create_offset_job, update_row
from doorstep.visits.tests.factories import VisitNoteFactory, build_note_payload
from tests.responses import get_invalid_fields, get_result_ids


@pytest.fixture
def resolve_concern(coordinator_api_client):
    payload = {"id": uuid4(), "body": "Spoke to her son."}
    return lambda concern: coordinator_api_client.post(f"/concerns/{concern.id}/resolve", payload)


def test_note_on_a_finished_visit_keeps_its_device_time(worker_api_client, job):
    update_row(job, status="completed")
    payload = build_note_payload(job, occurred_at=job.scheduled_start - HOUR)

    (note,) = worker_api_client.post("/notes", payload).data["notes"]

    assert note["occurred_at"] == payload["occurred_at"]


@pytest.mark.parametrize(("length", "expected_status"), [(0, 400), (2000, 201), (2001, 400)])
def test_length_is_counted_in_code_points(worker_api_client, job, length, expected_status):
    payload = build_note_payload(job, body="\N{HOUSE BUILDING}" * length)

    assert worker_api_client.post("/notes", payload).status_code == expected_status


def test_coordinator_can_add_a_note(coordinator_api_client, job, coordinator):
    (note,) = coordinator_api_client.post("/notes", build_note_payload(job)).data["notes"]

    assert note["author_name"] == coordinator.display_name


def test_coordinator_cannot_add_a_note_in_another_organisation(coordinator_api_client):
    response = coordinator_api_client.post("/notes", build_note_payload(JobFactory()))

    assert get_invalid_fields(response) == ["job_id"]


def test_note_is_published_to_the_clients_next_worker(
    worker_api_client, job, other_worker, capture_frames
):
    next_job = create_offset_job(job, DAY, worker=other_worker)

    with capture_frames(other_worker) as frames:
        worker_api_client.post("/notes", build_note_payload(job))

    assert frames == [{"type": "job.changed", "ids": [str(next_job.id)]}]


def test_concern_is_published_to_coordinators(worker_api_client, job, coordinator, capture_frames):
    payload = build_note_payload(job, concern="no_answer")

    with capture_frames(coordinator) as frames:
        worker_api_client.post("/notes", payload)

    assert {"type": "concern.changed", "ids": [str(payload["id"])]} in frames


def test_only_the_organisations_unresolved_concerns_are_listed(
    coordinator_api_client, resolve_concern, job
):
    concern = VisitNoteFactory(job=job, concern="no_answer")
    resolve_concern(VisitNoteFactory(job=job, concern="general"))
    VisitNoteFactory(job=job)
    VisitNoteFactory(concern="general")

    assert get_result_ids(coordinator_api_client.get("/concerns")) == [concern.id]


def test_replayed_resolution_is_stored_once(resolve_concern, job):
    concern = VisitNoteFactory(job=job, concern="general")

    statuses = [resolve_concern(concern).status_code for _ in range(2)]

    assert (statuses, concern.resolutions.count()) == ([201, 200], 1)


def test_concern_of_another_organisation_is_not_found(resolve_concern):
    assert resolve_concern(VisitNoteFactory(concern="general")).status_code == 404


def test_replayed_concern_is_published_again(worker_api_client, coordinator, capture_frames, job):
    payload = build_note_payload(job, concern="no_answer")
    worker_api_client.post("/notes", payload)

    with capture_frames(coordinator) as frames:
        worker_api_client.post("/notes", payload)

    assert {"type": "concern.changed", "ids": [str(payload["id"])]} in frames
