"""Lookups by id. The caller limits `rows` to those that the request may see."""

from typing import TypeVar
from uuid import UUID

from django.core.exceptions import ObjectDoesNotExist
from django.db.models import Model, QuerySet

from doorstep.core.errors import FieldValidationError, NotFoundError

Instance = TypeVar("Instance", bound=Model)


def get_by_id(rows: QuerySet[Instance], row_id: UUID) -> Instance:
    """Return the row that a URL names, or raise a 404."""
    try:
        return rows.get(id=row_id)
    except ObjectDoesNotExist as error:
        raise NotFoundError(f"{rows.model.__name__} {row_id} does not exist.") from error


def get_by_field_id(rows: QuerySet[Instance], row_id: UUID, *, field_name: str) -> Instance:
    """Return the row that the request field `field_name` names, or raise a 400 on that field."""
    try:
        return get_by_id(rows, row_id)
    except NotFoundError as error:
        raise FieldValidationError(field_name, error.message, "does_not_exist") from error
