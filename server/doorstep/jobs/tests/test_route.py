import pytest

from doorstep.geo.router import Route, RouterError
from doorstep.jobs.tests.factories import JobFactory
from doorstep.jobs.tests.helpers import update_row
from tests.responses import get_error

ORIGIN = {"lat": -37.8, "lng": 144.9}


class StraightLineRouter:
    def find_route(self, origin, destination):
        return Route(distance_m=1200, duration_s=180, polyline=[origin, destination])


class FailingRouter:
    def find_route(self, origin, destination):
        raise RouterError("OSRM returned HTTP 400.")


@pytest.fixture(autouse=True)
def _use_straight_line_router(settings):
    settings.ROUTER_CLASS = f"{__name__}.StraightLineRouter"


def test_route_leads_from_the_position_to_the_client(worker_api_client, job):
    response = worker_api_client.post(f"/jobs/{job.id}/route", ORIGIN)

    assert response.json() == {
        "distance_m": 1200,
        "duration_s": 180,
        "polyline": [ORIGIN, {"lat": job.client.lat, "lng": job.client.lng}],
    }


@pytest.mark.parametrize("router_class", [None, f"{__name__}.FailingRouter"])
def test_route_is_unavailable_without_a_working_router(
    worker_api_client, job, settings, router_class
):
    settings.ROUTER_CLASS = router_class

    response = worker_api_client.post(f"/jobs/{job.id}/route", ORIGIN)

    assert get_error(response) == (409, "route_unavailable")


def test_route_is_unavailable_to_an_unconfirmed_location(worker_api_client, job):
    update_row(job.client, geocode_status="needs_confirmation")

    response = worker_api_client.post(f"/jobs/{job.id}/route", ORIGIN)

    assert get_error(response) == (409, "route_unavailable")


def test_route_to_another_workers_job_is_not_found(worker_api_client, other_worker):
    job = JobFactory(worker=other_worker)

    assert worker_api_client.post(f"/jobs/{job.id}/route", ORIGIN).status_code == 404
