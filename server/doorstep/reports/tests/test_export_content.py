from codecs import BOM_UTF8
from datetime import timedelta
from zoneinfo import ZoneInfo

import pytest

from doorstep.accounts.tests.factories import WorkerFactory
from doorstep.reports import export_records
from doorstep.reports.export_stream import generate_csv_chunks
from doorstep.reports.selectors import find_visits
from doorstep.reports.tests.builders import (
    JOB_START,
    RANGE,
    RANGE_END,
    RANGE_START,
    create_completed_job,
    parse_csv,
)
from doorstep.visits.tests.factories import CorrectionFactory, VisitEventFactory


def generate_csv(coordinator):
    visits = find_visits(coordinator, RANGE_START, RANGE_END)
    return b"".join(generate_csv_chunks(visits, ZoneInfo("Australia/Sydney")))


def get_cells(coordinator, *column_names):
    return [
        tuple(row[name] for name in column_names) for row in parse_csv(generate_csv(coordinator))
    ]


def test_row_has_the_values_of_its_visit(coordinator, worker):
    create_completed_job(
        worker,
        scheduled_start=RANGE_START + timedelta(hours=22),
        service_type="Personal care",
        client__name="Zoë Nguyễn",
        client__external_id="C-104",
        client__address="4/12 Example St, Newtown",
    )
    expected_cells = {
        "date": "2027-03-02",
        "service_type": "Personal care",
        "client_name": "Zoë Nguyễn",
        "client_external_id": "C-104",
        "address": "4/12 Example St, Newtown",
        "worker_name": worker.display_name,
        "start": "2027-03-02 09:00:00",
        "end": "2027-03-02 10:00:00",
        "minutes": "60",
        "verification": "verified",
        "job_status": "completed",
        "attendance": "checked_out",
    }

    assert get_cells(coordinator, *expected_cells) == [tuple(expected_cells.values())]


def test_every_column_has_a_value_in_a_full_record(coordinator, worker):
    check_in = {
        "review_flags": ["outside_fence"],
        "exception_reason": "other",
        "exception_text": "At the shops",
        "review": "accepted",
        "review_comment": "Agreed",
    }
    job = create_completed_job(
        worker, check_in=check_in, service_type="Transport", client__external_id="C-1"
    )
    CorrectionFactory(job=job)

    [row] = parse_csv(generate_csv(coordinator))

    assert [name for name, value in row.items() if not value] == []


def test_empty_export_has_a_byte_order_mark_and_a_header(coordinator):
    [line] = generate_csv(coordinator).splitlines()

    assert line.startswith(BOM_UTF8 + b'"date","service_type",')


def test_formula_in_a_name_stays_text(coordinator, worker):
    create_completed_job(worker, client__name="=1+1")

    assert get_cells(coordinator, "client_name") == [("'=1+1",)]


def test_negative_latitude_stays_a_number(coordinator, worker):
    create_completed_job(worker, check_in={"lat": -33.86})

    assert b",-33.86," in generate_csv(coordinator)


def test_missing_fix_is_empty(coordinator, worker):
    create_completed_job(worker, check_in={"lat": None, "lng": None})

    assert get_cells(coordinator, "check_in_latitude") == [("",)]


def test_zero_is_a_coordinate(coordinator, worker):
    create_completed_job(worker, check_out={"lat": 0})

    assert get_cells(coordinator, "check_out_latitude") == [("0.0",)]


def test_address_is_the_one_recorded_at_the_visit(coordinator, worker):
    create_completed_job(worker, check_in={"client_address": "1 Former Rd"})

    assert get_cells(coordinator, "address") == [("1 Former Rd",)]


def test_flags_and_reviews_of_all_events_are_listed_once(coordinator, worker):
    create_completed_job(
        worker,
        check_in={"review_flags": ["no_fix"], "review": "accepted"},
        check_out={"review_flags": ["no_fix", "clock_skew"], "review": "pending"},
    )

    assert get_cells(coordinator, "flags", "review") == [
        ("no_fix | clock_skew", "accepted | pending")
    ]


def test_latest_correction_appears_beside_the_recorded_time(coordinator, worker):
    job = create_completed_job(worker)
    CorrectionFactory(job=job)
    CorrectionFactory(job=job, corrected_end=JOB_START + timedelta(minutes=45), body="Left early")

    assert get_cells(
        coordinator, "end", "check_out_time", "correction_count", "correction_note"
    ) == [("2027-03-01 20:45:00", "2027-03-01 21:00:00", "2", "Left early")]


def test_visit_with_only_a_correction_is_exported(coordinator, worker):
    job = CorrectionFactory(job__worker=worker, job__scheduled_start=JOB_START).job

    assert get_cells(coordinator, "minutes", "check_in_time", "address") == [
        ("60", "", job.client.address)
    ]


def test_each_worker_on_one_job_has_a_row_with_their_own_events(coordinator, worker):
    former_worker = WorkerFactory(org=worker.org)
    VisitEventFactory(
        job=create_completed_job(worker), worker=former_worker, review_flags=["job_reassigned"]
    )

    assert set(get_cells(coordinator, "worker_email", "verification", "flags")) == {
        (worker.email, "verified", ""),
        (former_worker.email, "open", "job_reassigned"),
    }


def test_verified_minutes_equal_the_timesheet(coordinator_api_client, coordinator, worker):
    for seconds in (1229, 1230, 3001):
        create_completed_job(
            worker, check_out={"occurred_at": JOB_START + timedelta(seconds=seconds)}
        )
    [timesheet] = coordinator_api_client.get("/timesheets", RANGE).json()["results"]

    exported_minutes = sum(int(minutes) for (minutes,) in get_cells(coordinator, "minutes"))

    assert exported_minutes == timesheet["verified_minutes"]


def test_batches_export_each_visit_once_when_start_times_are_equal(
    coordinator, worker, monkeypatch
):
    monkeypatch.setattr(export_records, "BATCH_SIZE", 2)
    jobs = [
        create_completed_job(worker, scheduled_start=JOB_START + timedelta(days=days))
        for days in (1, 0, 0, 0, 1, 1, 2)
    ]

    assert sorted(get_cells(coordinator, "job_id")) == sorted((str(job.id),) for job in jobs)


@pytest.mark.parametrize("visit_count", [1, 5])
def test_query_count_of_a_batch_is_constant(
    coordinator, worker, django_assert_num_queries, visit_count
):
    for _ in range(visit_count):
        CorrectionFactory(job=create_completed_job(worker))

    with django_assert_num_queries(4):
        generate_csv(coordinator)
