from typing import Any
from zoneinfo import ZoneInfo

from django.core.management.base import BaseCommand, CommandParser
from django.db import transaction

from dev.server.demo.accounts import seed_accounts


class Command(BaseCommand):
    help = "Create the organisations and accounts of dev/accounts.json."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--time-zone", type=ZoneInfo, help="An IANA name.")

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        seed_accounts()
