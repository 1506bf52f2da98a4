from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import Token

from doorstep.accounts.models import Profile
from doorstep.accounts.tokens import get_valid_session


class BearerAuthentication(JWTAuthentication):
    """Also answers 401 for a revoked session and 403 for a disabled account."""

    def get_user(self, validated_token: Token) -> Profile:  # type: ignore[override]
        return get_valid_session(validated_token).profile


class BearerAuthenticationScheme(SimpleJWTScheme):
    target_class = "doorstep.accounts.authentication.BearerAuthentication"
