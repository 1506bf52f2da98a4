from channels.routing import URLRouter
from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from doorstep.live.consumers import LiveConsumer

# django-stubs types `path` and `re_path` for HTTP views only.
websocket_application = URLRouter(
    [
        path("live", LiveConsumer.as_asgi()),  # type: ignore[arg-type, list-item]
        re_path("", WebsocketDenier.as_asgi()),  # type: ignore[arg-type, list-item]
    ]
)
