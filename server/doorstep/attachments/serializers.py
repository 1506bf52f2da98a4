from base64 import b64decode
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from doorstep.core.fields import OffsetDateTimeField
from doorstep.visits.models import MAX_SIGNER_NAME_LENGTH

MAX_STROKE_COUNT = 500
MAX_POINTS_PER_STROKE = 10_000


@extend_schema_field(str)
class Base64Field(serializers.Field[bytes, str, str, Any]):
    default_error_messages = {"invalid": "Expected a base64 string."}

    def to_internal_value(self, data: str) -> bytes:
        try:
            return b64decode(data)
        except (TypeError, ValueError):
            self.fail("invalid")


class AttachmentWriteSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    job_id = serializers.UUIDField()
    occurred_at = OffsetDateTimeField()


class PhotoWriteSerializer(AttachmentWriteSerializer):
    content_base64 = Base64Field(
        source="content", help_text="JPEG, PNG or WebP; at most 10 MiB and 50 megapixels."
    )


class SignaturePointSerializer(serializers.Serializer[Any]):
    """A position on a 2:1 pad, as fractions of its width and height from the top left."""

    x = serializers.FloatField(min_value=0, max_value=1)
    y = serializers.FloatField(min_value=0, max_value=1)


class SignatureWriteSerializer(AttachmentWriteSerializer):
    signer_name = serializers.CharField(max_length=MAX_SIGNER_NAME_LENGTH)
    strokes = serializers.ListField(
        child=serializers.ListField(
            child=SignaturePointSerializer(), min_length=1, max_length=MAX_POINTS_PER_STROKE
        ),
        min_length=1,
        max_length=MAX_STROKE_COUNT,
    )
