from datetime import UTC, datetime, timedelta
from http import HTTPStatus

from django.http import HttpResponse, HttpResponseBase, StreamingHttpResponse
from django.urls import reverse
from django.utils.text import compress_sequence
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from doorstep.core.errors import NotAuthenticatedError, PermissionDeniedError
from doorstep.core.permissions import IsCoordinator
from doorstep.core.validation import parse_body, parse_query
from doorstep.core.views import ApiView, PublicApiView
from doorstep.reports.export_stream import generate_csv_chunks, iterate_in_thread
from doorstep.reports.export_tokens import ExportScope, issue_export_token, verify_export_token
from doorstep.reports.selectors import find_visits
from doorstep.reports.serializers import (
    ExportFileQuerySerializer,
    ExportSerializer,
    ExportWriteSerializer,
)

# A person reads this in a browser, so it is not an `ApiError`.
EXPIRED_LINK_TEXT = "This download link no longer works. Open Doorstep and export again."


class ExportListView(ApiView):
    permission_classes = [IsCoordinator]

    @extend_schema(
        operation_id="createExport",
        request=ExportWriteSerializer,
        responses={201: ExportSerializer},
    )
    def post(self, request: Request) -> Response:
        """Returns a short-lived URL of a CSV file with one row for each visit in the range."""
        data = parse_body(request, ExportWriteSerializer)
        token = issue_export_token(
            access_token=self.access_token,
            start=data["from"],
            end=data["to"],
            time_zone=data["time_zone"],
        )
        export = {
            "url": request.build_absolute_uri(reverse("export-file", query={"token": str(token)})),
            "expires_at": datetime.fromtimestamp(token["exp"], UTC),
        }
        return Response(export, status=HTTPStatus.CREATED)


class ExportFileView(PublicApiView):
    @extend_schema(
        operation_id="downloadExport",
        parameters=[ExportFileQuerySerializer],
        responses={(200, "text/csv"): OpenApiTypes.STR, (410, "text/plain"): OpenApiTypes.STR},
    )
    def get(self, request: Request) -> HttpResponseBase:
        """Streams the CSV file. The token in the URL takes the place of a bearer token."""
        try:
            scope = verify_export_token(parse_query(request, ExportFileQuerySerializer)["token"])
        except (NotAuthenticatedError, PermissionDeniedError):
            return HttpResponse(
                EXPIRED_LINK_TEXT, content_type="text/plain", status=HTTPStatus.GONE
            )

        visits = find_visits(scope.coordinator, scope.start, scope.end)
        chunks = generate_csv_chunks(visits, scope.time_zone)
        headers = {
            "Content-Type": "text/csv; charset=utf-8",
            "Content-Disposition": f'attachment; filename="{_build_file_name(scope)}"',
        }
        # Daphne applies no backpressure: it buffers whatever a slow client has not read yet.
        if "gzip" in request.headers.get("Accept-Encoding", ""):
            chunks = compress_sequence(chunks)
            headers["Content-Encoding"] = "gzip"
        return StreamingHttpResponse(iterate_in_thread(chunks), headers=headers)


def _build_file_name(scope: ExportScope) -> str:
    first_date = scope.start.astimezone(scope.time_zone).date()
    last_date = (scope.end - timedelta.resolution).astimezone(scope.time_zone).date()
    return f"doorstep-visits-{first_date}-to-{last_date}.csv"
