import csv
import re
from collections.abc import Iterable
from datetime import date
from io import StringIO
from uuid import UUID

Cell = str | int | float | date | UUID | None

# Without it, Excel decodes the file with the system's legacy code page.
BYTE_ORDER_MARK = "\N{ZERO WIDTH NO-BREAK SPACE}"

# Some locales also accept the full-width forms of = + - @ as the start of a formula.
FORMULA_PATTERN = re.compile(r"[\t\r\n]|\s*[=+\-@\uff1d\uff0b\uff0d\uff20]")
# Text such as 00123, 1E5 or 4/12, which a spreadsheet would rewrite as a number or a date.
# An integer of up to 11 digits without a leading zero is displayed unchanged.
NUMERIC_PATTERN = re.compile(r"(?![1-9]\d{0,10}\Z)\d[\d.,:/eE+-]*\Z")


def escape_cell(cell: Cell) -> Cell:
    """Prefix an apostrophe to text that a spreadsheet would evaluate or convert."""
    if isinstance(cell, str) and (FORMULA_PATTERN.match(cell) or NUMERIC_PATTERN.match(cell)):
        return f"'{cell}"
    return cell


def format_rows(rows: Iterable[Iterable[Cell]]) -> str:
    """Return `rows` as RFC 4180 lines, with text quoted and numbers bare."""
    output = StringIO()
    csv.writer(output, quoting=csv.QUOTE_NONNUMERIC).writerows(
        map(escape_cell, row) for row in rows
    )
    return output.getvalue()
