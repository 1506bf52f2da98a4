from uuid import UUID

from doorstep.accounts.models import Profile


def get_profile_group(profile_id: UUID) -> str:
    return f"profile.{profile_id}"


def get_coordinators_group(org_id: UUID) -> str:
    return f"coordinators.{org_id}"


def get_subscribed_groups(profile: Profile) -> list[str]:
    groups = [get_profile_group(profile.id)]
    if profile.is_coordinator:
        groups.append(get_coordinators_group(profile.org_id))
    return groups
