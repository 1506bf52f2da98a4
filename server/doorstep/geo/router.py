from dataclasses import dataclass
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

from doorstep.geo.coordinates import Coordinates


class RouterError(Exception):
    """No route exists, or the lookup failed. The message never contains a position."""


@dataclass(frozen=True)
class Route:
    distance_m: float
    duration_s: float
    polyline: list[Coordinates]


class Router(Protocol):
    def find_route(self, origin: Coordinates, destination: Coordinates) -> Route:
        """Return the fastest driving route from `origin` to `destination`. Raises RouterError."""


def get_router() -> Router | None:
    """Return an instance of ROUTER_CLASS, or None if the setting is empty."""
    return import_string(settings.ROUTER_CLASS)() if settings.ROUTER_CLASS else None
