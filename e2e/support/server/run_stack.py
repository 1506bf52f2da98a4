"""Runs the server side of one test run, and removes it when standard input closes.

The pipe closes however the test runner ends, so not even SIGKILL leaves a process or data behind.
"""

import shutil
import signal
import subprocess
import sys
from contextlib import ExitStack
from pathlib import Path
from urllib.parse import urlsplit

import django
import redis
from django.conf import settings
from django.core.management import call_command
from django.db import connection

from dev.server.database import drop_database
from dev.server.prepare_services import prepare_services

CELERY_COMMAND = (
    "celery --quiet --app config.celery worker --pool solo"
    " --without-gossip --without-heartbeat --without-mingle"
)


def start_process(cleanup: ExitStack, module_command: str) -> None:
    process = subprocess.Popen(
        [sys.executable, "-m", *module_command.split()], stdin=subprocess.DEVNULL, stdout=sys.stderr
    )
    cleanup.callback(process.wait)
    cleanup.callback(process.kill)


def delete_redis_keys() -> None:
    client = redis.Redis.from_url(settings.REDIS_URL)
    for key in client.scan_iter(f"{settings.REDIS_KEY_PREFIX}:*", count=1000):
        client.delete(key)


def run_stack(control_socket_path: Path) -> None:
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with ExitStack() as cleanup:
        cleanup.callback(shutil.rmtree, control_socket_path.parent)
        prepare_services()
        cleanup.callback(drop_database)
        cleanup.callback(delete_redis_keys)

        api_port = urlsplit(settings.PUBLIC_URL).port
        start_process(cleanup, f"daphne --port {api_port} config.asgi:application")
        start_process(cleanup, CELERY_COMMAND)

        django.setup()
        call_command("migrate", verbosity=0, skip_checks=False)
        connection.close()

        # These modules import models, which requires django.setup().
        from e2e.support.server.control_server import start_control_server
        from e2e.support.server.mailbox import start_smtp_server

        start_smtp_server()
        start_control_server(control_socket_path)
        print("ready", flush=True)
        sys.stdin.read()


if __name__ == "__main__":
    run_stack(Path(sys.argv[1]))
