import math
from dataclasses import dataclass

EARTH_RADIUS_M = 6_371_000


@dataclass(frozen=True)
class Coordinates:
    """A WGS 84 position in decimal degrees."""

    lat: float
    lng: float


def calculate_distance_m(origin: Coordinates, destination: Coordinates) -> float:
    """Return the haversine distance between `origin` and `destination`."""
    origin_lat = math.radians(origin.lat)
    destination_lat = math.radians(destination.lat)
    lng_delta = math.radians(destination.lng - origin.lng)
    haversine = (
        math.sin((destination_lat - origin_lat) / 2) ** 2
        + math.cos(origin_lat) * math.cos(destination_lat) * math.sin(lng_delta / 2) ** 2
    )
    # Rounding can push the value above 1 for antipodal points.
    return 2 * EARTH_RADIUS_M * math.asin(math.sqrt(min(haversine, 1)))
