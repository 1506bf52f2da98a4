from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from doorstep.accounts.codes import hash_code
from doorstep.accounts.errors import (
    AccountDisabledError,
    MagicLinkExpiredError,
    MagicLinkInvalidError,
    MagicLinkUsedError,
)
from doorstep.accounts.models import MagicLink, Profile, SignInMethod
from doorstep.accounts.selectors import lock_profile
from doorstep.accounts.services.sessions import start_session
from doorstep.accounts.tasks import send_due_magic_links
from doorstep.accounts.tokens import TokenPair
from doorstep.core.tasks import enqueue_on_commit

SIGN_IN_LINK_LIFETIME = timedelta(minutes=15)
INVITATION_LIFETIME = timedelta(days=7)


def request_sign_in_link(email: str) -> None:
    if profile := Profile.objects.filter(email=email, active=True).first():
        expires_at = timezone.now() + SIGN_IN_LINK_LIFETIME
        profile.magic_links.create(is_invitation=False, expires_at=expires_at)
    # Enqueued for an unknown `email` too, so that a slow broker does not reveal which ones exist.
    enqueue_on_commit(send_due_magic_links)


def send_invitation(profile: Profile) -> None:
    profile.magic_links.create(is_invitation=True, expires_at=timezone.now() + INVITATION_LIFETIME)
    enqueue_on_commit(send_due_magic_links)


@transaction.atomic
def sign_in_with_magic_link(code: str) -> TokenPair:
    link = MagicLink.objects.filter(code_hash=hash_code(code)).first()
    if link is None:
        raise MagicLinkInvalidError("`code` does not match a magic link.")
    profile = lock_profile(link.profile_id)
    # A concurrent request may have used the link while this one waited for the lock.
    link.refresh_from_db()

    now = timezone.now()
    if link.used_at is not None:
        raise MagicLinkUsedError("The magic link has already been used.")
    if not profile.active:
        raise AccountDisabledError
    if link.expires_at <= now:
        raise MagicLinkExpiredError("The magic link has expired.")

    link.used_at = now
    link.save(update_fields=["used_at"])
    expire_magic_links(profile)
    return start_session(profile, SignInMethod.MAGIC_LINK)


def expire_magic_links(profile: Profile) -> None:
    now = timezone.now()
    profile.magic_links.filter(expires_at__gt=now).update(expires_at=now)
