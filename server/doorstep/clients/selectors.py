from uuid import UUID

from django.db.models import Q, QuerySet
from django.db.models.functions import Lower

from doorstep.accounts.models import Profile
from doorstep.clients.models import Client
from doorstep.core.lookups import get_by_id


def list_clients(
    *, coordinator: Profile, search: str, archived: bool, ids: list[UUID] | None = None
) -> QuerySet[Client]:
    """Return the clients `ids`, or else those that match `archived` and each word of `search`."""
    clients = get_visible_clients(coordinator).order_by(Lower("name"), "id")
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
    return get_visible_clients(coordinator).filter(id=client_id).first()


def get_client(*, coordinator: Profile, client_id: UUID) -> Client:
    return get_by_id(get_visible_clients(coordinator), client_id)


def lock_client(*, coordinator: Profile, client_id: UUID) -> Client:
    # `no_key` lets a concurrent transaction insert rows that reference the client.
    clients = get_visible_clients(coordinator).select_for_update(no_key=True)
    return get_by_id(clients, client_id)


def get_visible_clients(coordinator: Profile) -> QuerySet[Client]:
    return Client.objects.filter(org_id=coordinator.org_id)
