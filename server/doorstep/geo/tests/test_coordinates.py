import math

import pytest

from doorstep.geo.coordinates import EARTH_RADIUS_M, Coordinates, calculate_distance_m


def test_distance_crosses_the_antimeridian():
    distance_m = calculate_distance_m(Coordinates(0, 179.9995), Coordinates(0, -179.9995))

    assert distance_m == pytest.approx(111.2, abs=0.1)


def test_distance_between_antipodes_is_half_the_circumference():
    distance_m = calculate_distance_m(Coordinates(-37.77, 145), Coordinates(37.77, -35))

    assert distance_m == pytest.approx(math.pi * EARTH_RADIUS_M)
