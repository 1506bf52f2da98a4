from datetime import UTC, datetime, timedelta
from itertools import count
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest
from pytest_httpserver import HTTPServer

from tests.faults.deployment import Deployment
from tests.faults.fake_nominatim import FakeNominatim
from tests.faults.payloads import CLIENT_FIELDS, CLIENT_POSITION


@pytest.fixture(scope="package")
def nominatim():
    return FakeNominatim()


@pytest.fixture(scope="package")
def nominatim_url(nominatim):
    with HTTPServer(host="127.0.0.1") as server:
        server.expect_request("/search").respond_with_handler(nominatim.handle_search)
        yield server.url_for("/")


@pytest.fixture(scope="package")
def deployment(nominatim_url):
    # The cluster's account may differ from pytest's, and could not enter `tmp_path`.
    with (
        TemporaryDirectory(prefix="doorstep-faults-") as data_directory,
        TemporaryDirectory(prefix="doorstep-faults-") as cluster_directory,
    ):
        deployment = Deployment(
            data_directory=Path(data_directory),
            cluster_directory=Path(cluster_directory),
            nominatim_url=nominatim_url,
        )
        try:
            deployment.prepare_database()
            deployment.start_services()
            yield deployment
        finally:
            deployment.kill_services()


@pytest.fixture(autouse=True)
def _start_killed_services(deployment):
    deployment.start_services()


@pytest.fixture(scope="package")
def access_tokens(deployment):
    roles = ("worker", "coordinator")
    return {role: deployment.post_login(role).json()["access"] for role in roles}


@pytest.fixture
def worker_client(deployment, access_tokens):
    with deployment.create_client() as client:
        client.headers["Authorization"] = f"Bearer {access_tokens['worker']}"
        yield client


@pytest.fixture
def coordinator_client(deployment, access_tokens):
    with deployment.create_client() as client:
        client.headers["Authorization"] = f"Bearer {access_tokens['coordinator']}"
        yield client


@pytest.fixture(scope="package")
def start_times():
    first_start = datetime.now(UTC)
    return (first_start + timedelta(hours=index) for index in count())


@pytest.fixture
def create_job(coordinator_client, worker_client, start_times):
    worker = worker_client.get("/me").json()
    client = coordinator_client.post("/clients", json=CLIENT_FIELDS | CLIENT_POSITION).json()

    def post_job():
        start = next(start_times)
        payload = {
            "client_id": client["id"],
            "worker_id": worker["id"],
            "scheduled_start": start.isoformat(),
            "scheduled_end": (start + timedelta(hours=1)).isoformat(),
            "tasks": [{"label": "Lunch"}],
        }
        return coordinator_client.post("/jobs", json=payload).raise_for_status().json()

    return post_job


@pytest.fixture
def job(create_job):
    return create_job()
