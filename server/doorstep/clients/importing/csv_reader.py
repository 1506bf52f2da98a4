"""Finds the client table in CSV text as a spreadsheet saves it."""

import csv
import io
import re
from collections.abc import Iterable, Iterator
from contextlib import suppress

from doorstep.clients.importing.errors import InvalidFileError
from doorstep.clients.serializers import WRITABLE_FIELDS

DELIMITERS = ",;\t|"
REQUIRED_COLUMNS = {"name", "address"}
COLUMN_ALIASES = {"latitude": "lat", "longitude": "lng", "lon": "lng"}
MAX_HEADER_LINE_NUMBER = 50


def read_rows(text: str, ignored_headers: Iterable[str] = ()) -> dict[int, dict[str, str]]:
    """Map the spreadsheet row number of each data row to its non-empty cells by column."""
    records = _parse_records(text, _find_delimiter(text))
    header_number, header = next((record for record in records if _is_header(record[1])), (1, []))
    ignored_columns = set(map(_normalize_column, ignored_headers))
    columns = _parse_columns(header, header_number, ignored_columns)

    rows = {}
    messages = []
    for row_number, cells in records:
        if not any(cells):
            continue
        if _is_header(cells):
            if _index_columns(cells) != _index_columns(header):
                messages.append(
                    f"Row {row_number} is a header that differs from row {header_number}. "
                    "Save each table as its own file."
                )
            continue
        row = {
            column: cell
            for column, cell in zip(columns, cells, strict=False)
            if cell and column not in ignored_columns
        }
        if len(cells) > len(columns):
            messages.append(
                f"Row {row_number} has {len(cells)} cells, but the header has {len(columns)}. "
                "Put double quotes around a value that contains the delimiter."
            )
        elif "" in row:
            messages.append(f"Row {row_number} has a value in a column that has no header.")
        rows[row_number] = row
    if messages:
        raise InvalidFileError(*messages)
    if not rows:
        raise InvalidFileError("The file has no rows below its header.")
    return rows


def _find_delimiter(text: str) -> str:
    for line in text.split("\n")[:MAX_HEADER_LINE_NUMBER]:
        for delimiter in DELIMITERS:
            with suppress(csv.Error):
                if _is_header(next(csv.reader([line], delimiter=delimiter, skipinitialspace=True))):
                    return delimiter
    raise InvalidFileError(
        f"The first {MAX_HEADER_LINE_NUMBER} lines have no header with the columns "
        "'name' and 'address', separated by commas, semicolons or tabs."
    )


def _parse_records(text: str, delimiter: str) -> Iterator[tuple[int, list[str]]]:
    # Without `strict`, an unclosed quote would merge the following rows into one cell.
    reader = csv.reader(io.StringIO(text), delimiter=delimiter, skipinitialspace=True, strict=True)
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, start=1):
            yield row_number, [cell.strip() for cell in cells]
    except csv.Error as error:
        raise InvalidFileError(
            f"Row {row_number + 1} is not valid CSV ({error}). Check its double quotes."
        ) from error


def _is_header(cells: list[str]) -> bool:
    return REQUIRED_COLUMNS.issubset(map(_normalize_column, cells))


def _index_columns(header: list[str]) -> dict[int, str]:
    return {index: _normalize_column(cell) for index, cell in enumerate(header) if cell}


def _normalize_column(cell: str) -> str:
    column = "_".join(re.findall(r"[^\W_]+", cell.casefold()))
    return COLUMN_ALIASES.get(column, column)


def _parse_columns(header: list[str], row_number: int, ignored_columns: set[str]) -> list[str]:
    columns = [_normalize_column(cell) for cell in header]
    messages = []
    for index, column in enumerate(columns):
        if not column or column in ignored_columns:
            continue
        location = f"Row {row_number}, column {header[index]!r}"
        if column not in WRITABLE_FIELDS:
            messages.append(
                f"{location}: Unknown column. Skip it with --ignore-column, or rename it to "
                f"one of {', '.join(WRITABLE_FIELDS)}."
            )
        elif column in columns[:index]:
            messages.append(f"{location}: The column appears twice.")
    if messages:
        raise InvalidFileError(*messages)
    return columns
