import pytest
from channels.db import database_sync_to_async

from doorstep.accounts.tests.api_clients import create_api_client
from doorstep.live.routing import websocket_application
from doorstep.live.tests.sockets import open_ready_socket, open_socket
from tests.access.table import SOCKET_CLOSE_CODES, SOCKET_RECEIVES_JOB_CHANGE

pytestmark = pytest.mark.django_db(transaction=True)


@database_sync_to_async
def delete_job(records):
    create_api_client(records.coordinator).delete(f"/jobs/{records.job.id}")


async def receive_pending_frames(socket):
    await socket.send_json_to({"type": "ping"})
    frames = []
    while (frame := await socket.receive_frame()) != {"type": "pong"}:
        frames.append(frame)
    return frames


def test_table_covers_every_socket_route():
    *routes, _fallback_route = websocket_application.routes

    assert [str(route.pattern) for route in routes] == ["live"]


@pytest.mark.parametrize(("caller", "expected_code"), SOCKET_CLOSE_CODES.items())
async def test_socket_refuses_caller(access_tokens, caller, expected_code):
    async with open_socket() as socket:
        await socket.send_token(access_tokens[caller])

        assert await socket.receive_close_code() == expected_code


@pytest.mark.parametrize(("caller", "is_recipient"), SOCKET_RECEIVES_JOB_CHANGE.items())
async def test_job_change_reaches_only_recipients(records, access_tokens, caller, is_recipient):
    async with open_ready_socket(access_tokens[caller]) as socket:
        await delete_job(records)

        frames = await receive_pending_frames(socket)

    job_frame = {"type": "job.changed", "ids": [str(records.job.id)]}
    assert frames == ([job_frame] if is_recipient else [])
