from uuid import UUID

from django.db.models import Q, QuerySet
from django.db.models.functions import Lower

from doorstep.accounts.models import Profile
from doorstep.core.errors import NotFoundError


def list_workers(
    *, coordinator: Profile, search: str = "", active: bool | None = None, role: str | None = None
) -> QuerySet[Profile]:
    workers = Profile.objects.filter(org_id=coordinator.org_id)
    for term in search.split():
        workers = workers.filter(
            Q(display_name__unaccent__icontains=term) | Q(email__icontains=term)
        )
    if active is not None:
        workers = workers.filter(active=active)
    if role is not None:
        workers = workers.filter(role=role)
    return workers.order_by(Lower("display_name"), "id")


def get_worker(*, coordinator: Profile, worker_id: UUID, for_update: bool = False) -> Profile:
    workers = Profile.objects.filter(org_id=coordinator.org_id)
    if for_update:
        workers = workers.select_for_update(no_key=True)
    try:
        return workers.get(id=worker_id)
    except Profile.DoesNotExist as error:
        raise NotFoundError(f"Worker {worker_id} does not exist.") from error


def get_profile_for_update(profile_id: UUID) -> Profile:
    """Take the row lock that serializes a profile's sign-ins with revocation of its access."""
    return Profile.objects.select_for_update(no_key=True).get(id=profile_id)
