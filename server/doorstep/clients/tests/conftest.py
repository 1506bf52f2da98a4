from unittest.mock import patch

import pytest

from doorstep.geo.coordinates import Coordinates
from doorstep.geo.geocoder import GeocodeResult


@pytest.fixture
def geocode_address(settings):
    """Configures a geocoder, and returns the mock of its `geocode_address`."""
    settings.GEOCODER_CLASS = "doorstep.geo.nominatim.NominatimGeocoder"
    result = GeocodeResult(Coordinates(-37.777, 145.018), "Fairfield", is_building_match=True)
    with patch(f"{settings.GEOCODER_CLASS}.geocode_address", return_value=result) as mock:
        yield mock
