import pytest

from doorstep.clients.tests.factories import ClientFactory
from doorstep.roster.tests.builders import build_series_payload, get_local_time, get_occurrence_job


@pytest.fixture(autouse=True)
def move_to_day(time_machine):
    """Sets the clock to 06:00 in Sydney on a day. Each test starts on day 0."""

    def move_clock(day_index):
        time_machine.move_to(get_local_time(day_index, hour=6).timestamp())

    move_clock(0)
    return move_clock


@pytest.fixture
def post_series(coordinator_api_client, worker):
    client = ClientFactory(org=worker.org)

    def post_request(**fields):
        payload = {"client_id": client.id, **build_series_payload(worker, **fields)}
        return coordinator_api_client.post("/series", payload)

    return post_request


@pytest.fixture
def edit_following(coordinator_api_client, worker):
    def post_request(job_day_index, **fields):
        payload = build_series_payload(worker, **{"day_index": job_day_index, **fields})
        job = get_occurrence_job(job_day_index)
        return coordinator_api_client.post(f"/jobs/{job.id}/following", payload)

    return post_request


@pytest.fixture
def cancel_following(coordinator_api_client):
    def post_request(job_day_index):
        url = f"/jobs/{get_occurrence_job(job_day_index).id}/following/cancel"
        return coordinator_api_client.post(url, {"cancellation_reason": "In hospital"})

    return post_request
