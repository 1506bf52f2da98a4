from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction

from doorstep.accounts.errors import LastCoordinatorError
from doorstep.accounts.models import Organisation, Profile, Role
from doorstep.accounts.selectors import lock_organisation, lock_profile, lock_worker
from doorstep.accounts.services.magic_links import expire_magic_links, send_invitation
from doorstep.accounts.services.sessions import revoke_sessions
from doorstep.accounts.signals import profile_disabled
from doorstep.audit.models import AuditAction
from doorstep.audit.services import apply_changes, build_audit_entry
from doorstep.core.errors import FieldValidationError, InvalidTransitionError
from doorstep.live.publishing import publish_access_change, publish_change


@transaction.atomic
def create_organisation(*, name: str, email: str, display_name: str) -> Organisation:
    """Create an organisation and invite its first coordinator."""
    organisation = Organisation.objects.create(name=name)
    values = {"email": email, "display_name": display_name, "role": Role.COORDINATOR}
    invite_worker(org_id=organisation.id, author=None, values=values)
    return organisation


@transaction.atomic
def invite_worker(*, org_id: UUID, author: Profile | None, values: Mapping[str, Any]) -> Profile:
    new_values = {"role": Role.WORKER, **values}
    worker = Profile(org_id=org_id, **new_values)
    worker.set_unusable_password()
    _save_profile(worker, author, AuditAction.CREATED, {}, new_values)
    if worker.active:
        send_invitation(worker)
    return worker


def resend_invitation(worker: Profile) -> None:
    if not worker.active:
        raise InvalidTransitionError(f"Cannot invite worker {worker.id}: the account is disabled.")
    send_invitation(worker)


@transaction.atomic
def update_worker(*, coordinator: Profile, worker_id: UUID, values: Mapping[str, Any]) -> Profile:
    # Without the organisation's lock, two coordinators could disable each other.
    lock_organisation(coordinator.org_id)
    worker = lock_worker(coordinator=coordinator, worker_id=worker_id)
    old_values, new_values = apply_changes(worker, values)
    if not new_values:
        return worker

    # Whoever controls the address can sign in, and could then record visits as this worker.
    if "email" in new_values and not worker.invitation_pending:
        message = "`email` cannot change after the invitation is accepted."
        raise FieldValidationError("email", message, "read_only")
    _save_profile(worker, coordinator, AuditAction.UPDATED, old_values, new_values)
    _verify_active_coordinator_exists(worker.org_id)

    if "email" in new_values:
        expire_magic_links(worker)
    if "role" in new_values:
        publish_access_change(worker.id)
    if new_values.get("active") is False:
        revoke_sessions(worker.sessions.all())
        expire_magic_links(worker)
        profile_disabled.send(Profile, profile=worker, coordinator=coordinator)
    if worker.active and worker.invitation_pending and new_values.keys() & {"email", "active"}:
        send_invitation(worker)
    return worker


@transaction.atomic
def update_own_profile(*, profile: Profile, values: Mapping[str, Any]) -> Profile:
    profile = lock_profile(profile.id)
    old_values, new_values = apply_changes(profile, values)
    if new_values:
        _save_profile(profile, profile, AuditAction.UPDATED, old_values, new_values)
    return profile


def _save_profile(
    profile: Profile,
    author: Profile | None,
    action: AuditAction,
    old_values: Mapping[str, Any],
    new_values: Mapping[str, Any],
) -> None:
    try:
        profile.save()
    except IntegrityError as error:
        raise FieldValidationError("email", "`email` already has an account.", "unique") from error
    audit_entry = build_audit_entry(profile, action, old_values, new_values, author=author)
    audit_entry.save()
    publish_change(topic="worker", ids=[profile.id], org_id=profile.org_id, worker_ids=[profile.id])


def _verify_active_coordinator_exists(org_id: UUID) -> None:
    if not Profile.objects.filter(org_id=org_id, role=Role.COORDINATOR, active=True).exists():
        raise LastCoordinatorError(f"Organisation {org_id} must keep one active coordinator.")
