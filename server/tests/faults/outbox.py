import httpx

from tests.polling import wait_until


class Outbox:
    """Sends as a phone does: in order, repeating a write until it is acknowledged, never after."""

    def __init__(self, client):
        self.client = client
        self.acknowledged_statuses = []
        self.failure_statuses = []

    def send_writes(self, writes):
        for write in writes:
            wait_until(lambda write=write: self.send_write(*write), f"{write[0]} acknowledges")

    def send_write(self, path, payload):
        """Return whether it was acknowledged. An attempt with no response has the status None."""
        try:
            status = self.client.post(path, json=payload).status_code
        except httpx.TransportError:
            status = None
        is_acknowledged = status in (200, 201)
        (self.acknowledged_statuses if is_acknowledged else self.failure_statuses).append(status)
        return is_acknowledged
