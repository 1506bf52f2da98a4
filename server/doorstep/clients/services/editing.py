from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction

from doorstep.accounts.models import Profile
from doorstep.clients.models import Client, GeocodeStatus
from doorstep.clients.selectors import lock_client
from doorstep.clients.services.changes import insert_clients, save_client_changes
from doorstep.clients.signals import client_archived
from doorstep.clients.tasks import geocode_client
from doorstep.core.errors import FieldValidationError
from doorstep.core.tasks import enqueue_on_commit
from doorstep.geo.geocoder import get_geocoder

UNIQUE_FIELDS_BY_CONSTRAINT = {"client_unique_external_id": "external_id", "client_pkey": "id"}


def build_client(*, org_id: UUID, values: Mapping[str, Any]) -> Client:
    """Return an unsaved client from the validated `values`."""
    return Client(org_id=org_id, **_add_location_values(values, is_address_changed=True))


@transaction.atomic
def create_client(*, coordinator: Profile, values: Mapping[str, Any]) -> Client:
    client = build_client(org_id=coordinator.org_id, values=values)
    with _reject_duplicates():
        insert_clients([client], org_id=coordinator.org_id, author=coordinator)
    _enqueue_geocoding(client)
    return client


@transaction.atomic
def update_client(*, coordinator: Profile, client_id: UUID, values: Mapping[str, Any]) -> Client:
    client = lock_client(coordinator=coordinator, client_id=client_id)
    if values.get("archived") and not client.archived:
        # Sent before `client_updated`, because series rows must be locked before job rows.
        client_archived.send(sender=Client, client=client, coordinator=coordinator)
    is_address_changed = values.get("address", client.address) != client.address
    values = _add_location_values(values, is_address_changed=is_address_changed)
    with _reject_duplicates():
        save_client_changes(client, values, author=coordinator)
    _enqueue_geocoding(client)
    return client


def _add_location_values(values: Mapping[str, Any], *, is_address_changed: bool) -> dict[str, Any]:
    if "lat" in values:
        return {**values, "geocode_status": GeocodeStatus.MANUAL}
    if is_address_changed:
        status = GeocodeStatus.PENDING if get_geocoder() else GeocodeStatus.UNAVAILABLE
        return {"lat": None, "lng": None, "suburb": "", "geocode_status": status, **values}
    return dict(values)


def _enqueue_geocoding(client: Client) -> None:
    if client.geocode_status == GeocodeStatus.PENDING:
        enqueue_on_commit(geocode_client, str(client.id))


@contextmanager
def _reject_duplicates() -> Iterator[None]:
    try:
        yield
    except IntegrityError as error:
        for constraint_name, field_name in UNIQUE_FIELDS_BY_CONSTRAINT.items():
            if constraint_name in str(error):
                message = f"Another client has this {field_name}."
                raise FieldValidationError(field_name, message, "unique") from error
        raise
