from collections.abc import Iterable, Mapping
from typing import Any, Protocol
from uuid import UUID

from django.db.models import Model

from doorstep.accounts.models import Profile
from doorstep.audit.models import AuditAction, AuditEntry


class AuditSubject(Protocol):
    @property
    def id(self) -> UUID: ...

    @property
    def org_id(self) -> UUID: ...


def build_audit_entry(
    subject: AuditSubject,
    action: AuditAction,
    old_values: Mapping[str, Any],
    new_values: Mapping[str, Any],
    *,
    author: Profile | None,
) -> AuditEntry:
    """Return an unsaved entry, for `save` or `record_audit_entries`."""
    return AuditEntry(
        org_id=subject.org_id,
        author=author,
        subject_id=subject.id,
        action=action,
        old_values=old_values,
        new_values=new_values,
    )


def record_audit_entries(entries: Iterable[AuditEntry]) -> None:
    AuditEntry.objects.bulk_create(entries, batch_size=1000)


def apply_changes(
    instance: Model, values: Mapping[str, Any]
) -> tuple[dict[str, Any], dict[str, Any]]:
    """Set `values` on `instance`, unsaved, and return the old and new values that differ."""
    new_values = {name: value for name, value in values.items() if getattr(instance, name) != value}
    old_values = {name: getattr(instance, name) for name in new_values}
    for name, value in new_values.items():
        setattr(instance, name, value)
    return old_values, new_values
