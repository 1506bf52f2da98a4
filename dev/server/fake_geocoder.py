from random import Random

from dev.server.offsets import offset_coordinates
from doorstep.geo.coordinates import Coordinates
from doorstep.geo.geocoder import GeocoderError, GeocodeResult

SUBURB_CENTRES = {
    "Northcote": Coordinates(-37.7712, 144.9998),
    "Brunswick": Coordinates(-37.7667, 144.9612),
    "Fairfield": Coordinates(-37.7770, 145.0180),
    "Thornbury": Coordinates(-37.7570, 145.0050),
    "Coburg": Coordinates(-37.7440, 144.9660),
    "Preston": Coordinates(-37.7420, 145.0070),
    "Fitzroy North": Coordinates(-37.7830, 144.9840),
    "Carlton North": Coordinates(-37.7850, 144.9720),
    "Clifton Hill": Coordinates(-37.7890, 144.9970),
    "Alphington": Coordinates(-37.7790, 145.0300),
}
SUBURB_RADIUS_M = 600


class FakeGeocoder:
    """Maps each address to a fixed point in Melbourne's inner north.

    An address that contains "Nowhere" has no match, one that contains "Outage" raises
    GeocoderError, and one that contains "Example St" or has no digit matches only a suburb.
    """

    def geocode_address(self, address: str) -> GeocodeResult | None:
        normalized_address = " ".join(address.casefold().split())
        if "outage" in normalized_address:
            raise GeocoderError("FakeGeocoder simulates a failure for this address.")
        if "nowhere" in normalized_address:
            return None

        random = Random(normalized_address)
        named_suburbs = [name for name in SUBURB_CENTRES if name.casefold() in normalized_address]
        suburb = random.choice(named_suburbs or list(SUBURB_CENTRES))
        has_house_number = any(character.isdigit() for character in normalized_address)
        if "example st" in normalized_address or not has_house_number:
            return GeocodeResult(SUBURB_CENTRES[suburb], suburb, is_building_match=False)

        coordinates = offset_coordinates(
            SUBURB_CENTRES[suburb],
            distance_m=random.uniform(0, SUBURB_RADIUS_M),
            bearing_deg=random.uniform(0, 360),
        )
        return GeocodeResult(coordinates, suburb, is_building_match=True)
