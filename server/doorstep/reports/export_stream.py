from collections.abc import AsyncIterator, Iterator
from zoneinfo import ZoneInfo

from channels.db import database_sync_to_async
from django.db.models import QuerySet

from doorstep.reports.csv_format import BYTE_ORDER_MARK, format_rows
from doorstep.reports.export_columns import COLUMN_NAMES, build_export_row
from doorstep.reports.export_records import iterate_record_batches
from doorstep.visits.models import Visit


def generate_csv_chunks(visits: QuerySet[Visit], time_zone: ZoneInfo) -> Iterator[bytes]:
    yield (BYTE_ORDER_MARK + format_rows([COLUMN_NAMES])).encode()
    for records in iterate_record_batches(visits):
        yield format_rows(build_export_row(record, time_zone) for record in records).encode()


async def iterate_in_thread(chunks: Iterator[bytes]) -> AsyncIterator[bytes]:
    """Adapt `chunks` for ASGI, under which Django would first read a sync iterator into a list.

    The database connection returns to the pool after each chunk.
    """

    @database_sync_to_async
    def read_chunk() -> bytes | None:
        return next(chunks, None)

    while (chunk := await read_chunk()) is not None:
        yield chunk
