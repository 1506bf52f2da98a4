from uuid import UUID

from django.db.models import Q, QuerySet
from django.db.models.functions import Lower

from doorstep.accounts.models import Organisation, Profile
from doorstep.core.lookups import get_by_id


def get_visible_profiles(profile: Profile) -> QuerySet[Profile]:
    """A coordinator sees every profile of the organisation. A worker sees only their own."""
    profiles = Profile.objects.filter(org_id=profile.org_id)
    return profiles if profile.is_coordinator else profiles.filter(id=profile.id)


def list_workers(
    *, coordinator: Profile, search: str = "", active: bool | None = None, role: str | None = None
) -> QuerySet[Profile]:
    workers = get_visible_profiles(coordinator)
    for term in search.split():
        workers = workers.filter(
            Q(display_name__unaccent__icontains=term) | Q(email__icontains=term)
        )
    if active is not None:
        workers = workers.filter(active=active)
    if role is not None:
        workers = workers.filter(role=role)
    return workers.order_by(Lower("display_name"), "id")


def get_worker(*, coordinator: Profile, worker_id: UUID) -> Profile:
    return get_by_id(get_visible_profiles(coordinator), worker_id)


def lock_worker(*, coordinator: Profile, worker_id: UUID) -> Profile:
    workers = get_visible_profiles(coordinator)
    return get_by_id(workers.select_for_update(no_key=True), worker_id)


def lock_profile(profile_id: UUID) -> Profile:
    """Take the row lock that serializes a profile's sign-ins with revocation of its access."""
    return Profile.objects.select_for_update(no_key=True).get(id=profile_id)


def lock_organisation(org_id: UUID) -> None:
    """Take the lock that precedes all others. `no_key` still lets other writers insert rows."""
    Organisation.objects.select_for_update(no_key=True).get(id=org_id)
