from typing import Any

from rest_framework.request import Request
from rest_framework.serializers import Serializer


def parse_body(
    request: Request, serializer_class: type[Serializer[Any]], *, partial: bool = False
) -> dict[str, Any]:
    return _get_validated_data(serializer_class(data=request.data, partial=partial))


def parse_query(request: Request, serializer_class: type[Serializer[Any]]) -> dict[str, Any]:
    # DRF reads a QueryDict as an HTML form, in which an absent boolean means false.
    return _get_validated_data(serializer_class(data=request.query_params.dict()))


def _get_validated_data(serializer: Serializer[Any]) -> dict[str, Any]:
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
