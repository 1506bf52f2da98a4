import pytest

from doorstep.jobs.tests.helpers import reassign_job


@pytest.mark.parametrize("is_bulk", [False, True])
@pytest.mark.parametrize(
    ("kinds", "expected_status"),
    [(["check_in"], "in_progress"), (["check_in", "check_out"], "completed")],
)
def test_job_returned_to_its_attendee_takes_their_status(
    coordinator_api_client, post_event, job, worker, other_worker, kinds, expected_status, is_bulk
):
    reassign_job(job, other_worker)
    for kind in kinds:
        post_event(job, kind)

    if is_bulk:
        coordinator_api_client.post("/reassignments", {"job_ids": [job.id], "worker_id": worker.id})
    else:
        coordinator_api_client.patch(f"/jobs/{job.id}", {"worker_id": worker.id})

    job.refresh_from_db()
    assert job.status == expected_status
