from datetime import timedelta
from typing import Any

from rest_framework import serializers

from doorstep.core.errors import ErrorCode
from doorstep.core.fields import CommaSeparatedIdsField, OffsetDateTimeField
from doorstep.core.validation import require_both_or_neither, require_exactly_one

MAX_RANGE_DAYS = 93
# A range of local days is an hour longer when daylight saving ends within it.
MAX_RANGE = timedelta(days=MAX_RANGE_DAYS, hours=1)
MAX_OFFSET = 10_000_000


class ApiErrorSerializer(serializers.Serializer[Any]):
    code = serializers.ChoiceField(ErrorCode.choices)
    message = serializers.CharField()
    details = serializers.DictField()


class PageQuerySerializer(serializers.Serializer[Any]):
    offset = serializers.IntegerField(min_value=0, max_value=MAX_OFFSET, default=0)


class RangeSerializer(serializers.Serializer[Any]):
    """The half-open interval from `from` to `to`."""

    is_range_required = True

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # `from` is a Python keyword, so it cannot be declared as a class attribute.
        return {
            "from": OffsetDateTimeField(required=self.is_range_required),
            "to": OffsetDateTimeField(required=self.is_range_required),
            **super().get_fields(),
        }

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        require_both_or_neither(attrs, "from", "to")
        if "from" not in attrs:
            return attrs
        if attrs["to"] <= attrs["from"]:
            message = "`to` must be after `from`."
            raise serializers.ValidationError({"to": message}, code="invalid_range")
        if attrs["to"] - attrs["from"] > MAX_RANGE:
            message = f"`to` must be at most {MAX_RANGE_DAYS} days after `from`."
            raise serializers.ValidationError({"to": message}, code="range_too_long")
        return attrs


class OptionalRangeSerializer(RangeSerializer):
    is_range_required = False


class RangeOrIdsSerializer(OptionalRangeSerializer):
    ids = CommaSeparatedIdsField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        attrs = super().validate(attrs)
        require_exactly_one(attrs, "from", "ids")
        return attrs
