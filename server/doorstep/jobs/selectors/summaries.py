from typing import Any

from django.db.models import Exists, F, Func, OuterRef, QuerySet, Subquery, TextField, Value
from django.db.models.functions import Coalesce
from django.db.models.lookups import Exact

from doorstep.jobs.models import Job
from doorstep.visits.choices import UNRESOLVED_REVIEWS, AttendanceStatus, VisitState
from doorstep.visits.models import Visit, VisitEvent

# With a join in place of subqueries on this, PostgreSQL scans the whole history of visits.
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


def get_summary_rows(jobs: QuerySet[Job]) -> QuerySet[Job, Any]:
    """Return `jobs` in start order, in the shape of `JobSummarySerializer`. Times are strings."""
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
            attendance_status=Coalesce(
                _select_visit_column("attendance_status"), Value(AttendanceStatus.NONE)
            ),
            checked_in_at=IsoDateTime(_select_visit_column("started_at")),
            checked_out_at=IsoDateTime(_select_visit_column("ended_at")),
            is_voided=Coalesce(Exact(_select_visit_column("state"), VisitState.VOIDED), False),
            is_flagged=Exists(UNRESOLVED_EVENTS),
        )
    )


def _select_visit_column(column: str) -> Subquery:
    return Subquery(ASSIGNEE_VISIT.values(column))
