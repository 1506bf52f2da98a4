"""Pure rules that turn one worker's events and corrections into attendance and job status."""

from collections.abc import Collection, Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from doorstep.core.rows import ReadOnlyRow
from doorstep.jobs.models import FINAL_STATUSES, JobStatus
from doorstep.visits.choices import (
    AttendanceStatus,
    CorrectionReason,
    EventKind,
    Review,
    VisitState,
)

MAX_VISIT_DURATION = timedelta(hours=24)

# The columns that `derive_attendance` reads.
EVENT_COLUMNS = ("worker_id", "kind", "occurred_at", "recorded_at", "review")
CORRECTION_COLUMNS = (
    "corrected_worker_id",
    "corrected_start",
    "corrected_end",
    "correction_reason",
)
NOTE_COLUMNS = (*CORRECTION_COLUMNS, "created_at")


@dataclass(frozen=True)
class Attendance:
    attendance_status: AttendanceStatus
    state: VisitState
    started_at: datetime | None
    ended_at: datetime | None
    minutes: int
    is_corrected: bool


def derive_attendance(
    *, worker_id: UUID, events: Iterable[ReadOnlyRow], notes: Iterable[ReadOnlyRow]
) -> Attendance:
    """Derive the attendance of `worker_id` from all the event and note rows of one job.

    The latest correction sets the times. Without one, the first stored event of each kind does.
    """
    worker_events = [event for event in events if event["worker_id"] == worker_id]
    corrections = [note for note in notes if note["corrected_worker_id"] == worker_id]
    correction = max(corrections, key=lambda note: note["created_at"], default=None)
    if correction:
        started_at, ended_at = correction["corrected_start"], correction["corrected_end"]
    else:
        started_at = _get_first_event_time(worker_events, EventKind.CHECK_IN)
        ended_at = _get_first_event_time(worker_events, EventKind.CHECK_OUT)

    if correction or ended_at:
        attendance_status = AttendanceStatus.CHECKED_OUT
    else:
        attendance_status = AttendanceStatus.CHECKED_IN if started_at else AttendanceStatus.NONE

    minutes = _compute_elapsed_minutes(started_at, ended_at)
    return Attendance(
        attendance_status=attendance_status,
        state=_derive_state(worker_events, correction, has_duration=minutes is not None),
        started_at=started_at,
        ended_at=ended_at,
        minutes=minutes or 0,
        is_corrected=correction is not None,
    )


def derive_job_status(status: str, event_kinds: Collection[str]) -> str:
    """Return the status of a job whose current worker has stored events of `event_kinds`."""
    if status in FINAL_STATUSES or EventKind.CHECK_IN not in event_kinds:
        return status
    return JobStatus.COMPLETED if EventKind.CHECK_OUT in event_kinds else JobStatus.IN_PROGRESS


def _get_first_event_time(events: list[ReadOnlyRow], kind: EventKind) -> datetime | None:
    times = [(row["recorded_at"], row["occurred_at"]) for row in events if row["kind"] == kind]
    return min(times)[1] if times else None


def _compute_elapsed_minutes(started_at: datetime | None, ended_at: datetime | None) -> int | None:
    """Round to the nearest minute, half up. Return None unless the times form an interval."""
    if started_at is None or ended_at is None or ended_at < started_at:
        return None
    return (ended_at - started_at + timedelta(seconds=30)) // timedelta(minutes=1)


def _derive_state(
    events: list[ReadOnlyRow], correction: ReadOnlyRow | None, *, has_duration: bool
) -> VisitState:
    if correction and correction["correction_reason"] == CorrectionReason.VISIT_DID_NOT_HAPPEN:
        return VisitState.VOIDED
    if not has_duration:
        return VisitState.OPEN
    reviews = {event["review"] for event in events}
    if Review.QUERIED in reviews:
        return VisitState.QUERIED
    return VisitState.PENDING if Review.PENDING in reviews else VisitState.VERIFIED
