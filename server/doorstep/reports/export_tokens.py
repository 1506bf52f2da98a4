"""A browser or share target sends no bearer token, so the export's URL carries its authority."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from rest_framework_simplejwt.tokens import Token

from doorstep.accounts.models import Profile
from doorstep.accounts.tokens import SESSION_ID_CLAIM, decode_token, get_valid_session
from doorstep.core.errors import PermissionDeniedError


class ExportToken(Token):
    token_type = "export"
    lifetime = timedelta(minutes=10)


@dataclass(frozen=True)
class ExportScope:
    coordinator: Profile
    start: datetime
    end: datetime
    time_zone: ZoneInfo


def issue_export_token(
    *, access_token: Token, start: datetime, end: datetime, time_zone: str
) -> ExportToken:
    token = ExportToken()
    token[SESSION_ID_CLAIM] = access_token[SESSION_ID_CLAIM]
    token["from"] = start.isoformat()
    token["to"] = end.isoformat()
    token["time_zone"] = time_zone
    return token


def verify_export_token(encoded_token: str) -> ExportScope:
    """Raise unless the token is unexpired and its issuer is still a signed-in coordinator."""
    token = decode_token(ExportToken, encoded_token)
    profile = get_valid_session(token).profile
    if not profile.is_coordinator:
        raise PermissionDeniedError(f"Profile {profile.id} is no longer a coordinator.")
    return ExportScope(
        coordinator=profile,
        start=datetime.fromisoformat(token["from"]),
        end=datetime.fromisoformat(token["to"]),
        time_zone=ZoneInfo(token["time_zone"]),
    )
