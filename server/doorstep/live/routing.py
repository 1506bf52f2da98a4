from channels.routing import URLRouter
from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from doorstep.live.consumers import LiveConsumer

websocket_application = URLRouter(
    [path("live", LiveConsumer.as_asgi()), re_path("", WebsocketDenier.as_asgi())]
)
