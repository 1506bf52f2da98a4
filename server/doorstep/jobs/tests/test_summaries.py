from datetime import datetime

import pytest

from doorstep.jobs.tests.factories import JobFactory
from doorstep.jobs.tests.helpers import DAY, build_range_query, create_offset_job, reassign_job
from doorstep.visits.tests.factories import VisitEventFactory
from tests.responses import get_result_ids


@pytest.fixture
def list_summaries(coordinator_api_client, job):
    range_query = build_range_query(job.scheduled_start, job.scheduled_start + DAY)
    return lambda **query: coordinator_api_client.get("/job-summaries", range_query | query)


def test_summary_has_the_times_of_the_visit(list_summaries, job):
    VisitEventFactory(job=job)
    VisitEventFactory(job=job, kind="check_out")

    (summary,) = list_summaries().data["results"]

    assert summary["attendance_status"] == "checked_out"
    assert datetime.fromisoformat(summary["checked_in_at"]) == job.scheduled_start
    assert datetime.fromisoformat(summary["checked_out_at"]) == job.scheduled_end


def test_summary_agrees_with_the_job_reply(list_summaries, coordinator_api_client, job):
    VisitEventFactory(job=job)

    (summary,) = list_summaries().json()["results"]

    reply = coordinator_api_client.get(f"/jobs/{job.id}").json()
    shared_fields = summary.keys() & reply.keys()
    assert [summary[field] for field in shared_fields] == [reply[field] for field in shared_fields]


def test_attendance_is_that_of_the_current_assignee(list_summaries, job, worker, other_worker):
    reassign_job(job, other_worker)
    VisitEventFactory(job=job, worker=worker)

    (summary,) = list_summaries().data["results"]

    assert (summary["attendance_status"], summary["checked_in_at"]) == ("none", None)


@pytest.mark.parametrize(
    ("review", "expected"),
    [("none", False), ("pending", True), ("queried", True), ("accepted", False)],
)
def test_job_is_flagged_while_an_event_is_unresolved(list_summaries, job, review, expected):
    VisitEventFactory(job=job, review=review)

    assert list_summaries().data["results"][0]["is_flagged"] is expected


@pytest.mark.parametrize("field", ["worker_id", "client_id"])
def test_summaries_can_be_filtered(list_summaries, job, other_worker, field):
    JobFactory(worker=other_worker)

    assert get_result_ids(list_summaries(**{field: getattr(job, field)})) == [job.id]


def test_include_open_adds_an_open_visit_of_another_date(list_summaries, job):
    open_job = VisitEventFactory(job=create_offset_job(job, -3 * DAY)).job

    assert get_result_ids(list_summaries()) == [job.id]
    assert get_result_ids(list_summaries(include_open="true")) == [open_job.id, job.id]


def test_summaries_exclude_other_organisations(list_summaries, job):
    VisitEventFactory()

    assert get_result_ids(list_summaries(include_open="true")) == [job.id]
