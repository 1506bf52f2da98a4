from datetime import timedelta

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.db import transaction
from django.utils import timezone
from rest_framework_simplejwt.tokens import Token

from doorstep.accounts.models import Profile, Session, SignInMethod
from doorstep.accounts.selectors import lock_profile
from doorstep.accounts.services.magic_links import expire_magic_links
from doorstep.accounts.services.sessions import revoke_sessions
from doorstep.accounts.tokens import TokenPair, get_valid_session, issue_token_pair
from doorstep.core.errors import FieldValidationError

PASSWORD_RESET_WINDOW = timedelta(minutes=15)


@transaction.atomic
def change_password(
    *, profile: Profile, access_token: Token, new_password: str, current_password: str = ""
) -> TokenPair:
    """Set the password and revoke every earlier refresh token, the caller's included."""
    profile = lock_profile(profile.id)
    session = get_valid_session(access_token)
    if profile.has_usable_password() and not _is_recent_magic_link_session(session):
        _verify_current_password(profile, current_password)
    _validate_new_password(profile, new_password)

    profile.set_password(new_password)
    profile.save(update_fields=["password"])
    expire_magic_links(profile)
    # The caller's session stays open: closing its socket before this reply arrives would make the
    # app refresh with the old token and sign out.
    revoke_sessions(profile.sessions.exclude(id=session.id))
    session.refresh_version += 1
    session.save(update_fields=["refresh_version"])
    return issue_token_pair(session)


def _is_recent_magic_link_session(session: Session) -> bool:
    return (
        session.sign_in_method == SignInMethod.MAGIC_LINK
        and timezone.now() - session.created_at <= PASSWORD_RESET_WINDOW
    )


def _verify_current_password(profile: Profile, current_password: str) -> None:
    if not current_password:
        raise FieldValidationError("current_password", "This field is required.", "required")
    if not profile.check_password(current_password):
        raise FieldValidationError("current_password", "The password is incorrect.", "incorrect")


def _validate_new_password(profile: Profile, new_password: str) -> None:
    try:
        validate_password(new_password, profile)
    except ValidationError as error:
        code = str(error.error_list[0].code)
        raise FieldValidationError("new_password", error.messages[0], code) from error
