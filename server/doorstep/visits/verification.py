"""Pure rules that verify an event. A doubt becomes a review flag, never a rejection."""

from collections.abc import Sequence
from datetime import timedelta

from doorstep.clients.models import Client
from doorstep.core.rows import ReadOnlyRow
from doorstep.geo.coordinates import Coordinates, calculate_distance_m
from doorstep.jobs.models import Job, JobStatus
from doorstep.visits.choices import EventKind, Review, ReviewFlag
from doorstep.visits.geofence import is_poor_accuracy, is_within_fence
from doorstep.visits.models import VisitEvent

MAX_CLOCK_SKEW = timedelta(minutes=5)
CHECK_IN_WINDOW_BEFORE_START = timedelta(minutes=30)
CHECK_OUT_WINDOW_AFTER_END = timedelta(minutes=60)
# An event for a completed job is already out of sequence or from a former assignee.
FLAGGED_STATUSES = (JobStatus.MISSED, JobStatus.CANCELLED)


def verify_event(event: VisitEvent, *, job: Job, stored_events: Sequence[ReadOnlyRow]) -> None:
    """Set the verification fields of the unsaved `event`.

    `job` is as it was when the event arrived. `stored_events` are the sender's events on it.
    """
    _verify_location(event, job.client)
    conditions = {
        ReviewFlag.OUTSIDE_FENCE: event.distance_m is not None and not event.within_fence,
        ReviewFlag.NO_FIX: event.lat is None,
        ReviewFlag.POOR_ACCURACY: is_poor_accuracy(event.accuracy_m),
        ReviewFlag.CLIENT_NOT_GEOCODED: event.client_lat is None,
        ReviewFlag.MOCK_LOCATION: event.is_mock_location,
        ReviewFlag.CLOCK_SKEW: _has_clock_skew(event),
        ReviewFlag.OUTSIDE_TIME_WINDOW: _is_outside_time_window(event, job),
        ReviewFlag.JOB_STATUS_FINAL: job.status in FLAGGED_STATUSES or job.deleted_at is not None,
        ReviewFlag.JOB_REASSIGNED: event.worker_id != job.worker_id,
        ReviewFlag.OUT_OF_SEQUENCE: _is_out_of_sequence(event, stored_events),
    }
    event.review_flags = [flag.value for flag, applies in conditions.items() if applies]
    event.review = Review.PENDING if event.review_flags or event.exception_reason else Review.NONE


def _verify_location(event: VisitEvent, client: Client) -> None:
    event.client_address = client.address
    event.client_geofence_m = client.geofence_m
    client_location = client.confirmed_location
    if client_location is None:
        return
    event.client_lat, event.client_lng = client_location.lat, client_location.lng
    if event.lat is None or event.lng is None:
        return
    distance_m = calculate_distance_m(Coordinates(lat=event.lat, lng=event.lng), client_location)
    event.distance_m = distance_m
    event.within_fence = is_within_fence(
        distance_m=distance_m, geofence_m=client.geofence_m, accuracy_m=event.accuracy_m
    )


def _has_clock_skew(event: VisitEvent) -> bool:
    # An `occurred_at` in the past is only a late upload.
    if event.occurred_at - event.recorded_at > MAX_CLOCK_SKEW:
        return True
    if event.device_sent_at is None:
        return False
    return abs(event.device_sent_at - event.recorded_at) > MAX_CLOCK_SKEW


def _is_outside_time_window(event: VisitEvent, job: Job) -> bool:
    if event.kind == EventKind.CHECK_IN:
        return job.scheduled_start - event.occurred_at > CHECK_IN_WINDOW_BEFORE_START
    return event.occurred_at - job.scheduled_end > CHECK_OUT_WINDOW_AFTER_END


def _is_out_of_sequence(event: VisitEvent, stored_events: Sequence[ReadOnlyRow]) -> bool:
    if any(stored["kind"] == event.kind for stored in stored_events):
        return True
    has_earlier_check_in = any(
        stored["occurred_at"] <= event.occurred_at for stored in stored_events
    )
    return event.kind == EventKind.CHECK_OUT and not has_earlier_check_in
