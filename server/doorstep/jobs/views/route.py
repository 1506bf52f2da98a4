from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from doorstep.core.serializers import ApiErrorSerializer
from doorstep.core.validation import parse_body
from doorstep.core.views import ApiView
from doorstep.geo.coordinates import Coordinates
from doorstep.jobs.selectors.route import find_job_route
from doorstep.jobs.serializers.route import CoordinatesSerializer, RouteSerializer


class JobRouteView(ApiView):
    @extend_schema(
        operation_id="findJobRoute",
        request=CoordinatesSerializer,
        responses={200: RouteSerializer, 409: ApiErrorSerializer},
    )
    def post(self, request: Request, id: UUID) -> Response:
        """The route to the client. The position goes in the body to stay out of access logs."""
        origin = Coordinates(**parse_body(request, CoordinatesSerializer))
        route = find_job_route(profile=self.profile, job_id=id, origin=origin)
        return Response(RouteSerializer(route).data)
