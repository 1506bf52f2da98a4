import traceback

import pytest

from doorstep.geo.coordinates import Coordinates
from doorstep.geo.geocoder import GeocoderError, GeocodeResult
from doorstep.geo.nominatim import NominatimGeocoder

ADDRESS = "14 Wattle Grove, Northcote"


@pytest.fixture(autouse=True)
def _use_mock_server(settings, httpserver):
    settings.NOMINATIM_URL = httpserver.url_for("/nominatim/")


@pytest.fixture
def search_request(httpserver):
    return httpserver.expect_request("/nominatim/search", method="GET")


def build_place(**overrides):
    return {
        "place_id": 1620612,
        "lat": "-37.7712",
        "lon": "144.9998",
        "category": "place",
        "type": "house",
        "place_rank": 30,
        "address": {"house_number": "14", "suburb": "Northcote", "city": "Melbourne"},
        **overrides,
    }


def test_house_is_a_building_match(search_request):
    search_request.respond_with_json([build_place()])

    result = NominatimGeocoder().geocode_address(ADDRESS)

    assert result == GeocodeResult(Coordinates(-37.7712, 144.9998), "Northcote", True)


def test_request_identifies_the_application(search_request, httpserver):
    search_request.respond_with_json([])

    NominatimGeocoder().geocode_address(ADDRESS)

    request, _ = httpserver.log[-1]
    assert request.headers["User-Agent"] == "Doorstep"


def test_address_is_sent_as_one_query_parameter(search_request, httpserver):
    search_request.respond_with_json([])
    address = "4/12 Ōrākei Rd #2&format=xml"

    NominatimGeocoder().geocode_address(address)

    request, _ = httpserver.log[-1]
    assert request.args.to_dict() == {
        "q": address,
        "format": "jsonv2",
        "addressdetails": "1",
        "limit": "2",
    }


@pytest.mark.parametrize(
    ("place_type", "place_rank"), [("suburb", 19), ("residential", 26), ("bus_stop", 30)]
)
def test_place_without_a_house_number_is_a_coarse_match(search_request, place_type, place_rank):
    place = build_place(type=place_type, place_rank=place_rank, address={"suburb": "Northcote"})
    search_request.respond_with_json([place])

    assert not NominatimGeocoder().geocode_address(ADDRESS).is_building_match


@pytest.mark.parametrize(("second_lat", "expected"), [("-37.7713", True), ("-37.9", False)])
def test_second_house_makes_the_match_coarse_only_if_distant(search_request, second_lat, expected):
    search_request.respond_with_json([build_place(), build_place(lat=second_lat)])

    assert NominatimGeocoder().geocode_address(ADDRESS).is_building_match is expected


@pytest.mark.parametrize(
    ("address_parts", "expected_suburb"),
    [({"city": "Macedon Ranges", "town": "Kyneton"}, "Kyneton"), ({"state": "Victoria"}, "")],
)
def test_suburb_falls_back_to_the_smallest_locality(search_request, address_parts, expected_suburb):
    search_request.respond_with_json([build_place(address=address_parts)])

    assert NominatimGeocoder().geocode_address(ADDRESS).suburb == expected_suburb


def test_empty_list_is_no_match(search_request):
    search_request.respond_with_json([])

    assert NominatimGeocoder().geocode_address(ADDRESS) is None


@pytest.mark.parametrize("status_code", [301, 400, 403, 429, 500, 503])
def test_unsuccessful_status_raises_without_the_address(search_request, status_code):
    search_request.respond_with_json({"error": {"code": status_code}}, status=status_code)

    with pytest.raises(GeocoderError, match=f"HTTP {status_code}") as error_info:
        NominatimGeocoder().geocode_address(ADDRESS)

    assert "Wattle" not in "".join(traceback.format_exception(error_info.value))


@pytest.mark.parametrize("body", ["", "<html></html>", '{"error": "Timeout"}', "[{}]", "null"])
def test_malformed_body_raises(search_request, body):
    search_request.respond_with_data(body)

    with pytest.raises(GeocoderError, match="malformed"):
        NominatimGeocoder().geocode_address(ADDRESS)


def test_slow_reply_times_out(search_request, blocking_handler):
    search_request.respond_with_handler(blocking_handler)

    with pytest.raises(GeocoderError, match="Timeout"):
        NominatimGeocoder(timeout_s=0.3).geocode_address(ADDRESS)


def test_unreachable_server_raises(settings, refusing_url):
    settings.NOMINATIM_URL = refusing_url

    with pytest.raises(GeocoderError, match="Connect"):
        NominatimGeocoder(timeout_s=1).geocode_address(ADDRESS)
