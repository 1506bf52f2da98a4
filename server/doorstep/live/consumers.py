import asyncio
import time
from enum import IntEnum
from typing import Any
from uuid import uuid4

import orjson
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from django.db import OperationalError
from redis import RedisError
from rest_framework_simplejwt.tokens import AccessToken

from doorstep.accounts.errors import AccountDisabledError
from doorstep.accounts.tokens import decode_token, get_valid_session
from doorstep.core.errors import NotAuthenticatedError
from doorstep.live.groups import get_subscribed_groups

AUTHENTICATION_TIMEOUT_S = 10
MAX_FRAME_LENGTH = 4096


class CloseCode(IntEnum):
    INVALID_FRAME = 4400
    NOT_AUTHENTICATED = 4401
    ACCOUNT_DISABLED = 4403
    SERVICE_UNAVAILABLE = 4503


class LiveConsumer(AsyncJsonWebsocketConsumer):
    """Forwards change frames. The token comes in the first frame, to keep it out of URLs."""

    token: AccessToken | None = None
    close_timer: asyncio.Task[None] | None = None
    is_closed = False
    role: str
    heartbeat_group: str

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            await super().__call__(scope, receive, send)
        except RedisError:
            await self.close_socket(CloseCode.SERVICE_UNAVAILABLE)
        finally:
            self.cancel_close_timer()

    async def dispatch(self, message: Any) -> None:
        if self.is_closed and message["type"] != "websocket.disconnect":
            return
        try:
            await super().dispatch(message)
        except NotAuthenticatedError:
            await self.close_socket(CloseCode.NOT_AUTHENTICATED)
        except AccountDisabledError:
            await self.close_socket(CloseCode.ACCOUNT_DISABLED)
        except OperationalError:
            await self.close_socket(CloseCode.SERVICE_UNAVAILABLE)

    async def connect(self) -> None:
        await self.accept()
        self.start_close_timer(AUTHENTICATION_TIMEOUT_S)

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        match _parse_frame(text_data):
            case {"type": "authenticate", "token": str(encoded_token)} if self.token is None:
                await self.authenticate(encoded_token)
            case _ if self.token is None:
                raise NotAuthenticatedError("The first frame must have the type `authenticate`.")
            case {"type": "ping"}:
                # The pong travels through a group. If Redis has lost this socket's subscriptions,
                # none arrives, and the app reconnects and refetches.
                message = {"type": "forward.frame", "frame": {"type": "pong"}}
                await self.channel_layer.group_send(self.heartbeat_group, message)
            case _:
                await self.close_socket(CloseCode.INVALID_FRAME)

    async def authenticate(self, encoded_token: str) -> None:
        self.token = decode_token(AccessToken, encoded_token)
        session = await database_sync_to_async(get_valid_session)(self.token)
        self.role = session.profile.role
        self.heartbeat_group = f"heartbeat.{uuid4()}"
        # Channels leaves `self.groups` on disconnect.
        self.groups = [self.heartbeat_group, *get_subscribed_groups(session.profile)]
        for group in self.groups:
            await self.channel_layer.group_add(group, self.channel_name)

        # A revocation between the lookup and the subscription was published to no socket.
        await self.verify_access()
        self.start_close_timer(self.token["exp"] - time.time())
        await self.send_json({"type": "ready"})

    async def forward_frame(self, message: dict[str, Any]) -> None:
        await self.send_json(message["frame"])

    async def verify_access(self, message: dict[str, Any] | None = None) -> None:
        assert self.token is not None
        session = await database_sync_to_async(get_valid_session)(self.token)
        if session.profile.role != self.role:
            raise NotAuthenticatedError("The role has changed since the socket subscribed.")

    def start_close_timer(self, delay_s: float) -> None:
        async def close_after_delay() -> None:
            await asyncio.sleep(delay_s)
            await self.close_socket(CloseCode.NOT_AUTHENTICATED)

        self.cancel_close_timer()
        self.close_timer = asyncio.create_task(close_after_delay())

    def cancel_close_timer(self) -> None:
        if self.close_timer is not None:
            self.close_timer.cancel()

    async def close_socket(self, code: CloseCode) -> None:
        if not self.is_closed:
            self.is_closed = True
            await self.close(code.value)


def _parse_frame(text_data: str | None) -> object:
    if text_data is None or len(text_data) > MAX_FRAME_LENGTH:
        return None
    try:
        return orjson.loads(text_data)
    except orjson.JSONDecodeError:
        return None
