import pytest

from doorstep.accounts.tests.factories import WorkerFactory
from doorstep.jobs.models import JobStatus
from doorstep.jobs.tests.factories import JobFactory
from doorstep.roster.tests.builders import get_local_time
from doorstep.visits.tests.factories import VisitEventFactory, build_event_payload
from tests.queries import count_queries
from tests.responses import get_invalid_fields


@pytest.fixture
def jobs(worker):
    return create_jobs(worker, hours=[9, 11])


@pytest.fixture
def post_reassignment(coordinator_api_client, other_worker):
    def post_request(jobs):
        payload = {"job_ids": [job.id for job in jobs], "worker_id": other_worker.id}
        return coordinator_api_client.post("/reassignments", payload)

    return post_request


def create_jobs(worker, hours, **fields):
    return [
        JobFactory(worker=worker, scheduled_start=get_local_time(0, hour), **fields)
        for hour in hours
    ]


def request_candidates(api_client, jobs):
    return api_client.get(
        "/reassignment-candidates", {"ids": ",".join(str(job.id) for job in jobs)}
    )


def test_reassignment_returns_the_moved_jobs(post_reassignment, jobs, other_worker):
    rows = post_reassignment(jobs).json()["results"]

    assert [(row["id"], row["worker_id"]) for row in rows] == [
        (str(job.id), str(other_worker.id)) for job in jobs
    ]


def test_one_overlap_moves_no_job(post_reassignment, jobs, worker, other_worker):
    [conflicting_job] = create_jobs(other_worker, hours=[11])

    response = post_reassignment(jobs)

    assert response.json()["details"]["conflicting_job"]["id"] == str(conflicting_job.id)
    assert worker.jobs.count() == 2


def test_one_started_job_moves_no_job(post_reassignment, jobs, worker):
    started_jobs = create_jobs(worker, hours=[6], status=JobStatus.IN_PROGRESS)

    assert post_reassignment(jobs + started_jobs).json()["code"] == "invalid_transition"
    assert worker.jobs.count() == 3


def test_one_job_of_another_organisation_moves_no_job(post_reassignment, jobs, worker):
    assert get_invalid_fields(post_reassignment([*jobs, JobFactory()])) == ["job_ids"]
    assert worker.jobs.count() == 2


@pytest.mark.parametrize("recipient", ["worker", "other_worker"])
def test_both_workers_get_one_frame(post_reassignment, jobs, capture_frames, request, recipient):
    with capture_frames(request.getfixturevalue(recipient)) as frames:
        post_reassignment(jobs)

    assert [set(frame["ids"]) for frame in frames] == [{str(job.id) for job in jobs}]


def test_former_worker_can_still_upload_a_check_in(post_reassignment, jobs, worker_api_client):
    post_reassignment(jobs)

    worker_api_client.post("/events", build_event_payload(jobs[0]))

    assert "job_reassigned" in jobs[0].events.get().review_flags


def test_history_names_both_workers(
    post_reassignment, jobs, coordinator_api_client, worker, other_worker
):
    post_reassignment(jobs)

    [entry] = coordinator_api_client.get(f"/jobs/{jobs[0].id}/history").json()["results"]

    [change] = entry["changes"]
    assert (change["old_value"], change["new_value"]) == (
        worker.display_name,
        other_worker.display_name,
    )


def test_free_candidates_come_first_by_visits_to_those_clients(
    coordinator_api_client, jobs, organisation
):
    for name, visit_count, booked_hour in [("Ana", 0, 10), ("Ben", 3, 11), ("Cleo", 2, 12)]:
        candidate = WorkerFactory(org=organisation, display_name=name)
        create_jobs(candidate, hours=[booked_hour])
        for job in create_jobs(
            candidate, range(visit_count), client=jobs[0].client, status=JobStatus.COMPLETED
        ):
            VisitEventFactory(job=job)

    rows = request_candidates(coordinator_api_client, jobs).json()["results"]

    assert [
        (row["worker_name"], row["is_available"], row["conflict_count"], row["visit_count"])
        for row in rows
    ] == [
        ("Cleo", True, 0, 2),
        ("Ana", True, 0, 0),
        ("Ben", False, 1, 3),
    ]


def test_candidates_exclude_disabled_workers_and_other_organisations(
    coordinator_api_client, jobs, organisation
):
    WorkerFactory(org=organisation, active=False)
    WorkerFactory()

    assert request_candidates(coordinator_api_client, jobs).json()["results"] == []


def test_candidates_for_jobs_of_another_organisation_are_refused(coordinator_api_client):
    assert request_candidates(coordinator_api_client, [JobFactory()]).status_code == 400


def test_candidate_query_count_is_independent_of_job_count(coordinator_api_client, jobs):
    expected_count = count_queries(request_candidates, coordinator_api_client, jobs[:1])

    assert count_queries(request_candidates, coordinator_api_client, jobs) == expected_count


def test_reassignment_query_count_is_independent_of_job_count(post_reassignment, worker):
    first_job, *other_jobs = create_jobs(worker, hours=range(6))
    expected_count = count_queries(post_reassignment, [first_job])

    assert count_queries(post_reassignment, other_jobs) == expected_count
