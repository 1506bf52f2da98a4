import traceback

import pytest

from doorstep.geo.coordinates import Coordinates
from doorstep.geo.osrm import OsrmRouter
from doorstep.geo.router import Route, RouterError

ORIGIN = Coordinates(lat=51.4779, lng=0.00001)
DESTINATION = Coordinates(lat=51.4826, lng=-0.0077)


@pytest.fixture
def route_request(settings, httpserver):
    settings.OSRM_URL = httpserver.url_for("/")
    return httpserver.expect_request(
        "/route/v1/driving/0.000010,51.477900;-0.007700,51.482600",
        query_string={"geometries": "geojson", "overview": "full", "radiuses": "1000;1000"},
    )


def test_route_is_converted_from_longitude_first_order(route_request):
    geometry = {"type": "LineString", "coordinates": [[0.00001, 51.4779], [-0.0077, 51.4826]]}
    route_request.respond_with_json(
        {"code": "Ok", "routes": [{"distance": 912.4, "duration": 143.9, "geometry": geometry}]}
    )

    route = OsrmRouter().find_route(ORIGIN, DESTINATION)

    assert route == Route(distance_m=912.4, duration_s=143.9, polyline=[ORIGIN, DESTINATION])


@pytest.mark.parametrize("code", ["NoRoute", "NoSegment"])
def test_unroutable_points_raise(route_request, code):
    route_request.respond_with_json({"code": code}, status=400)

    with pytest.raises(RouterError, match="HTTP 400"):
        OsrmRouter().find_route(ORIGIN, DESTINATION)


@pytest.mark.parametrize("status_code", [429, 502, 503])
def test_unsuccessful_status_raises_without_the_positions(route_request, status_code):
    route_request.respond_with_data("", status=status_code)

    with pytest.raises(RouterError, match=f"HTTP {status_code}") as error_info:
        OsrmRouter().find_route(ORIGIN, DESTINATION)

    assert "51.4" not in "".join(traceback.format_exception(error_info.value))


@pytest.mark.parametrize("body", ["", "<html></html>", '{"code": "Ok", "routes": []}', "[]"])
def test_body_without_a_route_raises(route_request, body):
    route_request.respond_with_data(body)

    with pytest.raises(RouterError, match="without a valid route"):
        OsrmRouter().find_route(ORIGIN, DESTINATION)


def test_slow_reply_times_out(route_request, blocking_handler):
    route_request.respond_with_handler(blocking_handler)

    with pytest.raises(RouterError, match="Timeout"):
        OsrmRouter(timeout_s=0.3).find_route(ORIGIN, DESTINATION)


def test_unreachable_server_raises(settings, refusing_url):
    settings.OSRM_URL = refusing_url

    with pytest.raises(RouterError, match="Connect"):
        OsrmRouter(timeout_s=1).find_route(ORIGIN, DESTINATION)
