from typing import Any
from uuid import UUID

from django.db.models import Count, F, OuterRef, Q, QuerySet, Subquery, Sum
from django.db.models.functions import Coalesce, Lower

from doorstep.accounts.models import Profile, Role
from doorstep.accounts.selectors import get_visible_profiles
from doorstep.core.lookups import get_by_id
from doorstep.messaging.models import Message

MESSAGE_PAGE_SIZE = 50


def get_read_marker_field(reader: Profile) -> str:
    return "office_read_sequence" if reader.is_coordinator else "worker_read_sequence"


def get_visible_messages(profile: Profile) -> QuerySet[Message]:
    messages = Message.objects.filter(org_id=profile.org_id).select_related("sender")
    return messages if profile.is_coordinator else messages.filter(thread_worker=profile)


def get_message_page(
    *, profile: Profile, thread_worker_id: UUID, cursor: int | None
) -> tuple[list[Message], int | None]:
    """Return the latest messages before `cursor`, oldest first, and the cursor of older ones."""
    worker = get_by_id(get_visible_profiles(profile), thread_worker_id)
    messages = get_visible_messages(profile).filter(thread_worker=worker)
    if cursor is not None:
        messages = messages.filter(sequence__lt=cursor)
    page = list(reversed(messages.order_by("-sequence")[:MESSAGE_PAGE_SIZE]))
    has_older_messages = bool(page) and page[0].sequence > 1
    return page, page[0].sequence if has_older_messages else None


def list_threads(*, profile: Profile, search: str) -> QuerySet[Any]:
    """Return one profile per thread, with `thread` and `unread_count`, latest message first."""
    return (
        get_visible_profiles(profile)
        .filter(
            Q(role=Role.WORKER) | Q(thread__isnull=False), display_name__unaccent__icontains=search
        )
        .select_related("thread__last_message__sender")
        .annotate(unread_count=_build_unread_count(profile))
        .order_by(
            F("thread__last_message__recorded_at").desc(nulls_last=True),
            Lower("display_name"),
            "id",
        )
    )


def count_unread_messages(profile: Profile) -> int:
    totals = get_visible_profiles(profile).aggregate(total=Sum(_build_unread_count(profile)))
    return int(totals["total"])


def _build_unread_count(reader: Profile) -> Coalesce:
    """Count the other side's messages after the read marker, for an outer query on Profile."""
    is_from_worker = Q(sender_id=F("thread_worker_id"))
    unread_messages = Message.objects.filter(
        is_from_worker if reader.is_coordinator else ~is_from_worker,
        thread_worker_id=OuterRef("id"),
        sequence__gt=OuterRef(f"thread__{get_read_marker_field(reader)}"),
    )
    counts = unread_messages.values("thread_worker_id").annotate(count=Count("*")).values("count")
    return Coalesce(Subquery(counts), 0)
