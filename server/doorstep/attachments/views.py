from uuid import UUID

from django.conf import settings
from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from doorstep.attachments.selectors import get_attachment
from doorstep.attachments.serializers import PhotoWriteSerializer, SignatureWriteSerializer
from doorstep.attachments.services import IMAGE_FORMATS, record_photo, record_signature
from doorstep.core.validation import parse_body
from doorstep.core.views import ApiView
from doorstep.visits.views.writes import WRITE_RESPONSES, build_write_response


class PhotoListView(ApiView):
    max_body_bytes = settings.DATA_UPLOAD_MAX_MEMORY_SIZE

    @extend_schema(
        operation_id="createPhoto", request=PhotoWriteSerializer, responses=WRITE_RESPONSES
    )
    def post(self, request: Request) -> Response:
        """Stores a photo. Each worker who is, or was, assigned to the job can add four."""
        data = parse_body(request, PhotoWriteSerializer)
        return build_write_response(self.profile, record_photo(sender=self.profile, **data))


class SignatureListView(ApiView):
    # About 20,000 points at full floating-point precision.
    max_body_bytes = 1024 * 1024

    @extend_schema(
        operation_id="createSignature", request=SignatureWriteSerializer, responses=WRITE_RESPONSES
    )
    def post(self, request: Request) -> Response:
        """Draws the strokes and stores them as a PNG."""
        data = parse_body(request, SignatureWriteSerializer)
        return build_write_response(self.profile, record_signature(sender=self.profile, **data))


class AttachmentDetailView(ApiView):
    @extend_schema(
        operation_id="getAttachment",
        responses={
            (200, f"image/{image_format}"): OpenApiTypes.BINARY
            for image_format in IMAGE_FORMATS.values()
        },
    )
    def get(self, request: Request, id: UUID) -> HttpResponse:
        """Returns the image to a caller who may see its job."""
        attachment = get_attachment(profile=self.profile, attachment_id=id)
        with attachment.file.open() as file:
            return HttpResponse(file.read(), content_type=f"image/{IMAGE_FORMATS[attachment.kind]}")
