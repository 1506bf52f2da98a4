from http import HTTPStatus
from typing import TYPE_CHECKING, Any, cast

from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView
from rest_framework_simplejwt.tokens import Token

from doorstep.core.errors import PayloadTooLargeError
from doorstep.core.pagination import ListEnvelope

if TYPE_CHECKING:
    from doorstep.accounts.models import Profile


class ApiView(APIView):
    pagination_class = ListEnvelope
    max_body_bytes = 256 * 1024

    @property
    def profile(self) -> "Profile":
        """The authenticated caller."""
        return cast("Profile", self.request.user)

    @property
    def access_token(self) -> Token:
        return cast(Token, self.request.auth)

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        if int(request.META.get("CONTENT_LENGTH") or 0) > self.max_body_bytes:
            raise PayloadTooLargeError(f"The request body exceeds {self.max_body_bytes} bytes.")
        super().initial(request, *args, **kwargs)


class PublicApiView(ApiView):
    authentication_classes = ()
    permission_classes = ()


class HealthView(PublicApiView):
    @extend_schema(operation_id="getHealth", responses={204: None})
    def get(self, request: Request) -> Response:
        """Succeeds while the server can query its database."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response(status=HTTPStatus.NO_CONTENT)
