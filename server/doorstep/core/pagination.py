"""The `{results, next}` envelope of every list."""

from collections.abc import Iterable
from typing import Any, TypeVar

from django.db.models import QuerySet
from rest_framework.pagination import BasePagination
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.utils.urls import replace_query_param

from doorstep.core.serializers import PageQuerySerializer
from doorstep.core.validation import parse_query

DEFAULT_PAGE_SIZE = 100

Item = TypeVar("Item")


def paginate_queryset(
    request: Request, queryset: QuerySet[Any, Item], page_size: int = DEFAULT_PAGE_SIZE
) -> tuple[list[Item], str | None]:
    """Return the rows at `?offset` and the next page's URL. `queryset` needs a total order."""
    offset = parse_query(request, PageQuerySerializer)["offset"]
    next_offset = offset + page_size
    rows = list(queryset[offset : next_offset + 1])
    if len(rows) <= page_size:
        return rows, None
    next_url = replace_query_param(request.build_absolute_uri(), "offset", next_offset)
    return rows[:page_size], next_url


def build_list_response(results: Iterable[Any], next_url: str | None = None) -> Response:
    return Response({"results": list(results), "next": next_url})


class ListEnvelope(BasePagination):
    """Makes drf-spectacular describe each `many=True` response with the envelope."""

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "next"],
            "properties": {"results": schema, "next": {"type": "string", "nullable": True}},
        }
