from http import HTTPStatus

from drf_spectacular.utils import OpenApiResponse, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from doorstep.accounts.models import Profile
from doorstep.core.compiled_query import CompiledQuery
from doorstep.core.permissions import IsCoordinator
from doorstep.core.validation import parse_body
from doorstep.core.views import ApiView
from doorstep.jobs.models import Job
from doorstep.jobs.selectors.details import build_job_details, get_job_rows
from doorstep.jobs.serializers.responses import JobSerializer
from doorstep.visits.serializers.requests import (
    CorrectionWriteSerializer,
    EventWriteSerializer,
    NoteWriteSerializer,
    TaskResultWriteSerializer,
)
from doorstep.visits.services.events import record_visit_event
from doorstep.visits.services.notes import record_correction, record_note
from doorstep.visits.services.task_results import record_task_result
from doorstep.visits.services.writes import WriteResult

JOBS_BY_ID = CompiledQuery(get_job_rows(Job.objects.all()), "id")
WRITE_RESPONSES = {
    200: OpenApiResponse(JobSerializer, "The sender has already stored a record with this id."),
    201: JobSerializer,
}


def build_write_response(profile: Profile, result: WriteResult) -> Response:
    # The write authorised the job, which a former assignee may no longer be able to list.
    job_rows = JOBS_BY_ID.fetch_rows([result.job_id])
    status = HTTPStatus.OK if result.is_replay else HTTPStatus.CREATED
    return Response(build_job_details(profile, job_rows)[0], status=status)


class EventListView(ApiView):
    @extend_schema(
        operation_id="createEvent", request=EventWriteSerializer, responses=WRITE_RESPONSES
    )
    def post(self, request: Request) -> Response:
        """Stores a check-in or check-out from anyone who is, or was, assigned to the job."""
        result = record_visit_event(
            sender=self.profile, **parse_body(request, EventWriteSerializer)
        )
        return build_write_response(self.profile, result)


class TaskResultListView(ApiView):
    @extend_schema(
        operation_id="createTaskResult",
        request=TaskResultWriteSerializer,
        responses=WRITE_RESPONSES,
    )
    def post(self, request: Request) -> Response:
        data = parse_body(request, TaskResultWriteSerializer)
        return build_write_response(self.profile, record_task_result(sender=self.profile, **data))


class NoteListView(ApiView):
    @extend_schema(
        operation_id="createNote", request=NoteWriteSerializer, responses=WRITE_RESPONSES
    )
    def post(self, request: Request) -> Response:
        data = parse_body(request, NoteWriteSerializer)
        return build_write_response(self.profile, record_note(sender=self.profile, **data))


class CorrectionListView(ApiView):
    permission_classes = [IsCoordinator]

    @extend_schema(
        operation_id="createCorrection",
        request=CorrectionWriteSerializer,
        responses=WRITE_RESPONSES,
    )
    def post(self, request: Request) -> Response:
        data = parse_body(request, CorrectionWriteSerializer)
        return build_write_response(
            self.profile, record_correction(coordinator=self.profile, **data)
        )
