from collections.abc import Iterable
from typing import Any

from django.contrib.postgres.fields import ArrayField
from django.db.models import Exists, F, Func, OuterRef, QuerySet, Subquery, TextField

from doorstep.core.rows import Row
from doorstep.jobs.models import Job
from doorstep.visits.choices import UNRESOLVED_REVIEWS, AttendanceStatus, VisitState
from doorstep.visits.models import Visit, VisitEvent

# With a join in place of a subquery on this, PostgreSQL scans the whole history of visits.
ASSIGNEE_VISIT = Visit.objects.filter(job_id=OuterRef("id"), worker_id=OuterRef("worker_id"))
UNRESOLVED_EVENTS = VisitEvent.objects.filter(job_id=OuterRef("id"), review__in=UNRESOLVED_REVIEWS)


class IsoDateTime(Func):
    """Formats a timestamp in PostgreSQL exactly as the JSON renderer would.

    Django parses timestamps in Python, which would take most of the time of a day's request.
    """

    template = (
        "REPLACE(TO_CHAR(%(expressions)s AT TIME ZONE 'UTC',"
        """ 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'), '.000000', '')"""
    )
    output_field = TextField()


# A subquery returns one column. With an array, a job needs one index lookup and not four.
VISIT_COLUMNS = Func(
    "attendance_status",
    "state",
    IsoDateTime("started_at"),
    IsoDateTime("ended_at"),
    template="ARRAY[%(expressions)s]",
    output_field=ArrayField(TextField()),
)
ABSENT_VISIT = (AttendanceStatus.NONE.value, None, None, None)


def get_summary_rows(jobs: QuerySet[Job]) -> QuerySet[Job, Any]:
    """Return `jobs` in start order, as the rows that `build_summaries` takes."""
    rows: QuerySet[Job, Any] = jobs.values("id", "client_id", "worker_id", "series_id", "status")
    # The alias keeps the sort on the timestamp after the annotation has taken the column's name.
    return (
        rows.alias(start=F("scheduled_start"))
        .order_by("start", "id")
        .annotate(
            scheduled_start=IsoDateTime("scheduled_start"),
            scheduled_end=IsoDateTime("scheduled_end"),
            updated_at=IsoDateTime("updated_at"),
            client_name=F("client__name"),
            suburb=F("client__suburb"),
            worker_name=F("worker__display_name"),
            worker_phone=F("worker__phone"),
            visit=Subquery(ASSIGNEE_VISIT.values_list(VISIT_COLUMNS)),
            is_flagged=Exists(UNRESOLVED_EVENTS),
        )
    )


def build_summaries(rows: Iterable[Row]) -> list[Row]:
    """Complete `rows` in place, in the shape of `JobSummarySerializer`. Times are strings."""
    summaries = list(rows)
    for summary in summaries:
        attendance_status, state, started_at, ended_at = summary.pop("visit") or ABSENT_VISIT
        summary["attendance_status"] = attendance_status
        summary["is_voided"] = state == VisitState.VOIDED
        summary["checked_in_at"] = started_at
        summary["checked_out_at"] = ended_at
    return summaries
