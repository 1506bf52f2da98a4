from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from doorstep.accounts.tests.factories import WorkerFactory
from doorstep.jobs.tasks import mark_missed_jobs
from doorstep.jobs.tests.factories import JobFactory
from doorstep.reports.tests.builders import (
    JOB_START,
    RANGE,
    RANGE_END,
    RANGE_START,
    create_completed_job,
)
from doorstep.visits.tests.factories import (
    CorrectionFactory,
    VisitEventFactory,
    build_event_payload,
)
from tests.responses import get_invalid_fields

NEXT_RANGE = {"from": RANGE["to"], "to": (RANGE_END + timedelta(days=7)).isoformat()}


def get_minutes(api_client, query=RANGE):
    """Return the (verified, unresolved) minutes of each listed worker."""
    rows = api_client.get("/timesheets", query).json()["results"]
    return [(row["verified_minutes"], row["unresolved_minutes"]) for row in rows]


def test_unresolved_visits_have_separate_totals(coordinator_api_client, worker):
    create_completed_job(worker)
    create_completed_job(worker, check_in={"review": "accepted"})
    create_completed_job(worker, check_in={"review": "pending"})
    create_completed_job(
        worker, check_out={"review": "queried", "occurred_at": JOB_START + timedelta(minutes=30)}
    )
    VisitEventFactory(job__worker=worker, job__scheduled_start=JOB_START)

    assert coordinator_api_client.get("/timesheets", RANGE).json()["results"] == [
        {
            "worker_id": str(worker.id),
            "worker_name": worker.display_name,
            "verified_minutes": 120,
            "unresolved_minutes": 90,
            "verified_count": 2,
            "unresolved_count": 3,
        }
    ]


@pytest.fixture
def missed_job(worker_api_client, worker, time_machine):
    """A job whose 56-minute visit was uploaded after it had been marked as missed."""
    job = JobFactory(worker=worker, scheduled_start=JOB_START)
    time_machine.move_to(JOB_START + timedelta(hours=3))
    mark_missed_jobs()
    for kind, minutes in [("check_in", 2), ("check_out", 58)]:
        occurred_at = JOB_START + timedelta(minutes=minutes)
        worker_api_client.post("/events", build_event_payload(job, kind, occurred_at=occurred_at))
    return job


def test_visit_to_a_missed_job_is_unresolved(worker_api_client, missed_job):
    assert get_minutes(worker_api_client) == [(0, 56)]


def test_visit_to_a_missed_job_counts_once_accepted(coordinator_api_client, missed_job):
    event_ids = [event.id for event in missed_job.events.all()]

    coordinator_api_client.post("/exceptions/accept", {"ids": event_ids})

    assert get_minutes(coordinator_api_client) == [(56, 0)]


@pytest.fixture
def late_check_out(worker_api_client, worker, time_machine):
    job = VisitEventFactory(job__worker=worker, job__scheduled_start=JOB_START).job
    time_machine.move_to(JOB_START + timedelta(days=1), tick=False)
    worker_api_client.post("/events", build_event_payload(job, "check_out"))
    return job.events.get(kind="check_out")


def test_uncorrected_late_check_out_stays_unresolved(coordinator_api_client, late_check_out):
    coordinator_api_client.post(f"/events/{late_check_out.id}/review", {"review": "accepted"})

    assert get_minutes(coordinator_api_client) == [(0, 24 * 60)]


def test_late_check_out_counts_with_its_corrected_times(coordinator_api_client, late_check_out):
    CorrectionFactory(job=late_check_out.job)

    coordinator_api_client.post(f"/events/{late_check_out.id}/review", {"review": "accepted"})

    assert get_minutes(coordinator_api_client) == [(60, 0)]


def test_minutes_are_elapsed_time_when_daylight_saving_ends(worker_api_client, worker):
    sydney = ZoneInfo("Australia/Sydney")
    create_completed_job(
        worker,
        scheduled_start=datetime(2027, 4, 3, 22, tzinfo=sydney),
        scheduled_end=datetime(2027, 4, 4, 6, tzinfo=sydney),
    )

    assert get_minutes(worker_api_client) == [(9 * 60, 0)]


