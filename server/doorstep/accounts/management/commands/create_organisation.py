from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from doorstep.accounts.serializers import NewOrganisationSerializer
from doorstep.accounts.services.profiles import create_organisation
from doorstep.core.errors import FieldValidationError


class Command(BaseCommand):
    help = "Create an organisation and mail an invitation to its first coordinator."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--name", required=True, help="The organisation's name.")
        parser.add_argument("--email", required=True, help="The coordinator's e-mail address.")
        parser.add_argument("--display-name", required=True, help="The coordinator's name.")

    def handle(self, *args: Any, **options: Any) -> None:
        serializer = NewOrganisationSerializer(data=options)
        if not serializer.is_valid():
            field, messages = next(iter(serializer.errors.items()))
            raise CommandError(f"--{field.replace('_', '-')}: {messages[0]}")

        email = serializer.validated_data["email"]
        try:
            organisation = create_organisation(**serializer.validated_data)
        except FieldValidationError as error:
            raise CommandError(f"--email: {email} already has an account.") from error
        self.stdout.write(f"Created organisation {organisation.id}.")
        self.stdout.write(f"The Celery worker will mail an invitation to {email}.")
