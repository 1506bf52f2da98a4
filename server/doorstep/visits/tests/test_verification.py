import pytest
from django.utils import timezone

from doorstep.jobs.tests.helpers import (
    HOUR,
    MINUTE,
    SECOND,
    create_offset_job,
    reassign_job,
    update_row,
)


def test_check_in_inside_the_fence_needs_no_review(post_event, job):
    event = post_event(job, distance_m=40)

    assert (event.within_fence, event.review, event.review_flags) == (True, "none", [])


@pytest.mark.parametrize(
    ("fields", "expected_flags"),
    [
        ({"distance_m": 900, "exception_reason": "client_elsewhere"}, ["outside_fence"]),
        ({"distance_m": 900}, ["outside_fence"]),
        ({"distance_m": None, "exception_reason": "no_permission"}, ["no_fix"]),
        ({"distance_m": None, "auto": True}, ["no_fix"]),
        ({"lat": 0, "lng": 0}, ["outside_fence"]),
        ({"accuracy_m": 201}, ["poor_accuracy"]),
        ({"is_mock_location": True}, ["mock_location"]),
        ({"exception_reason": "other"}, []),
    ],
)
def test_doubtful_event_is_stored_pending_review(post_event, job, fields, expected_flags):
    event = post_event(job, **fields)

    assert (event.review, event.review_flags) == ("pending", expected_flags)


def test_event_without_a_fix_has_null_coordinates(post_event, job):
    event = post_event(job, distance_m=None)

    assert (event.lat, event.lng, event.distance_m, event.within_fence) == (None, None, None, False)


def test_verification_fields_from_the_phone_are_ignored(post_event, job):
    event = post_event(job, distance_m=900, within_fence=True, review="accepted", review_flags=[])

    assert (event.within_fence, event.review) == (False, "pending")


def test_unconfirmed_client_location_is_not_used(post_event, job):
    update_row(job.client, geocode_status="needs_confirmation")

    event = post_event(job, distance_m=900)

    assert event.review_flags == ["client_not_geocoded"]
    assert (event.client_lat, event.distance_m) == (None, None)


def test_event_is_unchanged_after_the_client_moves(post_event, worker_api_client, job):
    post_event(job)
    expected_events = worker_api_client.get(f"/jobs/{job.id}").data["events"]

    update_row(job.client, address="1 New Street", lat=10, lng=20, geofence_m=500)

    assert worker_api_client.get(f"/jobs/{job.id}").data["events"] == expected_events


@pytest.mark.parametrize(
    ("field", "offset", "expected_flags"),
    [
        ("device_sent_at", 5 * MINUTE, []),
        ("device_sent_at", 5 * MINUTE + SECOND, ["clock_skew"]),
        ("device_sent_at", -5 * MINUTE - SECOND, ["clock_skew"]),
        ("occurred_at", 5 * MINUTE, []),
        ("occurred_at", 5 * MINUTE + SECOND, ["clock_skew"]),
        ("occurred_at", -3 * HOUR, []),
    ],
)
def test_clock_skew_over_5_minutes_is_flagged(
    post_event, job, time_machine, field, offset, expected_flags
):
    time_machine.move_to(job.scheduled_start + 3 * HOUR, tick=False)
    device_time = timezone.now() + offset

    event = post_event(job, **{field: device_time})

    assert (getattr(event, field), event.review_flags) == (device_time, expected_flags)


@pytest.mark.parametrize(
    ("offset", "expected_flags"),
    [(30 * MINUTE, []), (30 * MINUTE + SECOND, ["outside_time_window"])],
)
def test_check_in_over_30_minutes_early_is_flagged(post_event, job, offset, expected_flags):
    assert post_event(job, occurred_at=job.scheduled_start - offset).review_flags == expected_flags


@pytest.mark.parametrize(
    ("offset", "expected_flags"), [(HOUR, []), (HOUR + SECOND, ["outside_time_window"])]
)
def test_check_out_over_an_hour_late_is_flagged(post_event, job, offset, expected_flags):
    past_job = create_offset_job(job, -5 * HOUR)
    post_event(past_job, occurred_at=past_job.scheduled_start)

    event = post_event(past_job, "check_out", occurred_at=past_job.scheduled_end + offset)

    assert event.review_flags == expected_flags


@pytest.mark.parametrize(
    "field_values",
    [{"status": "missed"}, {"status": "cancelled"}, {"deleted_at": "2027-01-01T00:00Z"}],
)
def test_event_for_a_final_job_is_flagged(post_event, job, field_values):
    update_row(job, **field_values)

    assert post_event(job).review_flags == ["job_status_final"]


def test_event_from_a_former_assignee_is_flagged(post_event, job, other_worker):
    reassign_job(job, other_worker)

    assert post_event(job).review_flags == ["job_reassigned"]


@pytest.mark.parametrize(
    "kinds", [["check_in", "check_in"], ["check_out"], ["check_in", "check_out", "check_out"]]
)
def test_repeated_or_unmatched_event_is_out_of_sequence(post_event, job, kinds):
    events = [post_event(job, kind) for kind in kinds]

    assert events[-1].review_flags == ["out_of_sequence"]


def test_check_out_timed_before_its_check_in_is_out_of_sequence(post_event, job):
    check_in = post_event(job)

    check_out = post_event(job, "check_out", occurred_at=check_in.occurred_at - SECOND)

    assert check_out.review_flags == ["out_of_sequence"]
