from collections.abc import Iterable
from functools import cached_property
from typing import Any, TypeVar
from uuid import UUID

from django.db import connection
from django.db.models import Model, QuerySet
from django.db.models.expressions import RawSQL

IDS_PLACEHOLDER = object()

ModelType = TypeVar("ModelType", bound=Model)


class CompiledQuery:
    """A `values()` queryset, filtered by ids in `id_column`, that is compiled to SQL only once.

    The ORM takes longer to compile a short query than PostgreSQL takes to answer it. Values come
    straight from psycopg, so no column may need `from_db_value`, as a `JSONField` does.
    """

    def __init__(self, rows: QuerySet[Any, Any], id_column: str) -> None:
        ids = RawSQL("SELECT unnest(%s::uuid[])", [IDS_PLACEHOLDER])
        self._query = rows.filter(**{f"{id_column}__in": ids}).query

    @cached_property
    def _sql_with_params(self) -> tuple[str, tuple[Any, ...]]:
        return self._query.sql_with_params()

    def fetch_rows(self, ids: Iterable[UUID]) -> list[dict[str, Any]]:
        sql, params = self._sql_with_params
        bound_params = [list(ids) if param is IDS_PLACEHOLDER else param for param in params]
        with connection.cursor() as cursor:
            cursor.execute(sql, bound_params)
            columns = [column.name for column in cursor.description]
            return [dict(zip(columns, row, strict=True)) for row in cursor.fetchall()]


def list_columns(model: type[Model], prefix: str = "") -> list[str]:
    return [prefix + field.attname for field in model._meta.concrete_fields]


def build_instance(model: type[ModelType], row: dict[str, Any], prefix: str = "") -> ModelType:
    """Return a stored instance from a `row` that holds `list_columns(model, prefix)`."""
    values = [row[column] for column in list_columns(model, prefix)]
    return model.from_db(connection.alias, list_columns(model), values)
