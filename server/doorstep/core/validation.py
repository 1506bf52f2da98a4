from collections.abc import Mapping
from typing import Any

from rest_framework.request import Request
from rest_framework.serializers import Serializer, ValidationError


def parse_body(
    request: Request, serializer_class: type[Serializer[Any]], *, partial: bool = False
) -> dict[str, Any]:
    return _get_validated_data(serializer_class(data=request.data, partial=partial))


def parse_query(request: Request, serializer_class: type[Serializer[Any]]) -> dict[str, Any]:
    # DRF reads a QueryDict as an HTML form, in which an absent boolean means false.
    return _get_validated_data(serializer_class(data=request.query_params.dict()))


def require_fields(attrs: Mapping[str, Any], *field_names: str, message: str) -> None:
    missing_fields = [name for name in field_names if attrs.get(name) is None]
    if missing_fields:
        raise ValidationError(dict.fromkeys(missing_fields, message), code="required")


def require_both_or_neither(attrs: Mapping[str, Any], first_name: str, second_name: str) -> None:
    if attrs.get(first_name) is not None or attrs.get(second_name) is not None:
        message = f"`{first_name}` and `{second_name}` must be given together."
        require_fields(attrs, first_name, second_name, message=message)


def require_exactly_one(attrs: Mapping[str, Any], first_name: str, second_name: str) -> None:
    if (first_name in attrs) == (second_name in attrs):
        raise ValidationError({first_name: f"Give either `{first_name}` or `{second_name}`."})


def _get_validated_data(serializer: Serializer[Any]) -> dict[str, Any]:
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
