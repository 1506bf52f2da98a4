import socket
from threading import Event

import pytest
from werkzeug import Response


@pytest.fixture
def blocking_handler():
    """A request handler that replies only after the test has ended."""
    test_ended = Event()

    def handle_request(request):
        test_ended.wait()
        return Response()

    yield handle_request
    test_ended.set()


@pytest.fixture
def refusing_url():
    """The URL of a port that this test has bound and does not listen on."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield f"http://127.0.0.1:{bound_socket.getsockname()[1]}"
