"""What tests need from the server beyond its HTTP API."""

from datetime import datetime
from functools import cache
from io import StringIO
from typing import Any
from uuid import UUID

from django.contrib.auth.hashers import make_password
from django.core.management import call_command
from django.db import connection
from django.utils.module_loading import import_string

from benchmarks.seeding import seed_organisation
from doorstep.accounts.models import Organisation, Profile
from e2e.support.server.mailbox import mail_by_recipient


def create_organisation(name: str) -> UUID:
    return Organisation.objects.create(name=name).id


def create_profile(password: str, **fields: Any) -> UUID:
    return Profile.objects.create(password=make_password(password), **fields).id


def get_profile_id(email: str) -> UUID:
    return Profile.objects.get(email=email).id


def run_task(task_path: str, args: list[Any]) -> Any:
    return import_string(task_path)(*args)


def run_manage_command(args: list[str]) -> str:
    output = StringIO()
    call_command(*args, stdout=output)
    return output.getvalue()


@cache
def seed_demo_data(time_zone: str) -> None:
    run_manage_command(["seed_demo_data", "--time-zone", time_zone])


def seed_benchmark_day(org_id: str, worker_count: int, today: str) -> None:
    seed_organisation(
        org_id=UUID(org_id),
        worker_count=worker_count,
        today=datetime.fromisoformat(today),
        day_offsets=range(1),
    )
    with connection.cursor() as cursor:
        cursor.execute("ANALYZE")


def list_mail(recipient: str) -> list[dict[str, str]]:
    return mail_by_recipient[recipient]
