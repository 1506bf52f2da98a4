from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dateutil.rrule import MO, WEEKLY, rrule
from django.utils import timezone

from doorstep.jobs.models import MAX_JOB_DURATION, MIN_JOB_DURATION, JobSeries

BOOKING_HORIZON = timedelta(weeks=12)


@dataclass(frozen=True)
class Occurrence:
    """One date of a series, local to its time zone, with the UTC interval of its job."""

    date: date
    scheduled_start: datetime
    scheduled_end: datetime


def list_occurrences(series: JobSeries, *, first_date: date, last_date: date) -> list[Occurrence]:
    """Return the occurrences of `series` from `first_date` to `last_date`, both inclusive."""
    rule = rrule(
        WEEKLY,
        dtstart=_get_midnight(_get_week_start(series.anchor_date)),
        interval=series.interval_weeks,
        byweekday=series.weekdays,
        wkst=MO,
    )
    midnights = rule.between(
        _get_midnight(max(first_date, series.start_date)),
        _get_midnight(min(last_date, series.end_date or last_date)),
        inc=True,
    )
    dates = (midnight.date() for midnight in midnights)
    return [_build_occurrence(series, day) for day in dates if day not in series.skipped_dates]


def get_current_date(series: JobSeries) -> date:
    return timezone.localdate(timezone=ZoneInfo(series.time_zone))


def get_horizon_date(first_date: date) -> date:
    """Return the last date of the booking horizon that begins on `first_date`."""
    return first_date + BOOKING_HORIZON - timedelta(days=1)


def get_anchor_date(
    *, start_date: date, weekdays: list[int], previous_anchor_date: date | None = None
) -> date:
    """Return a date in the first active week of a series that begins on `start_date`.

    `previous_anchor_date` is given when a fortnightly series is edited. Its active weeks are
    kept, unless `start_date` has been moved into one of the weeks between them.
    """
    if previous_anchor_date is not None:
        offset = _get_week_start(start_date) - _get_week_start(previous_anchor_date)
        if not offset % timedelta(weeks=2):
            return start_date
    return start_date + timedelta(days=min((day - start_date.weekday()) % 7 for day in weekdays))


def _build_occurrence(series: JobSeries, local_date: date) -> Occurrence:
    time_zone = ZoneInfo(series.time_zone)
    is_overnight = series.end_time <= series.start_time
    end_date = local_date + timedelta(days=1) if is_overnight else local_date
    # As in RFC 5545, a repeated wall-clock time means its first instance, and a skipped one
    # takes the offset from before the gap.
    start = datetime.combine(local_date, series.start_time, time_zone).astimezone(UTC)
    end = datetime.combine(end_date, series.end_time, time_zone).astimezone(UTC)
    if not MIN_JOB_DURATION <= end - start <= MAX_JOB_DURATION:
        # A daylight-saving change made the duration invalid: use the usual duration instead.
        end = start + (
            datetime.combine(end_date, series.end_time)
            - datetime.combine(local_date, series.start_time)
        )
    return Occurrence(local_date, start, end)


def _get_week_start(day: date) -> date:
    return day - timedelta(days=day.weekday())


def _get_midnight(day: date) -> datetime:
    return datetime.combine(day, time.min)
