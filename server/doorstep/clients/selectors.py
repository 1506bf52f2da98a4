from uuid import UUID

from django.db.models import Q, QuerySet
from django.db.models.functions import Lower
from django.shortcuts import get_object_or_404

from doorstep.accounts.models import Profile
from doorstep.clients.models import Client


def list_clients(
    *, coordinator: Profile, search: str, archived: bool, ids: list[UUID] | None
) -> QuerySet[Client]:
    """Return the clients `ids`, or else those that match `archived` and each word of `search`."""
    clients = _get_visible_clients(coordinator).order_by(Lower("name"), "id")
    if ids is not None:
        return clients.filter(id__in=ids)
    for word in search.split():
        clients = clients.filter(
            Q(name__unaccent__icontains=word)
            | Q(address__unaccent__icontains=word)
            | Q(suburb__unaccent__icontains=word)
            | Q(external_id__icontains=word)
        )
    return clients.filter(archived=archived)


def find_client(*, coordinator: Profile, client_id: UUID) -> Client | None:
    return Client.objects.filter(org_id=coordinator.org_id, id=client_id).first()


def get_client(*, coordinator: Profile, client_id: UUID) -> Client:
    return get_object_or_404(_get_visible_clients(coordinator), id=client_id)


def lock_client(*, coordinator: Profile, client_id: UUID) -> Client:
    # `no_key` lets a concurrent transaction insert rows that reference the client.
    clients = _get_visible_clients(coordinator).select_for_update(no_key=True)
    return get_object_or_404(clients, id=client_id)


def _get_visible_clients(coordinator: Profile) -> QuerySet[Client]:
    return Client.objects.filter(org_id=coordinator.org_id)
