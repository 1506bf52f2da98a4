from uuid import UUID

from celery import shared_task

from doorstep.clients.services.geocoding import resolve_client_address, resolve_due_addresses


@shared_task
def geocode_client(client_id: str) -> None:
    resolve_client_address(UUID(client_id))


@shared_task
def geocode_pending_clients() -> None:
    resolve_due_addresses()
