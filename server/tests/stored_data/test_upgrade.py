"""Each `version_*` directory is a backup made by that version. Never edit or regenerate one."""

from hashlib import sha256
from zoneinfo import ZoneInfo

import pytest
from django.db import connection
from django.utils import timezone
from django.utils.dateparse import parse_datetime

from doorstep.accounts.models import MagicLink, Profile, Session
from doorstep.accounts.tests.api_clients import create_api_client
from doorstep.jobs.models import Job
from doorstep.reports.export_stream import generate_csv_chunks
from doorstep.reports.selectors import find_visits
from doorstep.reports.tests.builders import parse_csv
from doorstep.visits.tests.factories import build_event_payload

pytestmark = pytest.mark.django_db


def create_client(email):
    return create_api_client(Profile.objects.get(email=email))


def remove_new_fields(actual, expected):
    """A later version may add fields to a reply, but not remove or change any."""
    if isinstance(actual, dict) and isinstance(expected, dict):
        return {name: remove_new_fields(actual[name], expected[name]) for name in expected}
    if isinstance(actual, list) and isinstance(expected, list) and len(actual) == len(expected):
        return list(map(remove_new_fields, actual, expected))
    return actual


def count_rows(table_name):
    with connection.cursor() as cursor:
        cursor.execute(f"SELECT count(*) FROM {table_name}")
        return cursor.fetchone()[0]


def test_every_table_keeps_its_rows(expected):
    for table_name, row_count in expected["row_counts"].items():
        assert count_rows(table_name) >= row_count > 0, table_name


def test_replies_are_unchanged(expected):
    for email, replies_by_url in expected["replies"].items():
        api_client = create_client(email)
        for url, expected_reply in replies_by_url.items():
            reply = api_client.get(url).json()
            assert remove_new_fields(reply, expected_reply) == expected_reply, url


def test_files_are_unchanged(expected):
    api_client = create_client("coordinator@example.com")

    hashes = {url: sha256(api_client.get(url).content).hexdigest() for url in expected["files"]}

    assert hashes == expected["files"]


def test_export_is_unchanged(expected):
    export = expected["export"]
    coordinator = Profile.objects.get(email="coordinator@example.com")
    visits = find_visits(coordinator, parse_datetime(export["from"]), parse_datetime(export["to"]))

    content = b"".join(generate_csv_chunks(visits, ZoneInfo(export["time_zone"])))

    rows = parse_csv(content)
    assert remove_new_fields(rows, export["rows"]) == export["rows"]


def test_stored_check_in_is_recognised_as_a_replay():
    job = Job.objects.get(visits__attendance_status="checked_in")
    payload = build_event_payload(job, id=job.events.get().id)

    assert create_api_client(job.worker).post("/events", payload).status_code == 200


def test_open_visit_can_be_completed():
    job = Job.objects.get(visits__attendance_status="checked_in")

    response = create_api_client(job.worker).post("/events", build_event_payload(job, "check_out"))

    assert (response.data["status"], job.visits.get().state) == ("completed", "verified")


def test_backup_holds_no_usable_login():
    assert not any(profile.has_usable_password() for profile in Profile.objects.all())
    assert not Session.objects.filter(revoked_at=None).exists()
    assert not MagicLink.objects.filter(expires_at__gt=timezone.now()).exists()
