"""Request fields. DRF's CharField rejects NUL and lone surrogates, and its FloatField NaN."""

from datetime import date, datetime
from functools import cache
from typing import Any
from uuid import UUID
from zoneinfo import available_timezones

from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

# A phone with a reset clock reports 1970 in its own time zone, and its events must be accepted.
MIN_YEAR = 1969
MAX_YEAR = 2199
MAX_ID_COUNT = 200

# `available_timezones` reads the file system on every call.
get_time_zone_names = cache(available_timezones)


def validate_year(value: date) -> None:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise serializers.ValidationError(
            f"The year must be between {MIN_YEAR} and {MAX_YEAR}.", code="out_of_range"
        )


class OffsetDateTimeField(serializers.DateTimeField):
    """An ISO 8601 datetime with a UTC offset."""

    default_error_messages = {"offset_required": "The datetime must include a UTC offset."}
    default_validators = [validate_year]

    def enforce_timezone(self, value: datetime) -> datetime:
        if timezone.is_naive(value):
            self.fail("offset_required")
        return super().enforce_timezone(value)


class BoundedDateField(serializers.DateField):
    default_validators = [validate_year]


class TimeZoneField(serializers.CharField):
    default_error_messages = {"unknown_time_zone": "Expected an IANA time zone name."}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(help_text="An IANA name, such as Australia/Sydney.", **kwargs)

    def to_internal_value(self, data: Any) -> str:
        name = super().to_internal_value(data)
        if name not in get_time_zone_names():
            self.fail("unknown_time_zone")
        return name


class OptionalTextField(serializers.CharField):
    """Text that is null when it is blank."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(allow_blank=True, allow_null=True, required=False, **kwargs)

    def run_validation(self, *args: Any, **kwargs: Any) -> Any:
        return super().run_validation(*args, **kwargs) or None


class LatitudeField(serializers.FloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-90, max_value=90, **kwargs)


class LongitudeField(serializers.FloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-180, max_value=180, **kwargs)


class IdListField(serializers.ListField):
    child = serializers.UUIDField()

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_length=1, max_length=MAX_ID_COUNT, **kwargs)


@extend_schema_field(
    {"type": "string", "description": f"At most {MAX_ID_COUNT} comma-separated UUIDs."}
)
class CommaSeparatedIdsField(serializers.Field[list[UUID], str, str, Any]):
    default_error_messages = {
        "invalid": "Expected comma-separated UUIDs.",
        "max_length": f"Expected at most {MAX_ID_COUNT} ids.",
    }

    def to_internal_value(self, data: str) -> list[UUID]:
        values = data.split(",")
        if len(values) > MAX_ID_COUNT:
            self.fail("max_length")
        try:
            return [UUID(value) for value in values]
        except ValueError:
            self.fail("invalid")
