from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from django.forms import model_to_dict
from django.utils import timezone

from doorstep.accounts.models import Profile
from doorstep.audit.models import AuditAction
from doorstep.audit.services import apply_changes, build_audit_entry, record_audit_entries
from doorstep.clients.models import Client, GeocodeStatus
from doorstep.clients.signals import client_updated
from doorstep.live.publishing import publish_change

UNRESOLVED_GEOCODE_STATUSES = (
    GeocodeStatus.PENDING,
    GeocodeStatus.FAILED,
    GeocodeStatus.UNAVAILABLE,
)


def insert_clients(clients: Sequence[Client], *, org_id: UUID, author: Profile | None) -> None:
    """Insert the unsaved `clients` of `org_id`, with their audit entries and one live frame."""
    for client in clients:
        _schedule_geocoding(client)
    Client.objects.bulk_create(clients)
    record_audit_entries(
        build_audit_entry(
            client,
            AuditAction.CREATED,
            {},
            model_to_dict(client, exclude=["org", "next_geocode_at"]),
            author=author,
        )
        for client in clients
    )
    publish_change(topic="client", ids=[client.id for client in clients], org_id=org_id)


def save_client_changes(
    client: Client, values: Mapping[str, Any], *, author: Profile | None
) -> None:
    """Save, audit and publish the `values` that differ on `client`, whose row must be locked."""
    old_values, new_values = apply_changes(client, values)
    if not new_values:
        return
    _schedule_geocoding(client)
    client.save(update_fields=[*new_values, "next_geocode_at"])
    audit_entry = build_audit_entry(
        client, AuditAction.UPDATED, old_values, new_values, author=author
    )
    audit_entry.save()
    client_updated.send(sender=Client, client=client)
    publish_change(topic="client", ids=[client.id], org_id=client.org_id)


def _schedule_geocoding(client: Client) -> None:
    is_unresolved = client.geocode_status in UNRESOLVED_GEOCODE_STATUSES
    client.next_geocode_at = timezone.now() if is_unresolved else None
