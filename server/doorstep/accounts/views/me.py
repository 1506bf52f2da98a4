from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from doorstep.accounts.serializers import (
    PasswordChangeSerializer,
    ProfileSerializer,
    TokenPairSerializer,
)
from doorstep.accounts.services.passwords import change_password
from doorstep.accounts.services.profiles import update_own_profile
from doorstep.accounts.throttling import throttle_password_attempt
from doorstep.core.serializers import ApiErrorSerializer
from doorstep.core.validation import parse_body
from doorstep.core.views import ApiView


class MeView(ApiView):
    @extend_schema(operation_id="getProfile", responses={200: ProfileSerializer})
    def get(self, request: Request) -> Response:
        return Response(ProfileSerializer(self.profile).data)

    @extend_schema(
        operation_id="updateProfile", request=ProfileSerializer, responses={200: ProfileSerializer}
    )
    def patch(self, request: Request) -> Response:
        values = parse_body(request, ProfileSerializer, partial=True)
        profile = update_own_profile(profile=self.profile, values=values)
        return Response(ProfileSerializer(profile).data)


class PasswordView(ApiView):
    @extend_schema(
        operation_id="changePassword",
        request=PasswordChangeSerializer,
        responses={200: TokenPairSerializer, 429: ApiErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """
        `current_password` is not needed for a first password, or within 15 minutes of a sign-in by
        magic link. Every earlier refresh token is revoked.
        """
        passwords = parse_body(request, PasswordChangeSerializer)
        # Keyed by id, so that failed sign-ins do not block the reset of a forgotten password.
        with throttle_password_attempt(request, str(self.profile.id)):
            return Response(
                change_password(profile=self.profile, access_token=self.access_token, **passwords)
            )
