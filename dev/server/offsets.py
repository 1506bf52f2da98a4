import math

from doorstep.geo.coordinates import EARTH_RADIUS_M, Coordinates


def offset_coordinates(
    origin: Coordinates, *, distance_m: float, bearing_deg: float
) -> Coordinates:
    """Return the point `distance_m` from `origin`. The planar formula holds within a city."""
    angle_deg = math.degrees(distance_m / EARTH_RADIUS_M)
    bearing = math.radians(bearing_deg)
    lat = origin.lat + angle_deg * math.cos(bearing)
    lng = origin.lng + angle_deg * math.sin(bearing) / math.cos(math.radians(origin.lat))
    return Coordinates(lat=round(lat, 6), lng=round(lng, 6))
