from dataclasses import replace
from typing import Any

from django.conf import settings

from doorstep.geo.coordinates import Coordinates, calculate_distance_m
from doorstep.geo.geocoder import GeocoderError, GeocodeResult
from doorstep.geo.http import fetch_response

# Nominatim ranks streets 26 and 27, and house numbers and points of interest 28 to 30.
MIN_BUILDING_RANK = 28
# A building and its address point can be separate results. Further apart, they are two homes.
MAX_DUPLICATE_DISTANCE_M = 100
SUBURB_KEYS = ("suburb", "city_district", "neighbourhood", "village", "town", "city")


class NominatimGeocoder:
    """A client for the search API of the Nominatim server at NOMINATIM_URL."""

    def __init__(self, timeout_s: float = 10) -> None:
        self.timeout_s = timeout_s

    def geocode_address(self, address: str) -> GeocodeResult | None:
        response = fetch_response(
            f"{settings.NOMINATIM_URL.rstrip('/')}/search",
            {"q": address, "format": "jsonv2", "addressdetails": 1, "limit": 2},
            timeout_s=self.timeout_s,
            error_class=GeocoderError,
        )
        try:
            results = [_parse_place(place) for place in response.json()]
        except (ValueError, KeyError, TypeError):
            raise GeocoderError("Nominatim returned a malformed body.") from None
        return _select_best_result(results) if results else None


def _parse_place(place: dict[str, Any]) -> GeocodeResult:
    address_parts = place["address"]
    return GeocodeResult(
        coordinates=Coordinates(lat=float(place["lat"]), lng=float(place["lon"])),
        suburb=next((address_parts[key] for key in SUBURB_KEYS if key in address_parts), ""),
        # The rank alone would accept a bus stop that is named after the street.
        is_building_match=(
            int(place["place_rank"]) >= MIN_BUILDING_RANK and "house_number" in address_parts
        ),
    )


def _select_best_result(results: list[GeocodeResult]) -> GeocodeResult:
    """Return the first result, as a coarse match if the address also exists elsewhere."""
    best, *alternatives = results
    is_ambiguous = any(
        alternative.is_building_match
        and calculate_distance_m(best.coordinates, alternative.coordinates)
        > MAX_DUPLICATE_DISTANCE_M
        for alternative in alternatives
    )
    return replace(best, is_building_match=False) if is_ambiguous else best
