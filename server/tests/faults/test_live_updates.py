import aiohttp
import pytest

from doorstep.live.consumers import MAX_FRAME_LENGTH, CloseCode
from tests.faults.payloads import build_check_in
from tests.polling import TIMEOUT_S


@pytest.fixture
async def open_socket(deployment, access_tokens):
    async with aiohttp.ClientSession() as session:

        async def connect_coordinator():
            timeout = aiohttp.ClientWSTimeout(ws_receive=TIMEOUT_S)
            socket = await session.ws_connect(f"{deployment.url}/live", timeout=timeout)
            await socket.send_json({"type": "authenticate", "token": access_tokens["coordinator"]})
            return socket

        yield connect_coordinator


@pytest.fixture
async def ready_socket(job, open_socket):
    """Opened after `job` is created, so that it has no frame to read."""
    socket = await open_socket()
    assert await socket.receive_json() == {"type": "ready"}
    return socket


async def receive_close_code(socket):
    async for _message in socket:
        pass
    return socket.close_code


async def test_redis_outage_closes_open_sockets(deployment, ready_socket):
    deployment.redis.kill_process()

    assert await receive_close_code(ready_socket) == CloseCode.SERVICE_UNAVAILABLE


async def test_redis_outage_refuses_new_sockets(deployment, open_socket):
    deployment.redis.kill_process()

    assert await receive_close_code(await open_socket()) == CloseCode.SERVICE_UNAVAILABLE


@pytest.mark.parametrize("service_name", ["redis", "postgres", "daphne"])
@pytest.mark.usefixtures("ready_socket")
async def test_reconnected_socket_receives_changes_after_a_restart(
    deployment, open_socket, worker_client, job, service_name
):
    getattr(deployment, service_name).kill_process()
    deployment.start_services()
    socket = await open_socket()
    assert await socket.receive_json() == {"type": "ready"}

    worker_client.post("/events", json=build_check_in(job)).raise_for_status()

    assert await socket.receive_json() == {"type": "job.changed", "ids": [job["id"]]}


async def test_open_socket_survives_a_postgres_restart(
    deployment, ready_socket, worker_client, job
):
    deployment.postgres.kill_process()
    deployment.start_services()

    worker_client.post("/events", json=build_check_in(job)).raise_for_status()

    assert await ready_socket.receive_json() == {"type": "job.changed", "ids": [job["id"]]}


async def test_daphne_refuses_an_oversized_frame(ready_socket):
    await ready_socket.send_str("x" * (MAX_FRAME_LENGTH + 1))

    # The consumer would answer INVALID_FRAME, but only after Daphne had buffered the frame.
    assert await receive_close_code(ready_socket) == aiohttp.WSCloseCode.ABNORMAL_CLOSURE
