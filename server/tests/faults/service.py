import signal
import socket
import subprocess
from contextlib import suppress

import psutil

from tests.polling import TIMEOUT_S, wait_until


def is_listening(port):
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


class Service:
    """A child process that a test can kill and start again. pytest captures its output."""

    def __init__(self, command, *, is_ready=lambda: True, **popen_options):
        self.command = [str(argument) for argument in command]
        self.is_ready = is_ready
        self.popen_options = popen_options
        self.process = None

    def spawn_process(self):
        """A process that exited by itself is not replaced, so that its crash fails a test."""
        if self.process is None:
            self.process = subprocess.Popen(
                self.command, stdin=subprocess.DEVNULL, **self.popen_options
            )

    def start_process(self):
        self.spawn_process()
        wait_until(lambda: not self.is_running() or self.is_ready(), f"{self.command} is ready")
        assert self.is_running(), f"{self.command} exited with code {self.process.returncode}."

    def is_running(self):
        return self.process is not None and self.process.poll() is None

    def kill_process(self):
        if self.is_running():
            self.send_kill_signal()
            self.process.wait(TIMEOUT_S)
        self.process = None

    def send_kill_signal(self):
        children = psutil.Process(self.process.pid).children(recursive=True)
        self.process.kill()
        for child in children:
            with suppress(psutil.NoSuchProcess):
                child.kill()


class PostgresService(Service):
    def send_kill_signal(self):
        # An immediate shutdown writes no checkpoint, so the next start is a crash recovery.
        # Unlike SIGKILL, it releases the cluster's shared memory.
        self.process.send_signal(signal.SIGQUIT)
