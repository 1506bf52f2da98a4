from uuid import UUID

from django.db import connection

from doorstep.accounts.models import Profile
from doorstep.geo.coordinates import Coordinates
from doorstep.geo.router import Route, RouterError, get_router
from doorstep.jobs.errors import RouteUnavailableError
from doorstep.jobs.selectors.scope import get_job


def find_job_route(*, profile: Profile, job_id: UUID, origin: Coordinates) -> Route:
    # A route to an unconfirmed pin could lead to the middle of the suburb.
    destination = get_job(profile=profile, job_id=job_id).client.confirmed_location
    if destination is None:
        raise RouteUnavailableError("The client has no confirmed location.")
    router = get_router()
    if router is None:
        raise RouteUnavailableError("No router is configured.")
    if not connection.in_atomic_block:
        # Returns the connection to the pool, so that a slow router cannot block check-ins.
        connection.close()
    try:
        return router.find_route(origin, destination)
    except RouterError as error:
        raise RouteUnavailableError(str(error)) from error
