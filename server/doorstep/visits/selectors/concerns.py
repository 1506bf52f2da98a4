from typing import Any
from uuid import UUID

from django.db.models import Exists, F, OuterRef, QuerySet

from doorstep.accounts.models import Profile
from doorstep.core.lookups import get_by_id
from doorstep.visits.models import VisitNote


def get_concern(*, coordinator: Profile, concern_id: UUID) -> VisitNote:
    return get_by_id(_get_concerns(coordinator), concern_id)


def get_open_concern_rows(coordinator: Profile) -> QuerySet[VisitNote, Any]:
    """Return the unresolved concerns, newest first, in the shape of `OpenConcernSerializer`."""
    resolutions = VisitNote.objects.filter(resolves_note_id=OuterRef("id"))
    return (
        _get_concerns(coordinator)
        .exclude(Exists(resolutions))
        .order_by("-occurred_at", "id")
        .values(
            "id",
            "job_id",
            "author_id",
            "concern",
            "body",
            "occurred_at",
            client_name=F("client__name"),
            author_name=F("author__display_name"),
            author_phone=F("author__phone"),
        )
    )


def _get_concerns(coordinator: Profile) -> QuerySet[VisitNote]:
    return VisitNote.objects.filter(org_id=coordinator.org_id, concern__isnull=False)
