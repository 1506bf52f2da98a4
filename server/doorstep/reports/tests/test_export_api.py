import gzip
from datetime import datetime, timedelta

import pytest
from asgiref.sync import async_to_sync
from django.utils import timezone

from doorstep.accounts.models import Profile, Role
from doorstep.accounts.tests.api_clients import create_bearer_client, create_token_pair
from doorstep.accounts.tests.factories import WorkerFactory
from doorstep.reports import export_records
from doorstep.reports.tests.builders import RANGE, create_completed_job, parse_csv
from tests.responses import get_invalid_fields

# The stream releases its database connection, which would end an enclosing test transaction.
pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def export(coordinator_api_client):
    return coordinator_api_client.post("/exports", {**RANGE, "time_zone": "UTC"}).json()


def read_chunks(response):
    async def collect_chunks():
        return [chunk async for chunk in response.streaming_content]

    return async_to_sync(collect_chunks)()


def test_url_serves_the_organisations_visits_without_a_bearer_token(api_client, export, worker):
    job = create_completed_job(worker)
    create_completed_job(WorkerFactory())

    rows = parse_csv(b"".join(read_chunks(api_client.get(export["url"]))))

    assert [row["job_id"] for row in rows] == [str(job.id)]


def test_content_type_is_utf8_csv(api_client, export):
    assert api_client.get(export["url"])["Content-Type"] == "text/csv; charset=utf-8"


def test_file_is_named_after_its_first_and_last_day(api_client, export):
    response = api_client.get(export["url"])

    assert (
        response["Content-Disposition"]
        == 'attachment; filename="doorstep-visits-2027-03-01-to-2027-04-29.csv"'
    )


def test_response_is_an_async_stream_with_one_chunk_per_batch(
    api_client, export, worker, monkeypatch
):
    monkeypatch.setattr(export_records, "BATCH_SIZE", 2)
    for _ in range(3):
        create_completed_job(worker)

    response = api_client.get(export["url"])

    assert response.is_async
    assert [len(chunk.splitlines()) for chunk in read_chunks(response)] == [1, 2, 1]


def test_response_is_compressed_for_a_client_that_accepts_gzip(api_client, export, worker):
    create_completed_job(worker)
    expected_content = b"".join(read_chunks(api_client.get(export["url"])))

    response = api_client.get(export["url"], headers={"Accept-Encoding": "gzip, br"})

    assert response["Content-Encoding"] == "gzip"
    assert gzip.decompress(b"".join(read_chunks(response))) == expected_content


@pytest.mark.parametrize(("offset_s", "expected_status"), [(-5, 200), (1, 410)])
def test_url_expires_at_the_stated_time(
    api_client, export, time_machine, offset_s, expected_status
):
    time_machine.move_to(
        datetime.fromisoformat(export["expires_at"]) + timedelta(seconds=offset_s), tick=False
    )

    assert api_client.get(export["url"]).status_code == expected_status


@pytest.mark.parametrize("profile_fields", [{"active": False}, {"role": Role.WORKER}])
def test_url_stops_working_when_its_issuer_loses_access(
    api_client, export, coordinator, profile_fields
):
    Profile.objects.filter(id=coordinator.id).update(**profile_fields)

    assert api_client.get(export["url"]).status_code == 410


def test_url_stops_working_after_sign_out(api_client, export, coordinator):
    coordinator.sessions.update(revoked_at=timezone.now())

    assert api_client.get(export["url"]).status_code == 410


def test_token_without_its_signature_is_refused(api_client, export):
    unsigned_url = export["url"].rpartition(".")[0]

    assert api_client.get(f"{unsigned_url}.").status_code == 410


def test_access_token_is_not_an_export_token(api_client, coordinator):
    query = {"token": create_token_pair(coordinator)["access"]}

    assert api_client.get("/exports/visits.csv", query).status_code == 410


def test_export_token_is_not_an_access_token(export):
    token = export["url"].partition("token=")[2]

    assert create_bearer_client(token).get("/timesheets", RANGE).status_code == 401


def test_worker_cannot_export(worker_api_client):
    assert worker_api_client.post("/exports", {**RANGE, "time_zone": "UTC"}).status_code == 403


@pytest.mark.parametrize("time_zone", ["Sydney", "Australia", "../UTC"])
def test_unknown_time_zone_names_the_field(coordinator_api_client, time_zone):
    response = coordinator_api_client.post("/exports", {**RANGE, "time_zone": time_zone})

    assert get_invalid_fields(response) == ["time_zone"]
