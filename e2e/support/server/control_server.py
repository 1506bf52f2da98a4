"""Serves `operations` on a Unix socket: one JSON request and one JSON reply per connection."""

import json
import traceback
from pathlib import Path
from socketserver import StreamRequestHandler, UnixStreamServer
from threading import Thread

from e2e.support.server import operations


class OperationHandler(StreamRequestHandler):
    def handle(self) -> None:
        request = json.load(self.rfile)
        try:
            reply = {"result": getattr(operations, request["name"])(**request["parameters"])}
        except Exception:
            reply = {"error": traceback.format_exc()}
        self.wfile.write(json.dumps(reply, default=str).encode())


class ControlServer(UnixStreamServer):
    # A Unix socket refuses connections beyond its backlog, and tests connect in bursts.
    request_queue_size = 1024


def start_control_server(socket_path: Path) -> None:
    server = ControlServer(str(socket_path), OperationHandler)
    Thread(target=server.serve_forever, daemon=True).start()
