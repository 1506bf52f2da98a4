from dataclasses import dataclass
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

from doorstep.geo.coordinates import Coordinates


class GeocoderError(Exception):
    """The lookup failed and may succeed later. The message never contains the address."""


@dataclass(frozen=True)
class GeocodeResult:
    coordinates: Coordinates
    suburb: str
    is_building_match: bool


class Geocoder(Protocol):
    def geocode_address(self, address: str) -> GeocodeResult | None:
        """Return the best match for `address`, or None without one. Raises GeocoderError."""


def get_geocoder() -> Geocoder | None:
    """Return an instance of GEOCODER_CLASS, or None if the setting is empty."""
    return import_string(settings.GEOCODER_CLASS)() if settings.GEOCODER_CLASS else None
