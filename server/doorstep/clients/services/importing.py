from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from django.db import transaction

from doorstep.accounts.selectors import lock_organisation
from doorstep.audit.models import AuditAction, AuditEntry
from doorstep.clients.importing.identity_index import IdentityIndex
from doorstep.clients.models import Client
from doorstep.clients.services.changes import insert_clients
from doorstep.clients.services.editing import build_client


@transaction.atomic
def import_clients(
    *, org_id: UUID, rows: Sequence[Mapping[str, Any]], is_dry_run: bool
) -> list[Client]:
    """Create and return the clients in `rows` that do not exist yet.

    They are geocoded by the periodic sweep: one task each would delay mail behind them.
    """
    # The lock makes a concurrent import of the same file wait, and then find these clients.
    lock_organisation(org_id)
    existing_clients = _index_existing_clients(org_id)
    new_clients = [
        build_client(org_id=org_id, values=values)
        for values in rows
        if existing_clients.consume_match(values) is None
    ]
    if not is_dry_run:
        insert_clients(new_clients, org_id=org_id, author=None)
    return new_clients


def _index_existing_clients(org_id: UUID) -> IdentityIndex[UUID]:
    index = IdentityIndex[UUID]()
    clients = Client.objects.filter(org_id=org_id)
    for values in clients.values("id", "name", "address", "external_id"):
        index.add_entry(values, values["id"])
    # A client that was edited after an import still matches the row that created it.
    creation_entries = AuditEntry.objects.filter(
        subject_id__in=clients.values("id"), action=AuditAction.CREATED
    )
    for client_id, initial_values in creation_entries.values_list("subject_id", "new_values"):
        index.add_entry(initial_values, client_id)
    return index
