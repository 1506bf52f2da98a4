from uuid import uuid4

import pytest
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer
from rest_framework_simplejwt.tokens import AccessToken

from config import settings as production_settings
from config.asgi import application
from doorstep.accounts.services.profiles import update_worker
from doorstep.accounts.services.sessions import sign_out
from doorstep.accounts.tests.api_clients import create_token_pair
from doorstep.live import consumers
from doorstep.live.publishing import publish_change
from doorstep.live.tests.sockets import (
    RECEIVE_TIMEOUT_S,
    LiveSocket,
    open_ready_socket,
    open_socket,
)

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture(autouse=True)
async def _use_redis_layer(settings):
    settings.CHANNEL_LAYERS = production_settings.CHANNEL_LAYERS
    yield
    await get_channel_layer().flush()


@pytest.fixture
def token_pair(worker):
    return create_token_pair(worker)


@database_sync_to_async
def publish_job_change(worker):
    job_id = uuid4()
    publish_change(topic="job", ids=[job_id], org_id=worker.org_id, worker_ids=[worker.id])
    return {"type": "job.changed", "ids": [str(job_id)]}


async def test_change_reaches_the_socket(worker, token_pair):
    async with open_ready_socket(token_pair["access"]) as socket:
        expected_frame = await publish_job_change(worker)

        assert await socket.receive_frame() == expected_frame


async def test_ping_is_answered(token_pair):
    async with open_ready_socket(token_pair["access"]) as socket:
        await socket.send_json_to({"type": "ping"})

        assert await socket.receive_frame() == {"type": "pong"}


async def test_ping_is_not_answered_after_redis_loses_subscriptions(token_pair):
    async with open_ready_socket(token_pair["access"]) as socket:
        layer = get_channel_layer()
        redis = layer.connection(0)
        await redis.delete(*await redis.keys(f"{layer.prefix}:group:*"))

        await socket.send_json_to({"type": "ping"})

        assert await socket.receive_nothing()


@pytest.mark.parametrize(
    "text",
    [
        '{"type": "ping"}',
        '{"type": "authenticate", "token": "invalid"}',
        '{"type": "authenticate", "token": ""}',
        '{"type": "authenticate", "token": null}',
        '{"type": "authenticate", "token": "\\ud800"}',
        "not JSON",
    ],
)
async def test_invalid_first_frame_closes_with_4401(text):
    async with open_socket() as socket:
        await socket.send_to(text)

        assert await socket.receive_close_code() == 4401


async def test_authentication_timeout_closes_with_4401(monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_S", 0)

    async with open_socket() as socket:
        assert await socket.receive_close_code() == 4401


async def test_oversized_frame_closes_with_4400(token_pair):
    async with open_ready_socket(token_pair["access"]) as socket:
        await socket.send_json_to({"type": "ping", "padding": "x" * consumers.MAX_FRAME_LENGTH})

        assert await socket.receive_close_code() == 4400


async def test_token_expiry_closes_with_4401(token_pair, time_machine):
    time_machine.move_to(AccessToken(token_pair["access"])["exp"] - 0.1, tick=False)

    async with open_ready_socket(token_pair["access"]) as socket:
        assert await socket.receive_close_code() == 4401


@pytest.mark.parametrize(
    ("values", "expected_code"), [({"active": False}, 4403), ({"role": "coordinator"}, 4401)]
)
async def test_access_change_closes_the_socket(
    coordinator, worker, token_pair, values, expected_code
):
    async with open_ready_socket(token_pair["access"]) as socket:
        await database_sync_to_async(update_worker)(
            coordinator=coordinator, worker_id=worker.id, values=values
        )

        assert (await socket.receive_frame())["type"] == "worker.changed"
        assert await socket.receive_close_code() == expected_code


async def test_sign_out_closes_with_4401(token_pair):
    async with open_ready_socket(token_pair["access"]) as socket:
        await database_sync_to_async(sign_out)(token_pair["refresh"])

        assert await socket.receive_close_code() == 4401


async def test_sign_out_keeps_socket_of_other_session(worker, token_pair):
    other_token_pair = await database_sync_to_async(create_token_pair)(worker)

    async with open_ready_socket(other_token_pair["access"]) as socket:
        await database_sync_to_async(sign_out)(token_pair["refresh"])
        expected_frame = await publish_job_change(worker)

        assert await socket.receive_frame() == expected_frame


async def test_unknown_path_is_refused():
    is_connected, _ = await LiveSocket(application, "/unknown").connect(RECEIVE_TIMEOUT_S)

    assert not is_connected
