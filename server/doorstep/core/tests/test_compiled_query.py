from django.db.models import F

from doorstep.accounts.models import Profile
from doorstep.accounts.tests.factories import WorkerFactory
from doorstep.core.compiled_query import CompiledQuery

ACTIVE_PROFILE_ROWS = (
    Profile.objects.filter(active=True, email__endswith="@example.com")
    .order_by("-email")
    .values("id", "org_id", "phone", "org__created_at", organisation_name=F("org__name"))
)
QUERY = CompiledQuery(ACTIVE_PROFILE_ROWS, "org_id")


def test_rows_equal_those_of_the_queryset(worker, coordinator):
    WorkerFactory(org=worker.org, active=False)

    rows = QUERY.fetch_rows([worker.org_id])

    assert len(rows) == 2
    assert rows == list(ACTIVE_PROFILE_ROWS.filter(org=worker.org))


def test_each_call_uses_only_its_own_ids(worker):
    foreign_worker = WorkerFactory()
    QUERY.fetch_rows([worker.org_id])

    rows = QUERY.fetch_rows([foreign_worker.org_id])

    assert [row["id"] for row in rows] == [foreign_worker.id]


def test_no_ids_match_no_rows(worker):
    assert QUERY.fetch_rows([]) == []
