import json
from pathlib import Path
from typing import Any
from uuid import UUID

from django.core.management.base import BaseCommand, CommandError, CommandParser

from doorstep.accounts.models import Organisation
from doorstep.clients.importing.csv_reader import read_rows
from doorstep.clients.importing.errors import InvalidFileError
from doorstep.clients.importing.row_validation import validate_rows
from doorstep.clients.serializers import WRITABLE_FIELDS
from doorstep.clients.services.importing import import_clients

MAX_FILE_CHARACTERS = 10_000_000
MAX_REPORTED_ERRORS = 100


class Command(BaseCommand):
    help = "Create clients from a CSV file: all rows or none. Existing clients are not changed."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file", type=Path, help="A CSV file with name and address columns.")
        parser.add_argument("--organisation", type=UUID, required=True, metavar="ID")
        parser.add_argument("--dry-run", action="store_true", help="Check the file; save nothing.")
        parser.add_argument("--encoding", default="utf-8-sig", help="The default is UTF-8.")
        parser.add_argument(
            "--ignore-column", action="append", default=[], metavar="HEADER", help="Repeatable."
        )

    def handle(self, *args: Any, **options: Any) -> None:
        org_id = options["organisation"]
        if not Organisation.objects.filter(id=org_id).exists():
            raise CommandError(f"Organisation {org_id} does not exist.")
        text = _read_text(options["file"], options["encoding"])
        try:
            cells_by_row = read_rows(text, options["ignore_column"])
            self.stdout.write(
                f"Reading clients from rows {min(cells_by_row)} to {max(cells_by_row)}. "
                "Anything above the header is ignored."
            )
            rows = validate_rows(cells_by_row, self._report_progress)
        except InvalidFileError as error:
            raise CommandError(_format_errors(error.messages)) from error

        clients = import_clients(org_id=org_id, rows=rows, is_dry_run=options["dry_run"])

        if options["verbosity"] > 1:
            for client in clients:
                values = {field: getattr(client, field) for field in WRITABLE_FIELDS}
                self.stdout.write(json.dumps(values, ensure_ascii=False))
        outcome = "Dry run, nothing saved" if options["dry_run"] else "Import complete"
        self.stdout.write(
            f"{outcome}: {len(clients)} new, {len(rows) - len(clients)} existing and unchanged."
        )

    def _report_progress(self, checked_count: int, row_count: int) -> None:
        self.stdout.write(f"Checked {checked_count} of {row_count} rows.")


def _read_text(path: Path, encoding: str) -> str:
    try:
        with path.open(encoding=encoding) as file:
            text = file.read(MAX_FILE_CHARACTERS + 1)
    except (OSError, LookupError) as error:
        raise CommandError(f"Cannot read {path}: {error}.") from error
    except UnicodeError as error:
        raise CommandError(
            f"{path} is not text in the encoding {encoding}. Save it as 'CSV UTF-8', or pass "
            "its encoding, such as --encoding cp1252 or --encoding utf-16."
        ) from error
    if len(text) > MAX_FILE_CHARACTERS:
        raise CommandError(f"{path} exceeds {MAX_FILE_CHARACTERS:,} characters. Split the file.")
    return text


def _format_errors(messages: tuple[str, ...]) -> str:
    lines = ["No client was imported.", *messages[:MAX_REPORTED_ERRORS]]
    if len(messages) > MAX_REPORTED_ERRORS:
        lines.append(f"These are the first {MAX_REPORTED_ERRORS} of {len(messages)} errors.")
    return "\n".join(lines)
