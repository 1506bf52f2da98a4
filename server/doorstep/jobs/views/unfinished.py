from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from doorstep.core.permissions import IsCoordinator
from doorstep.core.validation import parse_body, parse_query
from doorstep.core.views import ApiView
from doorstep.jobs.selectors.unfinished import get_unfinished_jobs
from doorstep.jobs.serializers.requests import BulkCancellationSerializer, ParticipantSerializer
from doorstep.jobs.serializers.responses import CancelledCountSerializer, UnfinishedJobsSerializer
from doorstep.jobs.services.cancellation import cancel_future_jobs


class UnfinishedJobsView(ApiView):
    permission_classes = [IsCoordinator]

    @extend_schema(
        operation_id="getUnfinishedJobs",
        parameters=[ParticipantSerializer],
        responses=UnfinishedJobsSerializer,
    )
    def get(self, request: Request) -> Response:
        """The jobs that archiving a client or disabling a worker would leave behind."""
        query = parse_query(request, ParticipantSerializer)
        return Response(get_unfinished_jobs(coordinator=self.profile, **query))


class UnfinishedJobsCancellationView(ApiView):
    permission_classes = [IsCoordinator]

    @extend_schema(
        operation_id="cancelUnfinishedJobs",
        request=BulkCancellationSerializer,
        responses=CancelledCountSerializer,
    )
    def post(self, request: Request) -> Response:
        """Cancels the future scheduled jobs of a client or a worker."""
        data = parse_body(request, BulkCancellationSerializer)
        return Response({"cancelled_count": cancel_future_jobs(coordinator=self.profile, **data)})
