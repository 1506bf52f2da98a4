from pathlib import Path
from typing import Any
from zoneinfo import ZoneInfo, ZoneInfoNotFoundError

from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.utils import timezone

from dev.server.demo.seeding import seed_demo_data


class Command(BaseCommand):
    help = (
        "Create the accounts of dev/accounts.json and 14 days of demo data around the current "
        "time. A run on a later day adds the missing days."
    )

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--time-zone", help="An IANA name. The default is the system's zone.")

    def handle(self, *args: Any, **options: Any) -> None:
        time_zone_name = options["time_zone"] or _get_system_time_zone_name()
        try:
            time_zone = ZoneInfo(time_zone_name)
        except (ZoneInfoNotFoundError, ValueError, OSError) as error:
            raise CommandError(f"--time-zone {time_zone_name!r} is not an IANA name.") from error
        with timezone.override(time_zone):
            seed_demo_data()


def _get_system_time_zone_name() -> str:
    # Django overwrites the TZ variable, so the process's own local time is always UTC.
    _, _, name = str(Path("/etc/localtime").resolve()).partition("/zoneinfo/")
    return name or "UTC"
