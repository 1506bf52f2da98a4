from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from doorstep.accounts.serializers import (
    AccessTokenSerializer,
    LoginSerializer,
    MagicLinkCodeSerializer,
    MagicLinkSerializer,
    RefreshTokenSerializer,
    TokenPairSerializer,
)
from doorstep.accounts.services.magic_links import request_sign_in_link, sign_in_with_magic_link
from doorstep.accounts.services.sessions import (
    refresh_access_token,
    sign_in_with_password,
    sign_out,
)
from doorstep.accounts.throttling import throttle_magic_link_request, throttle_password_attempt
from doorstep.core.serializers import ApiErrorSerializer
from doorstep.core.validation import parse_body
from doorstep.core.views import PublicApiView


class LoginView(PublicApiView):
    @extend_schema(
        operation_id="login",
        request=LoginSerializer,
        responses={
            200: TokenPairSerializer,
            401: ApiErrorSerializer,
            403: ApiErrorSerializer,
            429: ApiErrorSerializer,
        },
    )
    def post(self, request: Request) -> Response:
        credentials = parse_body(request, LoginSerializer)
        with throttle_password_attempt(request, credentials["email"]):
            return Response(sign_in_with_password(**credentials))


class RefreshView(PublicApiView):
    @extend_schema(
        operation_id="refreshAccessToken",
        request=RefreshTokenSerializer,
        responses={200: AccessTokenSerializer, 401: ApiErrorSerializer, 403: ApiErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        refresh_token = parse_body(request, RefreshTokenSerializer)["refresh"]
        return Response({"access": refresh_access_token(refresh_token)})


class LogoutView(PublicApiView):
    @extend_schema(operation_id="logout", request=RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        sign_out(parse_body(request, RefreshTokenSerializer)["refresh"])
        return Response(status=HTTPStatus.NO_CONTENT)


class MagicLinkView(PublicApiView):
    @extend_schema(
        operation_id="requestMagicLink",
        request=MagicLinkSerializer,
        responses={202: None, 429: ApiErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """The reply is the same whether or not `email` has an account."""
        email = parse_body(request, MagicLinkSerializer)["email"]
        throttle_magic_link_request(request, email)
        request_sign_in_link(email)
        return Response(status=HTTPStatus.ACCEPTED)


class MagicLinkVerifyView(PublicApiView):
    @extend_schema(
        operation_id="verifyMagicLink",
        request=MagicLinkCodeSerializer,
        responses={200: TokenPairSerializer, 403: ApiErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        code = parse_body(request, MagicLinkCodeSerializer)["code"]
        return Response(sign_in_with_magic_link(code))
