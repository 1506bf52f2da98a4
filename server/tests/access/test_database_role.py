from pathlib import Path
from uuid import uuid4

import pytest
from django.db import connection

from tests.access.table import ACCESS_RULES

GRANTS_PATH = Path(__file__).parents[3] / "deploy" / "grant-privileges.sql"


def fetch_values(query):
    with connection.cursor() as cursor:
        cursor.execute(query)
        return {value for (value,) in cursor.fetchall()}


@pytest.fixture(autouse=True)
def _use_restricted_role(db):
    """The test's rollback removes the role."""
    if fetch_values("SHOW is_superuser") != {"on"}:
        pytest.skip("Creating and assuming a role needs a superuser in DATABASE_URL.")
    role = f"doorstep_test_{uuid4().hex}"
    grants = GRANTS_PATH.read_text().replace("doorstep_app", role)
    with connection.cursor() as cursor:
        cursor.execute(f"CREATE ROLE {role}; {grants} SET LOCAL ROLE {role}")


def test_role_can_serve_every_route(send_request):
    for rule in ACCESS_RULES:
        for caller in ("assigned_worker", "coordinator"):
            assert send_request(rule, caller).status_code == getattr(rule.statuses, caller), rule


def test_role_can_delete_only_throttle_entries():
    table_names = fetch_values(
        "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"
        " AND has_table_privilege(schemaname || '.' || tablename, 'DELETE, TRUNCATE')"
    )

    assert table_names == {"accounts_throttleentry"}


def test_role_cannot_update_append_only_tables():
    update_privileges = fetch_values(
        "SELECT has_table_privilege(tgrelid, 'UPDATE') FROM pg_trigger"
        " WHERE starts_with(tgname, 'pgtrigger_protect_update')"
    )

    assert update_privileges == {False}
