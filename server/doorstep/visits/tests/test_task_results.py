import pytest

from doorstep.jobs.tests.factories import TaskFactory
from doorstep.jobs.tests.helpers import MINUTE
from doorstep.visits.tests.factories import build_task_result_payload


@pytest.fixture
def task(job):
    return TaskFactory(job=job, label="Shower")


@pytest.fixture
def post_result(worker_api_client, task):
    """Post a result for `task` and return the tasks of the reply."""

    def post_task_result(result, **fields):
        payload = build_task_result_payload(task, result, **fields)
        return worker_api_client.post("/task-results", payload).data["tasks"]

    return post_task_result


@pytest.mark.parametrize(
    ("result", "reason", "expected_reason"),
    [("not_done", "Declined", "Declined"), ("not_done", "", None), ("done", "Declined", None)],
)
def test_reason_is_optional_and_kept_only_with_not_done(
    post_result, result, reason, expected_reason
):
    (row,) = post_result(result, not_done_reason=reason)

    assert (row["result"], row["not_done_reason"]) == (result, expected_reason)


@pytest.mark.parametrize(
    ("offset_minutes", "expected"), [(-1, "not_done"), (0, "done"), (1, "done")]
)
def test_latest_result_by_device_time_wins(post_result, job, task, offset_minutes, expected):
    post_result("not_done", occurred_at=job.scheduled_start)

    (row,) = post_result("done", occurred_at=job.scheduled_start + offset_minutes * MINUTE)

    assert (row["result"], task.results.count()) == (expected, 2)


def test_result_restores_a_removed_task(post_result, coordinator_api_client, job):
    coordinator_api_client.patch(f"/jobs/{job.id}", {"tasks": [{"label": "Tea"}]})

    rows = post_result("done")

    assert [(row["label"], row["result"]) for row in rows] == [
        ("Tea", "pending"),
        ("Shower", "done"),
    ]
