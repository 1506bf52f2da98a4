from collections.abc import Iterable
from datetime import datetime
from zoneinfo import ZoneInfo

from doorstep.core.rows import ReadOnlyRow
from doorstep.reports.csv_format import Cell
from doorstep.reports.export_records import VisitRecord
from doorstep.visits.choices import EventKind, Review

EVENT_COLUMN_SUFFIXES = ("time", "latitude", "longitude", "distance_m", "method")
COLUMN_NAMES = (
    "date",
    "service_type",
    "client_name",
    "client_external_id",
    "address",
    "worker_name",
    "worker_email",
    "start",
    "end",
    "minutes",
    "verification",
    "job_status",
    "attendance",
    "scheduled_start",
    "scheduled_end",
    *(f"{kind}_{suffix}" for kind in EventKind.values for suffix in EVENT_COLUMN_SUFFIXES),
    "flags",
    "exception_reasons",
    "exception_text",
    "review",
    "review_comments",
    "correction_count",
    "correction_reason",
    "correction_note",
    "corrected_by",
    "corrected_at",
    "time_zone",
    "job_id",
)


def build_export_row(record: VisitRecord, time_zone: ZoneInfo) -> list[Cell]:
    """Return the cells of `record` in the order of COLUMN_NAMES, with times in `time_zone`."""
    cells = {
        **_build_visit_cells(record, time_zone),
        **_build_event_cells(record.events, EventKind.CHECK_IN, time_zone),
        **_build_event_cells(record.events, EventKind.CHECK_OUT, time_zone),
        **_build_review_cells(record.events),
        **_build_correction_cells(record.corrections, time_zone),
    }
    return [cells.get(column_name) for column_name in COLUMN_NAMES]


def _build_visit_cells(record: VisitRecord, time_zone: ZoneInfo) -> dict[str, Cell]:
    visit = record.visit
    return {
        "date": visit["scheduled_start"].astimezone(time_zone).date(),
        "service_type": visit["service_type"],
        "client_name": visit["client_name"],
        "client_external_id": visit["client_external_id"],
        # An event holds the address at the time of the visit; the client may have moved since.
        "address": (record.events[0] if record.events else visit)["client_address"],
        "worker_name": visit["worker_name"],
        "worker_email": visit["worker_email"],
        "start": _localize_time(visit["started_at"], time_zone),
        "end": _localize_time(visit["ended_at"], time_zone),
        "minutes": visit["minutes"],
        "verification": visit["state"],
        "job_status": visit["job_status"],
        "attendance": visit["attendance_status"],
        "scheduled_start": _localize_time(visit["scheduled_start"], time_zone),
        "scheduled_end": _localize_time(visit["scheduled_end"], time_zone),
        "correction_count": len(record.corrections),
        "time_zone": time_zone.key,
        "job_id": visit["job_id"],
    }


def _build_event_cells(
    events: list[ReadOnlyRow], kind: str, time_zone: ZoneInfo
) -> dict[str, Cell]:
    event = next((event for event in events if event["kind"] == kind), None)
    if event is None:
        return {}
    return {
        f"{kind}_time": _localize_time(event["occurred_at"], time_zone),
        f"{kind}_latitude": _round_number(event["lat"], 6),
        f"{kind}_longitude": _round_number(event["lng"], 6),
        f"{kind}_distance_m": _round_number(event["distance_m"], 1),
        f"{kind}_method": "automatic" if event["auto"] else "manual",
    }


def _build_review_cells(events: list[ReadOnlyRow]) -> dict[str, Cell]:
    return {
        "flags": _join_distinct(flag for event in events for flag in event["review_flags"]),
        "exception_reasons": _join_distinct(event["exception_reason"] for event in events),
        "exception_text": _join_distinct(event["exception_text"] for event in events),
        "review": _join_distinct(
            event["review"] for event in events if event["review"] != Review.NONE
        ),
        "review_comments": _join_distinct(event["review_comment"] for event in events),
    }


def _build_correction_cells(corrections: list[ReadOnlyRow], time_zone: ZoneInfo) -> dict[str, Cell]:
    if not corrections:
        return {}
    latest_correction = corrections[-1]
    return {
        "correction_reason": latest_correction["correction_reason"],
        "correction_note": latest_correction["body"],
        "corrected_by": latest_correction["author_name"],
        "corrected_at": _localize_time(latest_correction["created_at"], time_zone),
    }


def _localize_time(value: datetime | None, time_zone: ZoneInfo) -> datetime | None:
    # A spreadsheet does not recognise a time that has a UTC offset.
    return value.astimezone(time_zone).replace(tzinfo=None, microsecond=0) if value else None


def _round_number(value: float | None, digit_count: int) -> float | None:
    return None if value is None else round(value, digit_count)


def _join_distinct(values: Iterable[str | None]) -> str:
    return " | ".join(dict.fromkeys(filter(None, values)))
