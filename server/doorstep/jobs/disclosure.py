"""What a job reply withholds from a worker.

Access notes hold door codes, so a worker receives them only around the time of a visit.
"""

from collections.abc import Mapping
from datetime import datetime, timedelta
from typing import Any

from django.utils import timezone

from doorstep.accounts.models import Profile
from doorstep.jobs.models import JobStatus
from doorstep.visits.choices import AttendanceStatus

# The phone caches today and the next 7 days.
DISCLOSURE_BEFORE_START = timedelta(days=8)
DISCLOSURE_AFTER_END = timedelta(hours=24)
# A forgotten check-out is often made at home, and a query belongs to its worker's thread.
PRIVATE_EVENT_FIELDS = ("lat", "lng", "exception_text", "review_comment")


def get_disclosure_interval() -> tuple[datetime, datetime]:
    now = timezone.now()
    return now - DISCLOSURE_AFTER_END, now + DISCLOSURE_BEFORE_START


def can_read_restricted_notes(profile: Profile, job: Mapping[str, Any]) -> bool:
    """`job` is a job row with `deleted_at` and the caller's `attendance_status`."""
    if profile.is_coordinator:
        return True
    if job["worker_id"] != profile.id or job["status"] == JobStatus.CANCELLED or job["deleted_at"]:
        return False
    start, end = get_disclosure_interval()
    is_current = job["scheduled_end"] > start and job["scheduled_start"] < end
    return bool(is_current or job["attendance_status"] == AttendanceStatus.CHECKED_IN)


def redact_event(profile: Profile, event: dict[str, Any]) -> dict[str, Any]:
    """A reassigned job can hold another worker's events."""
    if profile.is_coordinator or event["worker_id"] == profile.id:
        return event
    return event | dict.fromkeys(PRIVATE_EVENT_FIELDS)
