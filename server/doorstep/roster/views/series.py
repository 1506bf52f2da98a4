from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from doorstep.core.pagination import build_list_response, paginate_queryset
from doorstep.core.permissions import IsCoordinator
from doorstep.core.serializers import ApiErrorSerializer, PageQuerySerializer
from doorstep.core.validation import parse_body
from doorstep.core.views import ApiView
from doorstep.jobs.serializers.requests import CancellationSerializer
from doorstep.jobs.serializers.responses import CancelledCountSerializer
from doorstep.roster.definition import SeriesDefinition
from doorstep.roster.selectors.series import get_series, get_unresolved_conflict_rows
from doorstep.roster.serializers import (
    SeriesConflictSerializer,
    SeriesSerializer,
    SeriesUpdateSerializer,
    SeriesWriteSerializer,
)
from doorstep.roster.services.conflicts import dismiss_conflict
from doorstep.roster.services.following import cancel_following_jobs, update_following_jobs
from doorstep.roster.services.series import create_series


class SeriesListView(ApiView):
    permission_classes = [IsCoordinator]

    @extend_schema(
        operation_id="createSeries",
        request=SeriesWriteSerializer,
        responses={201: SeriesSerializer, 409: ApiErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Books a repeating job 12 weeks ahead. A 409 lists the dates that overlap other jobs."""
        data = parse_body(request, SeriesWriteSerializer)
        client_id = data.pop("client_id")
        series = create_series(
            coordinator=self.profile, client_id=client_id, definition=SeriesDefinition(**data)
        )
        return Response(SeriesSerializer(series).data, status=HTTPStatus.CREATED)


class SeriesDetailView(ApiView):
    permission_classes = [IsCoordinator]

    @extend_schema(operation_id="getSeries", responses=SeriesSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        return Response(SeriesSerializer(get_series(coordinator=self.profile, series_id=id)).data)


class FollowingJobsView(ApiView):
    permission_classes = [IsCoordinator]

    @extend_schema(
        operation_id="updateFollowingJobs",
        request=SeriesUpdateSerializer,
        responses={200: SeriesSerializer, 409: ApiErrorSerializer},
    )
    def post(self, request: Request, id: UUID) -> Response:
        """Applies a new pattern to this job and the later unstarted jobs of its series."""
        definition = SeriesDefinition(**parse_body(request, SeriesUpdateSerializer))
        series = update_following_jobs(coordinator=self.profile, job_id=id, definition=definition)
        return Response(SeriesSerializer(series).data)


class FollowingJobsCancellationView(ApiView):
    permission_classes = [IsCoordinator]

    @extend_schema(
        operation_id="cancelFollowingJobs",
        request=CancellationSerializer,
        responses={200: CancelledCountSerializer, 409: ApiErrorSerializer},
    )
    def post(self, request: Request, id: UUID) -> Response:
        """Ends the series and cancels its unstarted jobs from this one on."""
        data = parse_body(request, CancellationSerializer)
        cancelled_count = cancel_following_jobs(coordinator=self.profile, job_id=id, **data)
        return Response({"cancelled_count": cancelled_count})


class SeriesConflictListView(ApiView):
    permission_classes = [IsCoordinator]

    @extend_schema(
        operation_id="listSeriesConflicts",
        parameters=[PageQuerySerializer],
        responses=SeriesConflictSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """Lists the dates that could not be booked when their series was extended."""
        rows = get_unresolved_conflict_rows(self.profile)
        return build_list_response(*paginate_queryset(request, rows))


class SeriesConflictDismissalView(ApiView):
    permission_classes = [IsCoordinator]

    @extend_schema(operation_id="dismissSeriesConflict", request=None, responses={204: None})
    def post(self, request: Request, id: UUID) -> Response:
        dismiss_conflict(coordinator=self.profile, conflict_id=id)
        return Response(status=HTTPStatus.NO_CONTENT)
