from random import Random

from dev.server.fake_geocoder import SUBURB_CENTRES
from dev.server.offsets import offset_coordinates
from doorstep.clients.models import Client


def build_fix(client: Client, random: Random, distance_m: float | None = None) -> dict[str, float]:
    """Return the location fields of an event `distance_m` from `client`, by default at the door."""
    position = offset_coordinates(
        client.confirmed_location or SUBURB_CENTRES["Coburg"],
        distance_m=random.uniform(5, 45) if distance_m is None else distance_m,
        bearing_deg=random.uniform(60, 130),
    )
    return {"lat": position.lat, "lng": position.lng, "accuracy_m": random.randint(5, 16)}
