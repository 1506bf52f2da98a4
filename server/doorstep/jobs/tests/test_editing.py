import pytest

from doorstep.accounts.tests.factories import WorkerFactory
from doorstep.clients.tests.factories import ClientFactory
from doorstep.jobs.errors import JobOverlapError
from doorstep.jobs.services.booking import reassign_jobs
from doorstep.jobs.tests.factories import TaskFactory
from doorstep.jobs.tests.helpers import (
    HOUR,
    MINUTE,
    SECOND,
    build_job_payload,
    create_offset_job,
    reassign_job,
    update_row,
)
from tests.responses import get_error, get_invalid_fields


@pytest.fixture
def patch_job(coordinator_api_client, job):
    return lambda **fields: coordinator_api_client.patch(f"/jobs/{job.id}", fields)


def test_moved_job_does_not_conflict_with_itself(patch_job, job):
    response = patch_job(**build_job_payload(job, 30 * MINUTE))

    assert response.data["scheduled_start"] == job.scheduled_start + 30 * MINUTE


def test_moving_onto_another_job_is_an_overlap(patch_job, job):
    create_offset_job(job, HOUR)

    assert get_error(patch_job(scheduled_end=job.scheduled_end + MINUTE)) == (409, "job_overlap")


def test_new_start_is_validated_against_the_stored_end(patch_job, job):
    assert get_invalid_fields(patch_job(scheduled_start=job.scheduled_end)) == ["scheduled_end"]


def test_client_cannot_change(patch_job, job):
    assert get_invalid_fields(patch_job(client_id=ClientFactory(org=job.org).id)) == ["client_id"]


@pytest.mark.parametrize("status", ["in_progress", "completed", "missed", "cancelled"])
def test_only_a_scheduled_job_can_be_edited(patch_job, job, status):
    update_row(job, status=status)

    assert get_error(patch_job(service_type="Respite")) == (409, "invalid_transition")


def test_tasks_keep_their_ids_when_renamed_and_reordered(patch_job, job):
    task = TaskFactory(job=job)

    tasks = patch_job(tasks=[{"label": "New"}, {"id": task.id, "label": "Renamed"}]).data["tasks"]

    assert [row["label"] for row in tasks] == ["New", "Renamed"]
    assert tasks[1]["id"] == task.id


def test_edit_keeps_the_result_of_a_task(patch_job, job):
    task = TaskFactory(job=job, result="done")

    response = patch_job(tasks=[{"id": task.id, "label": task.label}])

    assert response.data["tasks"][0]["result"] == "done"


def test_removed_task_is_hidden_but_stored(patch_job, job):
    TaskFactory(job=job)

    assert patch_job(tasks=[]).data["tasks"] == []
    assert job.tasks.get().deleted_at is not None


def test_edit_without_tasks_keeps_the_checklist(patch_job, job):
    TaskFactory(job=job)

    assert len(patch_job(service_type="Respite").data["tasks"]) == 1


def test_task_of_another_job_is_invalid(patch_job):
    response = patch_job(tasks=[{"id": TaskFactory().id, "label": "Shower"}])

    assert get_invalid_fields(response) == ["tasks.0.id"]


def test_repeated_task_id_is_invalid(patch_job, job):
    response = patch_job(tasks=[{"id": TaskFactory(job=job).id, "label": "Shower"}] * 2)

    assert get_invalid_fields(response) == ["tasks.1.id"]


def test_task_without_a_label_is_invalid(patch_job):
    assert get_invalid_fields(patch_job(tasks=[{}])) == ["tasks.0.label"]


def test_updated_at_increases_when_the_clock_is_behind(patch_job, job):
    update_row(job, updated_at=job.updated_at + HOUR)

    assert patch_job(service_type="Respite").data["updated_at"] == job.updated_at + SECOND / 1000


def test_reassignment_is_published_to_the_former_worker(
    patch_job, job, other_worker, capture_frames
):
    with capture_frames(job.worker) as frames:
        patch_job(worker_id=other_worker.id)

    assert frames == [{"type": "job.changed", "ids": [str(job.id)]}]


def test_assignment_history_lists_each_worker_once(job, worker, other_worker):
    reassign_job(job, other_worker)
    reassign_job(job, worker)

    assert job.assignee_ids == [other_worker.id, worker.id]


def test_bulk_reassignment_keeps_the_assignment_history(job, worker, other_worker, coordinator):
    reassign_jobs([job], worker_id=other_worker.id, coordinator=coordinator)

    job.refresh_from_db()
    assert job.assignee_ids == [worker.id, other_worker.id]


def test_bulk_reassignment_rejects_jobs_that_overlap_each_other(job, other_worker, coordinator):
    jobs = [job, create_offset_job(job, 30 * MINUTE, worker=other_worker)]

    with pytest.raises(JobOverlapError):
        reassign_jobs(jobs, worker_id=WorkerFactory(org=job.org).id, coordinator=coordinator)
