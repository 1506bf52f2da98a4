from typing import Any

from django.conf import settings

from doorstep.geo.coordinates import Coordinates
from doorstep.geo.http import fetch_response
from doorstep.geo.router import Route, RouterError

# By default OSRM snaps a point to the nearest road of its map, however distant.
MAX_SNAP_DISTANCE_M = 1000


class OsrmRouter:
    """A client for the route service of the OSRM server at OSRM_URL."""

    def __init__(self, timeout_s: float = 5) -> None:
        self.timeout_s = timeout_s

    def find_route(self, origin: Coordinates, destination: Coordinates) -> Route:
        waypoints = ";".join(f"{point.lng:.6f},{point.lat:.6f}" for point in (origin, destination))
        radiuses = f"{MAX_SNAP_DISTANCE_M};{MAX_SNAP_DISTANCE_M}"
        # The codes NoRoute and NoSegment arrive with HTTP 400.
        response = fetch_response(
            f"{settings.OSRM_URL.rstrip('/')}/route/v1/driving/{waypoints}",
            {"geometries": "geojson", "overview": "full", "radiuses": radiuses},
            timeout_s=self.timeout_s,
            error_class=RouterError,
        )
        try:
            return _parse_route(response.json()["routes"][0])
        except (ValueError, LookupError, TypeError):
            raise RouterError("OSRM returned a body without a valid route.") from None


def _parse_route(route: dict[str, Any]) -> Route:
    return Route(
        distance_m=float(route["distance"]),
        duration_s=float(route["duration"]),
        polyline=[
            Coordinates(lat=float(lat), lng=float(lng))
            for lng, lat in route["geometry"]["coordinates"]
        ],
    )
