from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from doorstep.core.pagination import build_list_response, paginate_queryset
from doorstep.core.permissions import IsCoordinator, IsCoordinatorOrReadOnly
from doorstep.core.serializers import ApiErrorSerializer, PageQuerySerializer, RangeOrIdsSerializer
from doorstep.core.validation import parse_body, parse_query
from doorstep.core.views import ApiView
from doorstep.jobs.selectors.details import build_job_details, get_job_detail, get_job_rows
from doorstep.jobs.selectors.history import get_job_history
from doorstep.jobs.selectors.scope import find_jobs
from doorstep.jobs.serializers.requests import (
    CancellationSerializer,
    JobUpdateSerializer,
    JobWriteSerializer,
)
from doorstep.jobs.serializers.responses import AuditEntrySerializer, JobSerializer
from doorstep.jobs.services.booking import create_job, update_job
from doorstep.jobs.services.cancellation import cancel_job, delete_job


class JobListView(ApiView):
    permission_classes = [IsCoordinatorOrReadOnly]

    @extend_schema(
        operation_id="listJobs",
        parameters=[RangeOrIdsSerializer, PageQuerySerializer],
        responses=JobSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """Jobs in start order. A worker gets one page, with their open visit whatever its date."""
        is_worker = not self.profile.is_coordinator
        query = parse_query(request, RangeOrIdsSerializer)
        jobs = get_job_rows(find_jobs(self.profile, query, include_open=is_worker))
        job_rows, next_url = (list(jobs), None) if is_worker else paginate_queryset(request, jobs)
        return build_list_response(build_job_details(self.profile, job_rows), next_url)

    @extend_schema(
        operation_id="createJob",
        request=JobWriteSerializer,
        responses={201: JobSerializer, 409: ApiErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        job = create_job(coordinator=self.profile, **parse_body(request, JobWriteSerializer))
        return Response(get_job_detail(profile=self.profile, job_id=job.id), HTTPStatus.CREATED)


class JobDetailView(ApiView):
    permission_classes = [IsCoordinatorOrReadOnly]

    @extend_schema(operation_id="getJob", responses=JobSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        return Response(get_job_detail(profile=self.profile, job_id=id))

    @extend_schema(
        operation_id="updateJob",
        request=JobUpdateSerializer,
        responses={200: JobSerializer, 409: ApiErrorSerializer},
    )
    def patch(self, request: Request, id: UUID) -> Response:
        """Edits a scheduled job. `tasks` replaces the checklist. The client cannot change."""
        update_job(coordinator=self.profile, job_id=id, **parse_body(request, JobUpdateSerializer))
        return Response(get_job_detail(profile=self.profile, job_id=id))

    @extend_schema(operation_id="deleteJob", responses={204: None, 409: ApiErrorSerializer})
    def delete(self, request: Request, id: UUID) -> Response:
        """Hides a scheduled job that has no recorded visit. Its row is kept."""
        delete_job(coordinator=self.profile, job_id=id)
        return Response(status=HTTPStatus.NO_CONTENT)


class JobCancellationView(ApiView):
    permission_classes = [IsCoordinator]

    @extend_schema(
        operation_id="cancelJob",
        request=CancellationSerializer,
        responses={200: JobSerializer, 409: ApiErrorSerializer},
    )
    def post(self, request: Request, id: UUID) -> Response:
        data = parse_body(request, CancellationSerializer)
        cancel_job(coordinator=self.profile, job_id=id, **data)
        return Response(get_job_detail(profile=self.profile, job_id=id))


class JobHistoryView(ApiView):
    permission_classes = [IsCoordinator]

    @extend_schema(operation_id="listJobHistory", responses=AuditEntrySerializer(many=True))
    def get(self, request: Request, id: UUID) -> Response:
        """Changes to the job and reviews of its events, oldest first."""
        return build_list_response(get_job_history(coordinator=self.profile, job_id=id))
