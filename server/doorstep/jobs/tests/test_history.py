from datetime import datetime

import pytest

from doorstep.jobs.tasks import mark_missed_jobs
from doorstep.jobs.tests.factories import TaskFactory
from doorstep.jobs.tests.helpers import DAY, HOUR, build_job_payload, reassign_job
from doorstep.visits.tests.factories import VisitEventFactory, build_event_payload


@pytest.fixture
def get_history(coordinator_api_client):
    return lambda job_id: coordinator_api_client.get(f"/jobs/{job_id}/history").json()["results"]


def get_changes(entry):
    return {row["field"]: (row["old_value"], row["new_value"]) for row in entry["changes"]}


def test_history_lists_each_action_with_its_author(
    get_history, coordinator_api_client, job, coordinator
):
    job_id = coordinator_api_client.post("/jobs", build_job_payload(job)).data["id"]
    coordinator_api_client.patch(f"/jobs/{job_id}", {"service_type": "Respite"})
    coordinator_api_client.post(f"/jobs/{job_id}/cancel", {"cancellation_reason": "Away"})

    entries = get_history(job_id)

    assert [entry["action"] for entry in entries] == ["created", "updated", "cancelled"]
    assert {entry["author_name"] for entry in entries} == {coordinator.display_name}


def test_reassignment_names_both_workers(get_history, job, worker, other_worker):
    reassign_job(job, other_worker)

    (entry,) = get_history(job.id)

    assert get_changes(entry) == {"worker": (worker.display_name, other_worker.display_name)}


def test_time_change_has_iso_values(get_history, coordinator_api_client, job):
    coordinator_api_client.patch(f"/jobs/{job.id}", {"scheduled_end": job.scheduled_end + HOUR})

    values = get_changes(get_history(job.id)[0])["scheduled_end"]

    assert [datetime.fromisoformat(value) for value in values] == [
        job.scheduled_end,
        job.scheduled_end + HOUR,
    ]


def test_checklist_change_has_both_lists(get_history, coordinator_api_client, job):
    TaskFactory(job=job, label="Shower")

    coordinator_api_client.patch(
        f"/jobs/{job.id}", {"tasks": [{"label": "Tea"}, {"label": "Walk"}]}
    )

    assert get_changes(get_history(job.id)[0]) == {"tasks": ("Shower", "Tea, Walk")}


def test_edit_that_changes_nothing_is_not_recorded(get_history, coordinator_api_client, job):
    coordinator_api_client.patch(f"/jobs/{job.id}", build_job_payload(job, 0 * DAY, tasks=[]))

    assert get_history(job.id) == []


def test_missed_entry_has_no_author(get_history, job, time_machine):
    time_machine.move_to(job.scheduled_end + DAY)
    mark_missed_jobs()

    (entry,) = get_history(job.id)

    assert (entry["action"], entry["author_name"]) == ("missed", None)


def test_deletion_and_restoration_are_recorded(
    get_history, coordinator_api_client, worker_api_client, job
):
    coordinator_api_client.delete(f"/jobs/{job.id}")
    worker_api_client.post("/events", build_event_payload(job))

    assert [entry["action"] for entry in get_history(job.id)] == ["deleted", "restored"]


def test_review_is_recorded_on_the_job(get_history, coordinator_api_client, job):
    event = VisitEventFactory(job=job, review="pending")

    coordinator_api_client.post(f"/events/{event.id}/review", {"review": "accepted"})

    assert get_changes(get_history(job.id)[0]) == {
        "event_kind": (None, "check_in"),
        "review": ("pending", "accepted"),
    }
