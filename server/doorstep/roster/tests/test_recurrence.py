from datetime import date, time, timedelta

import pytest

from doorstep.jobs.tests.factories import JobSeriesFactory
from doorstep.roster.recurrence import list_occurrences


def list_weekly_occurrences(start_date, **fields):
    """Return the first two occurrences of a weekly series."""
    series = JobSeriesFactory.build(
        start_date=start_date, weekdays=[start_date.weekday()], **fields
    )
    return list_occurrences(
        series, first_date=start_date, last_date=start_date + timedelta(weeks=1)
    )


def format_starts(occurrences):
    return [f"{occurrence.scheduled_start:%Y-%m-%dT%H:%MZ}" for occurrence in occurrences]


@pytest.mark.parametrize(
    ("time_zone", "start_date", "expected_starts"),
    [
        ("Australia/Sydney", date(2027, 3, 29), ["2027-03-28T22:00Z", "2027-04-04T23:00Z"]),
        ("Australia/Sydney", date(2027, 9, 27), ["2027-09-26T23:00Z", "2027-10-03T22:00Z"]),
        ("America/Los_Angeles", date(2027, 3, 8), ["2027-03-08T17:00Z", "2027-03-15T16:00Z"]),
        ("America/Los_Angeles", date(2027, 11, 1), ["2027-11-01T16:00Z", "2027-11-08T17:00Z"]),
    ],
)
def test_wall_clock_time_survives_a_daylight_saving_change(time_zone, start_date, expected_starts):
    assert (
        format_starts(list_weekly_occurrences(start_date, time_zone=time_zone)) == expected_starts
    )


@pytest.mark.parametrize(
    ("start_date", "expected_start"),
    [
        pytest.param(date(2027, 4, 4), "2027-04-03T15:30Z", id="repeated 02:30 is the first"),
        pytest.param(date(2027, 10, 3), "2027-10-02T16:30Z", id="skipped 02:30 is 03:30"),
    ],
)
def test_repeated_or_skipped_start_time_follows_rfc_5545(start_date, expected_start):
    occurrences = list_weekly_occurrences(start_date, start_time=time(2, 30), end_time=time(5))

    assert format_starts(occurrences)[0] == expected_start


@pytest.mark.parametrize(
    ("start_date", "start_hour", "end_hour", "expected_hours"),
    [
        pytest.param(date(2027, 4, 3), 22, 6, 9, id="longer night"),
        pytest.param(date(2027, 10, 2), 22, 6, 7, id="shorter night"),
        pytest.param(date(2027, 4, 3), 20, 8, 12, id="would exceed the maximum"),
        pytest.param(date(2027, 10, 3), 2, 3, 1, id="would be empty"),
    ],
)
def test_duration_stays_valid_across_a_daylight_saving_change(
    start_date, start_hour, end_hour, expected_hours
):
    occurrence, _ = list_weekly_occurrences(
        start_date, start_time=time(start_hour), end_time=time(end_hour)
    )

    assert occurrence.scheduled_end - occurrence.scheduled_start == timedelta(hours=expected_hours)
