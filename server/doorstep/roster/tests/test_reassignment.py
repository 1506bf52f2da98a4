import pytest

from doorstep.accounts.tests.factories import WorkerFactory
from doorstep.jobs.models import JobStatus
from doorstep.jobs.tests.factories import JobFactory
from doorstep.roster.tests.builders import get_local_time
from doorstep.visits.tests.factories import VisitEventFactory, build_event_payload


@pytest.fixture
def colleague(organisation):
    return WorkerFactory(org=organisation)


@pytest.fixture
def jobs(worker):
    return create_jobs(worker, hours=[9, 11])


@pytest.fixture
def reassign_to_colleague(coordinator_api_client, colleague):
    def post_request(jobs):
        payload = {"job_ids": [job.id for job in jobs], "worker_id": colleague.id}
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


def test_reassignment_returns_the_moved_jobs(reassign_to_colleague, jobs, colleague):
    rows = reassign_to_colleague(jobs).json()["results"]

    assert [(row["id"], row["worker_id"]) for row in rows] == [
        (str(job.id), str(colleague.id)) for job in jobs
    ]


def test_one_overlap_moves_no_job(reassign_to_colleague, jobs, worker, colleague):
    [conflicting_job] = create_jobs(colleague, hours=[11])

    response = reassign_to_colleague(jobs)

    assert response.json()["details"]["conflicting_job"]["id"] == str(conflicting_job.id)
    assert worker.jobs.count() == 2


def test_one_started_job_moves_no_job(reassign_to_colleague, jobs, worker):
    started_jobs = create_jobs(worker, hours=[6], status=JobStatus.IN_PROGRESS)

    assert reassign_to_colleague(jobs + started_jobs).json()["code"] == "invalid_transition"
    assert worker.jobs.count() == 3


def test_one_job_of_another_organisation_moves_no_job(reassign_to_colleague, jobs, worker):
    assert list(reassign_to_colleague([*jobs, JobFactory()]).json()["details"]) == ["job_ids"]
    assert worker.jobs.count() == 2


@pytest.mark.parametrize("recipient", ["worker", "colleague"])
def test_both_workers_get_one_frame(
    reassign_to_colleague, jobs, capture_frames, request, recipient
):
    with capture_frames(request.getfixturevalue(recipient)) as frames:
        reassign_to_colleague(jobs)

    assert [set(frame["ids"]) for frame in frames] == [{str(job.id) for job in jobs}]


def test_former_worker_can_still_upload_a_check_in(reassign_to_colleague, jobs, worker_api_client):
    reassign_to_colleague(jobs)

    worker_api_client.post("/events", build_event_payload(jobs[0]))

    assert "job_reassigned" in jobs[0].events.get().review_flags


def test_history_names_both_workers(
    reassign_to_colleague, jobs, coordinator_api_client, worker, colleague
):
    reassign_to_colleague(jobs)

    [entry] = coordinator_api_client.get(f"/jobs/{jobs[0].id}/history").json()["results"]

    [change] = entry["changes"]
    assert (change["old_value"], change["new_value"]) == (
        worker.display_name,
        colleague.display_name,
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


@pytest.mark.parametrize("row_count", [1, 6])
def test_query_counts_are_constant(
    reassign_to_colleague, coordinator_api_client, worker, django_assert_num_queries, row_count
):
    jobs = create_jobs(worker, hours=range(row_count))
    WorkerFactory.create_batch(row_count, org=worker.org)

    with django_assert_num_queries(5):
        request_candidates(coordinator_api_client, jobs)
    with django_assert_num_queries(11):
        reassign_to_colleague(jobs)
