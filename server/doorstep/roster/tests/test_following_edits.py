import pytest

from doorstep.audit.models import AuditEntry
from doorstep.jobs.models import Job, JobStatus
from doorstep.jobs.tests.factories import JobFactory
from doorstep.roster.tests.builders import (
    EVERY_WEEKDAY,
    build_series_payload,
    get_booked_starts,
    get_local_time,
    get_occurrence_job,
)
from doorstep.visits.tests.factories import VisitEventFactory
from tests.queries import count_queries


def test_edit_changes_this_job_and_the_later_ones(post_series, edit_following):
    post_series()

    assert edit_following(14, hour=13).status_code == 200
    assert [start.hour for start in get_booked_starts()] == [9] * 2 + [13] * 10


def test_edit_from_an_earlier_job_reaches_past_a_previous_edit(post_series, edit_following):
    post_series()
    edit_following(28, hour=13)

    edit_following(7, hour=15)

    assert [start.hour for start in get_booked_starts()] == [9] + [15] * 11


def test_job_and_unchanged_task_keep_their_ids(post_series, edit_following, worker_api_client):
    post_series()
    job_url = f"/jobs/{get_occurrence_job(7).id}"
    _, lunch_task = worker_api_client.get(job_url).json()["tasks"]

    edit_following(0, hour=13, tasks=[{"label": "Lunch"}, {"label": "Walk"}])

    tasks = worker_api_client.get(job_url).json()["tasks"]
    assert [task["label"] for task in tasks] == ["Lunch", "Walk"]
    assert tasks[0]["id"] == lunch_task["id"]


def test_edit_audits_only_the_changed_fields(post_series, edit_following):
    post_series()

    edit_following(0, service_type="Respite")

    entry = AuditEntry.objects.get(subject_id=get_occurrence_job(7).id, action="updated")
    assert (entry.old_values, entry.new_values) == (
        {"service_type": ""},
        {"service_type": "Respite"},
    )


def test_change_of_worker_keeps_the_assignment_history(
    post_series, edit_following, worker, other_worker
):
    post_series()

    edit_following(7, worker_id=other_worker.id)

    assert get_occurrence_job(14).assignee_ids == [worker.id, other_worker.id]


def test_edit_reaches_the_worker_as_one_frame(post_series, edit_following, worker, capture_frames):
    post_series(weekdays=[0, 1])

    with capture_frames(worker) as frames:
        edit_following(0, hour=13, weekdays=[0, 2])

    assert [(frame["type"], len(frame["ids"])) for frame in frames] == [("job.changed", 36)]


@pytest.mark.parametrize(
    "status", [JobStatus.SCHEDULED, JobStatus.IN_PROGRESS, JobStatus.COMPLETED]
)
def test_job_with_a_visit_never_changes(post_series, edit_following, status):
    post_series()
    started_jobs = Job.objects.filter(id=VisitEventFactory(job=get_occurrence_job(7)).job_id)
    started_jobs.update(status=status)
    expected_row = started_jobs.values().get()

    assert edit_following(0, hour=13).status_code == 200
    assert started_jobs.values().get() == expected_row


def test_edit_from_a_started_job_is_refused(post_series, edit_following):
    post_series()
    VisitEventFactory(job=get_occurrence_job(0))

    assert edit_following(0, hour=13).json()["code"] == "invalid_transition"


def test_job_outside_a_series_is_refused(coordinator_api_client, worker):
    url = f"/jobs/{JobFactory(worker=worker).id}/following"

    assert coordinator_api_client.post(url, build_series_payload(worker)).status_code == 409


def test_overlap_changes_nothing(post_series, edit_following, worker):
    post_series()
    JobFactory(worker=worker, scheduled_start=get_local_time(21, hour=13))

    response = edit_following(7, hour=13)

    assert [item["date"] for item in response.json()["details"]["conflicts"]] == ["2027-04-19"]
    assert {start.hour for start in get_booked_starts()} == {9}


def test_new_times_may_overlap_the_old_times_of_neighbouring_jobs(post_series, edit_following):
    overnight_fields = {"hour": 20, "scheduled_end": get_local_time(8, hour=8)}
    post_series(day_index=7, weekdays=EVERY_WEEKDAY, **overnight_fields)

    assert edit_following(7, hour=7, weekdays=EVERY_WEEKDAY).status_code == 200
    assert edit_following(7, weekdays=EVERY_WEEKDAY, **overnight_fields).status_code == 200


def test_query_count_is_independent_of_job_count(post_series, edit_following):
    post_series(weekdays=[0, 1])

    last_week_count = count_queries(edit_following, 77, weekdays=[0, 2], tasks=[{"label": "Tea"}])
    all_weeks_count = count_queries(edit_following, 0, weekdays=[0, 3], tasks=[{"label": "Walk"}])

    assert all_weeks_count == last_week_count
