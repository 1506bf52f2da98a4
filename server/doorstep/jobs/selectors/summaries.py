from typing import Any

from django.db.models import Exists, F, FilteredRelation, OuterRef, Q, QuerySet, Value
from django.db.models.functions import Coalesce

from doorstep.jobs.models import Job
from doorstep.visits.choices import UNRESOLVED_REVIEWS, AttendanceStatus, VisitState
from doorstep.visits.models import VisitEvent


def get_summary_rows(jobs: QuerySet[Job]) -> QuerySet[Job, Any]:
    """Return `jobs` in start order, as rows in the shape of `JobSummarySerializer`."""
    unresolved_events = VisitEvent.objects.filter(
        job_id=OuterRef("id"), review__in=UNRESOLVED_REVIEWS
    )
    return (
        jobs.annotate(visit=FilteredRelation("visits", condition=Q(visits__worker=F("worker"))))
        .order_by("scheduled_start", "id")
        .values(
            "id",
            "client_id",
            "worker_id",
            "scheduled_start",
            "scheduled_end",
            "status",
            "series_id",
            "updated_at",
            client_name=F("client__name"),
            suburb=F("client__suburb"),
            worker_name=F("worker__display_name"),
            worker_phone=F("worker__phone"),
            attendance_status=Coalesce("visit__attendance_status", Value(AttendanceStatus.NONE)),
            is_voided=Coalesce(Q(visit__state=VisitState.VOIDED), False),
            checked_in_at=F("visit__started_at"),
            checked_out_at=F("visit__ended_at"),
            is_flagged=Exists(unresolved_events),
        )
    )
