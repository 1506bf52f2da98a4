import pytest

from doorstep.accounts.tests.factories import WorkerFactory
from doorstep.audit.models import AuditEntry
from doorstep.clients.tests.factories import ClientFactory
from doorstep.jobs.models import Job, JobSeries
from doorstep.jobs.tests.factories import JobFactory, JobSeriesFactory
from doorstep.roster.tests.builders import (
    EVERY_WEEKDAY,
    get_booked_day_indexes,
    get_booked_starts,
    get_date,
    get_local_time,
    get_occurrence_job,
)
from tests.concurrency import run_concurrently
from tests.responses import get_error, get_invalid_fields


def test_weekly_series_books_twelve_weeks_at_its_wall_clock_time(post_series):
    assert post_series().status_code == 201
    assert get_booked_starts() == [get_local_time(day_index) for day_index in range(0, 84, 7)]


def test_occurrence_is_an_ordinary_job(post_series, worker_api_client):
    series = post_series(service_type="Personal care").json()

    job = worker_api_client.get(f"/jobs/{get_occurrence_job(7).id}").json()

    assert (job["series_id"], job["service_type"]) == (series["id"], "Personal care")
    assert job["scheduled_start"] == "2027-04-04T23:00:00Z"
    assert [task["label"] for task in job["tasks"]] == ["Medication", "Lunch"]


def test_fortnightly_series_includes_its_end_date(post_series):
    post_series(interval_weeks=2, weekdays=[3, 0], end_date=get_date(28))

    assert get_booked_day_indexes() == [0, 3, 14, 17, 28]


def test_fortnightly_series_begins_at_the_first_chosen_weekday(post_series):
    post_series(day_index=4, interval_weeks=2, weekdays=[0])

    assert get_booked_day_indexes()[:2] == [7, 21]


def test_series_that_starts_beyond_the_horizon_books_its_first_weeks(post_series):
    post_series(day_index=140)

    assert get_booked_day_indexes() == list(range(140, 224, 7))


def test_overlaps_are_listed_and_nothing_is_saved(post_series, worker):
    jobs = [JobFactory(worker=worker, scheduled_start=get_local_time(index)) for index in (7, 21)]

    response = post_series()

    assert get_error(response) == (409, "series_overlap")
    conflicts = response.json()["details"]["conflicts"]
    assert [(item["date"], item["conflicting_job"]["client_name"]) for item in conflicts] == [
        ("2027-04-05", jobs[0].client.name),
        ("2027-04-19", jobs[1].client.name),
    ]
    assert (JobSeries.objects.count(), Job.objects.count()) == (0, 2)


def test_skipped_date_is_not_booked(post_series, worker):
    JobFactory(worker=worker, scheduled_start=get_local_time(7))

    post_series(skipped_dates=[get_date(7)], end_date=get_date(14))

    assert get_booked_day_indexes() == [0, 14]


def test_adjacent_job_is_not_an_overlap(post_series, worker):
    JobFactory(worker=worker, scheduled_start=get_local_time(7, hour=10))

    assert post_series().status_code == 201


def test_daily_series_reaches_the_worker_as_one_frame(post_series, worker, capture_frames):
    with capture_frames(worker) as frames:
        post_series(weekdays=EVERY_WEEKDAY)

    assert [(frame["type"], len(frame["ids"])) for frame in frames] == [("job.changed", 84)]


def test_each_job_has_an_audit_entry(post_series, coordinator):
    post_series()

    entries = AuditEntry.objects.filter(subject_id__in=Job.objects.values("id"))
    assert list(entries.values_list("action", "author")) == [("created", coordinator.id)] * 12


@pytest.mark.parametrize("weekdays", [[0], EVERY_WEEKDAY])
def test_query_count_is_constant(post_series, django_assert_num_queries, weekdays):
    with django_assert_num_queries(11):
        post_series(weekdays=weekdays)


@pytest.mark.django_db(transaction=True)
def test_concurrent_identical_series_are_booked_once(post_series):
    responses = run_concurrently(post_series, post_series)

    assert sorted(response.status_code for response in responses) == [201, 409]


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"weekdays": []}, "weekdays"),
        ({"weekdays": [7]}, "weekdays.0"),
        ({"interval_weeks": 3}, "interval_weeks"),
        ({"time_zone": "Mars/Olympus"}, "time_zone"),
        ({"end_date": get_date(-1)}, "end_date"),
        ({"end_date": get_date(2), "weekdays": [4]}, "end_date"),
        ({"scheduled_end": get_local_time(0, hour=22)}, "scheduled_end"),
        ({"day_index": -7}, "scheduled_start"),
        ({"day_index": 400}, "scheduled_start"),
    ],
)
def test_invalid_input_names_the_field(post_series, fields, expected_field):
    response = post_series(**fields)

    assert get_invalid_fields(response) == [expected_field]


@pytest.mark.parametrize(
    ("field", "factory"), [("client_id", ClientFactory), ("worker_id", WorkerFactory)]
)
def test_id_from_another_organisation_is_refused(post_series, field, factory):
    assert get_invalid_fields(post_series(**{field: factory().id})) == [field]


def test_series_can_be_read_back(post_series, coordinator_api_client):
    series = post_series().json()

    assert coordinator_api_client.get(f"/series/{series['id']}").json() == series


def test_start_time_is_a_wall_clock_time(post_series):
    assert post_series().json()["start_time"] == "09:00:00"


def test_weekdays_are_stored_as_a_sorted_set(post_series):
    assert post_series(weekdays=[3, 0, 3]).json()["weekdays"] == [0, 3]


def test_series_of_another_organisation_is_not_found(coordinator_api_client):
    assert coordinator_api_client.get(f"/series/{JobSeriesFactory().id}").status_code == 404
