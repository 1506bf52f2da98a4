import signal

import pytest

from tests.faults.payloads import CLIENT_FIELDS, build_check_in
from tests.polling import wait_until


@pytest.fixture(params=["killed", "unresponsive"])
def _interrupt_redis(request, deployment):
    if request.param == "killed":
        deployment.redis.kill_process()
        yield
    else:
        deployment.redis.process.send_signal(signal.SIGSTOP)
        yield
        deployment.redis.process.send_signal(signal.SIGCONT)


def post_client(coordinator_client):
    return coordinator_client.post("/clients", json=CLIENT_FIELDS).raise_for_status().json()


def wait_for_geocode_status(coordinator_client, client):
    def fetch_final_status():
        status = coordinator_client.get(f"/clients/{client['id']}").json()["geocode_status"]
        return status != "pending" and status

    return wait_until(fetch_final_status, "the client is geocoded")


@pytest.mark.usefixtures("job", "_interrupt_redis")
def test_worker_signs_in_and_checks_in_without_redis(deployment, worker_client, job):
    access_token = deployment.post_login("worker").json()["access"]

    response = worker_client.post(
        "/events", json=build_check_in(job), headers={"Authorization": f"Bearer {access_token}"}
    )

    assert (response.status_code, response.json()["status"]) == (201, "in_progress")


def test_client_saved_without_redis_is_geocoded_later(deployment, coordinator_client):
    deployment.redis.kill_process()
    client = post_client(coordinator_client)

    deployment.redis.start_process()

    assert wait_for_geocode_status(coordinator_client, client) == "matched"


def test_busy_celery_worker_survives_a_redis_outage(deployment, coordinator_client, nominatim):
    nominatim.block_responses()
    # One task runs, and the Celery worker prefetches the other.
    for _ in range(2):
        post_client(coordinator_client)
    wait_until(nominatim.request_received.is_set, "the first task runs")
    deployment.redis.kill_process()
    client = post_client(coordinator_client)
    nominatim.response_allowed.set()

    deployment.redis.start_process()

    assert wait_for_geocode_status(coordinator_client, client) == "matched"


def test_link_requested_without_redis_is_mailed_later(deployment, worker_client):
    deployment.redis.kill_process()
    worker_client.post("/auth/magic-link", json={"email": "worker@example.com"}).raise_for_status()

    deployment.redis.start_process()

    mail = wait_until(
        lambda: "".join(path.read_text() for path in deployment.mail_directory.glob("*")),
        "the link is mailed",
    )
    assert "To: worker@example.com" in mail


def test_geocoding_resumes_after_a_postgres_restart(deployment, coordinator_client):
    deployment.postgres.kill_process()
    deployment.start_services()

    client = post_client(coordinator_client)

    assert wait_for_geocode_status(coordinator_client, client) == "matched"
