from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from doorstep.accounts.selectors import get_worker, list_workers
from doorstep.accounts.serializers import (
    WorkerQuerySerializer,
    WorkerSerializer,
    WorkerWriteSerializer,
)
from doorstep.accounts.services.profiles import invite_worker, resend_invitation, update_worker
from doorstep.accounts.throttling import throttle_invitation
from doorstep.core.pagination import build_list_response, paginate_queryset
from doorstep.core.permissions import IsCoordinator
from doorstep.core.serializers import ApiErrorSerializer, PageQuerySerializer
from doorstep.core.validation import parse_body, parse_query
from doorstep.core.views import ApiView


class WorkerListView(ApiView):
    permission_classes = [IsCoordinator]

    @extend_schema(
        operation_id="listWorkers",
        parameters=[WorkerQuerySerializer, PageQuerySerializer],
        responses={200: WorkerSerializer(many=True)},
    )
    def get(self, request: Request) -> Response:
        filters = parse_query(request, WorkerQuerySerializer)
        workers = list_workers(coordinator=self.profile, **filters)
        page, next_url = paginate_queryset(request, workers)
        return build_list_response(WorkerSerializer(page, many=True).data, next_url)

    @extend_schema(
        operation_id="createWorker",
        request=WorkerWriteSerializer,
        responses={201: WorkerSerializer},
    )
    def post(self, request: Request) -> Response:
        """Creates an account of either role and mails its invitation."""
        values = parse_body(request, WorkerWriteSerializer)
        worker = invite_worker(org_id=self.profile.org_id, author=self.profile, values=values)
        return Response(WorkerSerializer(worker).data, status=HTTPStatus.CREATED)


class WorkerDetailView(ApiView):
    permission_classes = [IsCoordinator]

    @extend_schema(operation_id="getWorker", responses={200: WorkerSerializer})
    def get(self, request: Request, worker_id: UUID) -> Response:
        worker = get_worker(coordinator=self.profile, worker_id=worker_id)
        return Response(WorkerSerializer(worker).data)

    @extend_schema(
        operation_id="updateWorker",
        request=WorkerWriteSerializer,
        responses={200: WorkerSerializer, 409: ApiErrorSerializer},
    )
    def patch(self, request: Request, worker_id: UUID) -> Response:
        """`email` can change only while the invitation is pending, which mails a new one."""
        values = parse_body(request, WorkerWriteSerializer, partial=True)
        worker = update_worker(coordinator=self.profile, worker_id=worker_id, values=values)
        return Response(WorkerSerializer(worker).data)


class InvitationView(ApiView):
    permission_classes = [IsCoordinator]

    @extend_schema(
        operation_id="resendInvitation",
        request=None,
        responses={202: None, 409: ApiErrorSerializer, 429: ApiErrorSerializer},
    )
    def post(self, request: Request, worker_id: UUID) -> Response:
        worker = get_worker(coordinator=self.profile, worker_id=worker_id)
        throttle_invitation(worker.email)
        resend_invitation(worker)
        return Response(status=HTTPStatus.ACCEPTED)
