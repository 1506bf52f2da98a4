import re
import unicodedata
from collections.abc import Callable, Mapping
from typing import Any

from rest_framework import serializers

from doorstep.clients.importing.errors import InvalidFileError
from doorstep.clients.importing.identity_index import IdentityIndex
from doorstep.clients.serializers import ClientWriteSerializer

PROGRESS_INTERVAL_ROWS = 500
MULTILINE_COLUMNS = ("access_notes", "care_notes")
SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)
THOUSANDS_SEPARATOR = re.compile(r"(?<=^\d)[,.\s](?=\d{3}$)")
FORMULA_ERROR = re.compile(r"#(N/A|NAME\?|(DIV/0|NULL|NUM|REF|VALUE)!)")


class ClientRowSerializer(ClientWriteSerializer):
    """Applies the API's rules to the text of a row's cells."""

    def to_internal_value(self, data: Mapping[str, str]) -> Any:
        formula_errors = {
            column: [f"{cell} is a spreadsheet formula error."]
            for column, cell in data.items()
            if FORMULA_ERROR.fullmatch(cell)
        }
        if formula_errors:
            raise serializers.ValidationError(formula_errors)
        return super().to_internal_value(
            {column: _normalize_cell(column, cell) for column, cell in data.items()}
        )

    def validate_external_id(self, external_id: str) -> str:
        if SCIENTIFIC_NOTATION.fullmatch(external_id):
            raise serializers.ValidationError(
                f"{external_id} was rounded by a spreadsheet. Format the column as text."
            )
        return external_id


def validate_rows(
    rows: Mapping[int, Mapping[str, str]], report_progress: Callable[[int, int], None]
) -> list[dict[str, Any]]:
    """Return the field values of each of `rows`, or raise the faults of all of them."""
    serializer = ClientRowSerializer()
    earlier_rows = IdentityIndex[int]()
    valid_rows = []
    messages = []
    for checked_count, (row_number, row) in enumerate(rows.items(), start=1):
        try:
            values = serializer.run_validation(row)
        except serializers.ValidationError as error:
            messages += [
                f"Row {row_number}, column {column!r}: {' '.join(column_messages)}"
                for column, column_messages in serializers.as_serializer_error(error).items()
            ]
        else:
            if earlier_row_number := earlier_rows.consume_match(values):
                messages.append(
                    f"Row {row_number} is the same client as row {earlier_row_number}. "
                    "Remove one, or give them different values in 'external_id'."
                )
            earlier_rows.add_entry(values, row_number)
            valid_rows.append(values)
        if checked_count % PROGRESS_INTERVAL_ROWS == 0:
            report_progress(checked_count, len(rows))
    if messages:
        raise InvalidFileError(*messages)
    return valid_rows


def _normalize_cell(column: str, cell: str) -> str:
    if column in ("lat", "lng"):
        # A coordinate is below 1,000, so a comma in it can only be the decimal separator.
        return cell.replace(",", ".").replace("\N{MINUS SIGN}", "-")
    if column == "geofence_m":
        return THOUSANDS_SEPARATOR.sub("", cell.removesuffix("m").strip())
    text = unicodedata.normalize("NFC", cell)
    return text if column in MULTILINE_COLUMNS else " ".join(text.split())
