import pytest

from doorstep.jobs.tests.factories import JobFactory
from doorstep.jobs.tests.helpers import (
    DAY,
    HOUR,
    MINUTE,
    create_offset_job,
    reassign_job,
    update_row,
)
from doorstep.visits.tests.factories import (
    CorrectionFactory,
    VisitEventFactory,
    VisitNoteFactory,
    build_note_payload,
)

DISCLOSED = ("Key safe 4821", 1, False)
WITHHELD = ("", 0, True)


@pytest.fixture(autouse=True)
def earlier_note(job, other_worker):
    return VisitNoteFactory(job=create_offset_job(job, -10 * DAY, worker=other_worker))


def get_restricted_notes(response):
    job = response.data
    return job["client"]["access_notes"], len(job["handover_notes"]), job["are_notes_withheld"]


@pytest.mark.parametrize(
    ("time_after_start", "expected"),
    [
        (-8 * DAY - MINUTE, WITHHELD),
        (-8 * DAY + MINUTE, DISCLOSED),
        (HOUR + DAY - MINUTE, DISCLOSED),
        (HOUR + DAY + MINUTE, WITHHELD),
    ],
)
def test_notes_are_disclosed_only_around_the_job(
    worker_api_client, job, time_machine, time_after_start, expected
):
    time_machine.move_to(job.scheduled_start + time_after_start)

    assert get_restricted_notes(worker_api_client.get(f"/jobs/{job.id}")) == expected


def test_notes_are_disclosed_while_a_visit_is_open(worker_api_client, job, time_machine):
    VisitEventFactory(job=job)
    time_machine.move_to(job.scheduled_end + 3 * DAY)

    assert get_restricted_notes(worker_api_client.get(f"/jobs/{job.id}")) == DISCLOSED


def test_notes_are_withheld_once_a_correction_closes_an_old_visit(
    worker_api_client, job, time_machine
):
    update_row(job, status="in_progress")
    VisitEventFactory(job=job)
    CorrectionFactory(job=job)
    time_machine.move_to(job.scheduled_end + 3 * DAY)

    assert get_restricted_notes(worker_api_client.get(f"/jobs/{job.id}")) == WITHHELD


def test_notes_are_withheld_for_a_cancelled_job(worker_api_client, job):
    VisitEventFactory(job=job)
    update_row(job, status="cancelled")

    assert get_restricted_notes(worker_api_client.get(f"/jobs/{job.id}")) == WITHHELD


def test_notes_are_withheld_from_a_former_assignee(worker_api_client, job, worker, other_worker):
    reassign_job(job, other_worker)
    VisitEventFactory(job=job, worker=worker)

    assert get_restricted_notes(worker_api_client.get(f"/jobs/{job.id}")) == WITHHELD


def test_notes_are_withheld_in_a_replay_for_a_deleted_job(
    worker_api_client, coordinator_api_client, job
):
    payload = build_note_payload(job)
    worker_api_client.post("/notes", payload)
    coordinator_api_client.delete(f"/jobs/{job.id}")

    assert get_restricted_notes(worker_api_client.post("/notes", payload)) == WITHHELD


def test_notes_are_always_disclosed_to_a_coordinator(coordinator_api_client, job):
    update_row(job, status="cancelled")

    assert get_restricted_notes(coordinator_api_client.get(f"/jobs/{job.id}")) == DISCLOSED


def test_handover_has_the_latest_three_notes_newest_first(worker_api_client, job):
    notes = [VisitNoteFactory(job=create_offset_job(job, -count * DAY)) for count in (1, 2, 3)]

    handover_notes = worker_api_client.get(f"/jobs/{job.id}").data["handover_notes"]

    assert [note["id"] for note in handover_notes] == [note.id for note in notes]


def test_handover_has_only_ordinary_notes_of_the_clients_earlier_visits(
    worker_api_client, job, earlier_note
):
    VisitNoteFactory(job=job)
    VisitNoteFactory(job=create_offset_job(job, DAY))
    VisitNoteFactory(job=JobFactory(worker=job.worker, scheduled_start=job.scheduled_start - DAY))
    CorrectionFactory(job=earlier_note.job)

    handover_notes = worker_api_client.get(f"/jobs/{job.id}").data["handover_notes"]

    assert [note["id"] for note in handover_notes] == [earlier_note.id]


def test_another_workers_position_and_review_are_withheld(
    worker_api_client, coordinator_api_client, job, other_worker
):
    private_fields = {
        "lat": 1.5,
        "lng": 2.5,
        "exception_text": "At my doctor's",
        "review_comment": "Where were you?",
    }
    VisitEventFactory(job=job, worker=other_worker, review="queried", **private_fields)

    worker_event, coordinator_event = (
        api_client.get(f"/jobs/{job.id}").data["events"][0]
        for api_client in (worker_api_client, coordinator_api_client)
    )

    assert worker_event == coordinator_event | dict.fromkeys(private_fields)
    assert coordinator_event.items() >= private_fields.items()
