import cmath
import math
from itertools import pairwise

from doorstep.geo.coordinates import EARTH_RADIUS_M, Coordinates, calculate_distance_m
from doorstep.geo.router import Route, RouterError

AVERAGE_SPEED_M_PER_S = 6.5
MAX_DISTANCE_M = 200_000
METRES_PER_DEGREE = math.radians(EARTH_RADIUS_M)
# These values match the streets that the preview's fake map draws.
GRID_ROTATION = cmath.rect(1, math.radians(8))
STREET_SPACING_M = 100


class StreetGrid:
    """Converts coordinates to and from complex numbers whose axes follow the streets, in metres."""

    def __init__(self, nearby_point: Coordinates) -> None:
        self.origin = Coordinates(lat=round(nearby_point.lat), lng=round(nearby_point.lng))
        self.metres_per_lng_degree = METRES_PER_DEGREE * math.cos(math.radians(self.origin.lat))

    def project_coordinates(self, coordinates: Coordinates) -> complex:
        east_m = (coordinates.lng - self.origin.lng) * self.metres_per_lng_degree
        south_m = (self.origin.lat - coordinates.lat) * METRES_PER_DEGREE
        return complex(east_m, south_m) / GRID_ROTATION

    def unproject_point(self, point: complex) -> Coordinates:
        offset = point * GRID_ROTATION
        return Coordinates(
            lat=self.origin.lat - offset.imag / METRES_PER_DEGREE,
            lng=self.origin.lng + offset.real / self.metres_per_lng_degree,
        )


class FakeRouter:
    """Follows the fake map's street grid. Points over MAX_DISTANCE_M apart have no route."""

    def find_route(self, origin: Coordinates, destination: Coordinates) -> Route:
        if calculate_distance_m(origin, destination) > MAX_DISTANCE_M:
            raise RouterError(f"origin and destination are over {MAX_DISTANCE_M} m apart.")
        grid = StreetGrid(destination)
        corners = _build_corners(
            grid.project_coordinates(origin), grid.project_coordinates(destination)
        )
        polyline = [origin, *map(grid.unproject_point, corners), destination]
        distance_m = sum(calculate_distance_m(*segment) for segment in pairwise(polyline))
        return Route(
            distance_m=round(distance_m),
            duration_s=round(distance_m / AVERAGE_SPEED_M_PER_S),
            polyline=polyline,
        )


def _build_corners(start: complex, end: complex) -> list[complex]:
    first_street = _snap_to_street(start.real)
    cross_street = _snap_to_street((start.imag + end.imag) / 2)
    last_street = _snap_to_street(end.real)
    return [
        complex(first_street, start.imag),
        complex(first_street, cross_street),
        complex(last_street, cross_street),
        complex(last_street, end.imag),
    ]


def _snap_to_street(offset_m: float) -> float:
    return round(offset_m / STREET_SPACING_M) * STREET_SPACING_M
