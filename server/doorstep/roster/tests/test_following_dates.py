"""Which dates are booked after "this and following"."""

import pytest

from doorstep.jobs.models import Job, JobStatus
from doorstep.roster.tasks import extend_series
from doorstep.roster.tests.builders import (
    get_booked_day_indexes,
    get_booked_starts,
    get_date,
    get_local_time,
    get_occurrence_job,
)
from tests.responses import get_field_error_codes


def test_changed_weekday_replaces_the_later_jobs(post_series, edit_following):
    post_series()

    edit_following(14, day_index=15, weekdays=[1], end_date=get_date(28))

    assert get_booked_day_indexes() == [0, 7, 15, 22]


def test_removed_weekday_can_be_added_again(post_series, edit_following):
    post_series(weekdays=[0, 2])
    edit_following(0, weekdays=[0])

    edit_following(0, weekdays=[0, 2])

    assert get_booked_day_indexes()[:4] == [0, 2, 7, 9]


def test_deleted_cancelled_and_skipped_dates_never_return(
    post_series, edit_following, coordinator_api_client
):
    post_series(skipped_dates=[get_date(21)])
    coordinator_api_client.delete(f"/jobs/{get_occurrence_job(7).id}")
    coordinator_api_client.post(
        f"/jobs/{get_occurrence_job(14).id}/cancel", {"cancellation_reason": "Away"}
    )

    edit_following(0, day_index=1, weekdays=[1])
    edit_following(1, day_index=0, weekdays=[0])

    assert get_booked_day_indexes()[:2] == [0, 28]


def test_newly_skipped_date_loses_its_job(post_series, edit_following):
    post_series()

    edit_following(0, hour=13, skipped_dates=[get_date(7)])

    assert get_booked_day_indexes()[:2] == [0, 14]


@pytest.mark.parametrize(
    ("fields", "expected_day_indexes"),
    [
        pytest.param({"weekdays": [0, 3]}, [17, 28, 31], id="same weekdays"),
        pytest.param({"weekdays": [0]}, [28, 42, 56], id="no date left in the active week"),
        pytest.param({"weekdays": [0, 3], "day_index": 24}, [24, 35, 38], id="moved by a week"),
    ],
)
def test_fortnight_follows_the_first_day(post_series, edit_following, fields, expected_day_indexes):
    post_series(interval_weeks=2, weekdays=[0, 3])

    edit_following(17, hour=13, interval_weeks=2, **fields)

    assert get_booked_day_indexes()[:6] == [0, 3, 14, *expected_day_indexes]


def test_edit_from_a_moved_job_keeps_its_day_and_the_pattern(
    post_series, edit_following, coordinator_api_client
):
    post_series(interval_weeks=2, weekdays=[0, 3])
    moved_times = {
        "scheduled_start": get_local_time(8),
        "scheduled_end": get_local_time(8, hour=10),
    }
    coordinator_api_client.patch(f"/jobs/{get_occurrence_job(0).id}", moved_times)

    edit_following(0, day_index=8, hour=13, interval_weeks=2, weekdays=[0, 3])

    assert get_booked_starts()[:4] == [get_local_time(index, hour=13) for index in (3, 8, 14, 17)]


def test_removed_end_date_books_up_to_the_horizon(post_series, edit_following, move_to_day):
    post_series(end_date=get_date(28))
    move_to_day(28)

    edit_following(28, end_date=None)

    assert get_booked_day_indexes() == list(range(0, 112, 7))


def test_cancellation_ends_the_series(post_series, cancel_following, move_to_day):
    post_series()

    response = cancel_following(14)
    move_to_day(28)
    extend_series()

    assert response.json() == {"cancelled_count": 10}
    assert get_booked_day_indexes() == [0, 7]


def test_cancellation_reaches_past_a_previous_edit(post_series, edit_following, cancel_following):
    post_series()
    edit_following(28, day_index=29, weekdays=[1])

    cancel_following(7)

    assert get_booked_day_indexes() == [0]


def test_cancellation_leaves_a_started_job(post_series, cancel_following):
    post_series()
    Job.objects.filter(occurrence_date=get_date(0)).update(status=JobStatus.IN_PROGRESS)

    cancel_following(0)

    assert get_booked_day_indexes() == [0]


def test_moved_job_cannot_exceed_12_hours_when_daylight_saving_ends(
    post_series, edit_following, coordinator_api_client
):
    post_series()
    start = get_local_time(5, hour=20)
    moved_times = {"scheduled_start": start, "scheduled_end": get_local_time(5, hour=21)}
    coordinator_api_client.patch(f"/jobs/{get_occurrence_job(0).id}", moved_times)

    response = edit_following(0, scheduled_start=start, scheduled_end=get_local_time(6, hour=8))

    assert get_field_error_codes(response) == {"scheduled_end": "invalid_duration"}
