from typing import TypedDict, TypeVar

from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken, Token

from doorstep.accounts.errors import AccountDisabledError
from doorstep.accounts.models import Profile, Session
from doorstep.core.compiled_query import CompiledQuery, build_instance, list_columns
from doorstep.core.errors import NotAuthenticatedError

SESSION_ID_CLAIM = "sid"
REFRESH_VERSION_CLAIM = "ver"
SESSIONS_BY_ID = CompiledQuery(
    Session.objects.values(*list_columns(Session), *list_columns(Profile, "profile__")), "id"
)

TokenType = TypeVar("TokenType", bound=Token)


class TokenPair(TypedDict):
    access: str
    refresh: str


def issue_token_pair(session: Session) -> TokenPair:
    refresh_token = RefreshToken.for_user(session.profile)
    refresh_token[SESSION_ID_CLAIM] = str(session.id)
    refresh_token[REFRESH_VERSION_CLAIM] = session.refresh_version
    return {"access": str(refresh_token.access_token), "refresh": str(refresh_token)}


def decode_token(token_class: type[TokenType], encoded_token: str) -> TokenType:
    try:
        # simplejwt annotates the encoded string as a `Token`.
        return token_class(encoded_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise NotAuthenticatedError("The token is invalid or expired.") from error


def get_valid_session(token: Token) -> Session:
    """Return the session of a decoded `token`, with its profile loaded."""
    rows = SESSIONS_BY_ID.fetch_rows([token.get(SESSION_ID_CLAIM)])
    if not rows:
        raise NotAuthenticatedError("The token's session does not exist.")
    session = build_instance(Session, rows[0])
    session.profile = build_instance(Profile, rows[0], "profile__")
    if not session.profile.active:
        raise AccountDisabledError
    if session.revoked_at is not None:
        raise NotAuthenticatedError("The token's session is revoked.")
    return session