def test_latest_correction_sets_the_minutes(worker_api_client, worker):
    job = create_completed_job(worker)
    CorrectionFactory(job=job, corrected_end=JOB_START + timedelta(minutes=90))
    CorrectionFactory(job=job, corrected_end=JOB_START + timedelta(minutes=45))

    assert get_minutes(worker_api_client) == [(45, 0)]


def test_voided_visit_adds_no_minutes(worker_api_client, worker):
    CorrectionFactory(
        job=create_completed_job(worker),
        correction_reason="visit_did_not_happen",
        corrected_start=None,
        corrected_end=None,
    )

    assert get_minutes(worker_api_client) == [(0, 0)]


def test_each_worker_on_one_job_has_their_own_minutes(coordinator_api_client, worker):
    former_worker = WorkerFactory(org=worker.org, display_name="aaron", active=False)
    job = create_completed_job(worker, former_worker_ids=[former_worker.id])
    CorrectionFactory(
        job=job, corrected_worker=former_worker, corrected_end=JOB_START + timedelta(minutes=20)
    )

    assert get_minutes(coordinator_api_client) == [(20, 0), (60, 0)]


@pytest.mark.parametrize(
    ("start_offset_minutes", "expected_minutes"), [(-30, ([(65, 0)], [])), (0, ([], [(65, 0)]))]
)
def test_visit_across_a_boundary_is_in_exactly_one_range(
    worker_api_client, worker, start_offset_minutes, expected_minutes
):
    start = RANGE_END + timedelta(minutes=start_offset_minutes)
    create_completed_job(
        worker, scheduled_start=start, check_in={"occurred_at": start - timedelta(minutes=5)}
    )

    minutes = get_minutes(worker_api_client), get_minutes(worker_api_client, NEXT_RANGE)

    assert minutes == expected_minutes


def test_former_assignee_sees_their_minutes(worker_api_client, worker):
    job = create_completed_job(WorkerFactory(org=worker.org), former_worker_ids=[worker.id])
    CorrectionFactory(job=job, corrected_worker=worker)

    assert get_minutes(worker_api_client) == [(60, 0)]


def test_worker_gets_only_their_own_totals(worker_api_client, worker):
    create_completed_job(WorkerFactory(org=worker.org))

    assert get_minutes(worker_api_client) == []


def test_other_organisations_are_excluded(coordinator_api_client):
    create_completed_job(WorkerFactory())

    assert get_minutes(coordinator_api_client) == []


def test_range_over_93_days_is_refused(coordinator_api_client):
    query = {**RANGE, "to": (RANGE_START + timedelta(days=94)).isoformat()}

    assert get_invalid_fields(coordinator_api_client.get("/timesheets", query)) == ["to"]


def test_visit_list_has_only_the_requested_worker(coordinator_api_client, worker):
    job = create_completed_job(worker)
    CorrectionFactory(job=job, corrected_start=JOB_START + timedelta(minutes=10))
    create_completed_job(WorkerFactory(org=worker.org))

    assert coordinator_api_client.get(f"/timesheets/{worker.id}", RANGE).json()["results"] == [
        {
            "job_id": str(job.id),
            "client_name": job.client.name,
            "scheduled_start": "2027-03-01T09:00:00Z",
            "started_at": "2027-03-01T09:10:00Z",
            "ended_at": "2027-03-01T10:00:00Z",
            "minutes": 50,
            "state": "verified",
            "is_corrected": True,
        }
    ]


def test_worker_cannot_list_another_workers_visits(worker_api_client, other_worker):
    assert worker_api_client.get(f"/timesheets/{other_worker.id}", RANGE).status_code == 404


def test_coordinator_cannot_list_visits_in_another_organisation(coordinator_api_client):
    assert coordinator_api_client.get(f"/timesheets/{WorkerFactory().id}", RANGE).status_code == 404
