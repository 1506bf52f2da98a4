import json
from threading import Event

from werkzeug import Response

from tests.polling import TIMEOUT_S

BUILDING_MATCH = {
    "lat": "-33.8",
    "lon": "151.2",
    "place_rank": 30,
    "address": {"house_number": "1"},
}


class FakeNominatim:
    """Matches every address. Blocking its responses keeps a Celery task running."""

    def __init__(self):
        self.request_received = Event()
        self.response_allowed = Event()
        self.response_allowed.set()

    def block_responses(self):
        self.request_received.clear()
        self.response_allowed.clear()

    def handle_search(self, request):
        self.request_received.set()
        self.response_allowed.wait(TIMEOUT_S)
        return Response(json.dumps([BUILDING_MATCH]), content_type="application/json")
