from itertools import pairwise

from doorstep.geo.coordinates import Coordinates, calculate_distance_m
from doorstep.geo.router import Route, RouterError

AVERAGE_SPEED_M_PER_S = 6.5
MAX_DISTANCE_M = 200_000
# The (latitude, longitude) fractions of the trip that are covered at each corner.
CORNER_FRACTIONS = [(0, 0), (0.55, 0), (0.55, 0.8), (1, 0.8), (1, 1)]


class FakeRouter:
    """Follows a north-south street grid. Points over MAX_DISTANCE_M apart have no route."""

    def find_route(self, origin: Coordinates, destination: Coordinates) -> Route:
        if calculate_distance_m(origin, destination) > MAX_DISTANCE_M:
            raise RouterError(f"origin and destination are over {MAX_DISTANCE_M} m apart.")
        polyline = [
            Coordinates(
                lat=origin.lat + (destination.lat - origin.lat) * lat_fraction,
                lng=origin.lng + (destination.lng - origin.lng) * lng_fraction,
            )
            for lat_fraction, lng_fraction in CORNER_FRACTIONS
        ]
        distance_m = sum(calculate_distance_m(*segment) for segment in pairwise(polyline))
        return Route(
            distance_m=round(distance_m),
            duration_s=round(distance_m / AVERAGE_SPEED_M_PER_S),
            polyline=polyline,
        )
