from django.contrib.auth import authenticate
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from rest_framework_simplejwt.tokens import RefreshToken

from doorstep.accounts.errors import AccountDisabledError, InvalidCredentialsError
from doorstep.accounts.models import Profile, Session, SignInMethod
from doorstep.accounts.selectors import lock_profile
from doorstep.accounts.tokens import (
    REFRESH_VERSION_CLAIM,
    SESSION_ID_CLAIM,
    TokenPair,
    decode_token,
    get_valid_session,
    issue_token_pair,
)
from doorstep.core.errors import NotAuthenticatedError
from doorstep.live.publishing import publish_access_change, publish_change


def sign_in_with_password(*, email: str, password: str) -> TokenPair:
    authenticated_profile = authenticate(username=email, password=password)
    if authenticated_profile is None:
        raise InvalidCredentialsError

    with transaction.atomic():
        profile = lock_profile(authenticated_profile.id)
        # Hashing is slow and runs outside the lock, so the password may have changed meanwhile.
        if profile.password != authenticated_profile.password:
            raise InvalidCredentialsError
        if not profile.active:
            raise AccountDisabledError
        return start_session(profile, SignInMethod.PASSWORD)


def start_session(profile: Profile, sign_in_method: SignInMethod) -> TokenPair:
    """The caller holds the row lock of `profile` and has checked that it is active."""
    if profile.invitation_pending:
        publish_change(topic="worker", ids=[profile.id], org_id=profile.org_id)
    profile.last_login = timezone.now()
    profile.save(update_fields=["last_login"])
    return issue_token_pair(Session.objects.create(profile=profile, sign_in_method=sign_in_method))


def refresh_access_token(encoded_refresh_token: str) -> str:
    # The refresh token does not rotate: a lost reply would otherwise sign the user out.
    refresh_token = decode_token(RefreshToken, encoded_refresh_token)
    if get_valid_session(refresh_token).refresh_version != refresh_token[REFRESH_VERSION_CLAIM]:
        raise NotAuthenticatedError("The refresh token is revoked.")
    return str(refresh_token.access_token)


def sign_out(encoded_refresh_token: str) -> None:
    """Revoke the token's session. An invalid or expired token is already signed out."""
    try:
        refresh_token = decode_token(RefreshToken, encoded_refresh_token)
    except NotAuthenticatedError:
        return
    revoke_sessions(
        Session.objects.filter(
            id=refresh_token[SESSION_ID_CLAIM],
            refresh_version=refresh_token[REFRESH_VERSION_CLAIM],
        )
    )


def revoke_sessions(sessions: QuerySet[Session]) -> None:
    """Invalidate the tokens of `sessions` and close their sockets."""
    open_sessions = sessions.filter(revoked_at=None)
    profile_ids = set(open_sessions.values_list("profile_id", flat=True))
    open_sessions.update(revoked_at=timezone.now())
    for profile_id in profile_ids:
        publish_access_change(profile_id)
