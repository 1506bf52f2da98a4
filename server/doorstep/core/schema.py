from http import HTTPStatus
from typing import Any

from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import Direction

from doorstep.core.serializers import ApiErrorSerializer


class ApiSchema(AutoSchema):
    """Marks every response field as required and documents the errors that all routes share."""

    def get_paginated_name(self, serializer_name: str) -> str:
        return f"{serializer_name}List"

    def _map_basic_serializer(self, serializer: Any, direction: Direction) -> dict[str, Any]:
        schema: dict[str, Any] = super()._map_basic_serializer(serializer, direction)
        if direction == "response":
            schema["required"] = sorted(schema["properties"])
        return schema

    def _get_response_bodies(self, direction: Direction = "response") -> dict[str, Any]:
        responses = {
            str(status.value): self._get_response_for_code(ApiErrorSerializer, str(status.value))
            for status in self._get_common_error_statuses()
        }
        return dict(sorted((responses | super()._get_response_bodies(direction)).items()))

    def _get_common_error_statuses(self) -> list[HTTPStatus]:
        statuses = [HTTPStatus.BAD_REQUEST, HTTPStatus.SERVICE_UNAVAILABLE]
        if self.view.authentication_classes:
            statuses += [HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN]
        if "{" in self.path:
            statuses.append(HTTPStatus.NOT_FOUND)
        if self.method in ("POST", "PATCH"):
            statuses.append(HTTPStatus.REQUEST_ENTITY_TOO_LARGE)
        return statuses
