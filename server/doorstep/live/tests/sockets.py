from contextlib import asynccontextmanager

from channels.testing import WebsocketCommunicator

from config.asgi import application

RECEIVE_TIMEOUT_S = 20


class LiveSocket(WebsocketCommunicator):
    async def receive_frame(self):
        return await self.receive_json_from(RECEIVE_TIMEOUT_S)

    async def receive_close_code(self):
        return (await self.receive_output(RECEIVE_TIMEOUT_S))["code"]

    async def send_token(self, token):
        await self.send_json_to({"type": "authenticate", "token": token})


@asynccontextmanager
async def open_socket():
    socket = LiveSocket(application, "/live")
    await socket.connect(RECEIVE_TIMEOUT_S)
    try:
        yield socket
    finally:
        await socket.disconnect(timeout=RECEIVE_TIMEOUT_S)


@asynccontextmanager
async def open_ready_socket(access_token):
    async with open_socket() as socket:
        await socket.send_token(access_token)
        assert await socket.receive_frame() == {"type": "ready"}
        yield socket
