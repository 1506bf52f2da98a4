from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from doorstep.core.pagination import build_list_response
from doorstep.core.permissions import IsCoordinator
from doorstep.core.serializers import ApiErrorSerializer
from doorstep.core.validation import parse_body, parse_query
from doorstep.core.views import ApiView
from doorstep.jobs.selectors.scope import get_visible_jobs
from doorstep.jobs.selectors.summaries import build_summaries, get_summary_rows
from doorstep.jobs.serializers.responses import JobSummarySerializer
from doorstep.roster.selectors.candidates import find_reassignment_candidates
from doorstep.roster.serializers import (
    ReassignmentCandidateQuerySerializer,
    ReassignmentCandidateSerializer,
    ReassignmentSerializer,
)
from doorstep.roster.services.reassignment import reassign_selected_jobs


class ReassignmentCandidateListView(ApiView):
    permission_classes = [IsCoordinator]

    @extend_schema(
        operation_id="listReassignmentCandidates",
        parameters=[ReassignmentCandidateQuerySerializer],
        responses=ReassignmentCandidateSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """Lists who could take the jobs `ids`: free workers first, by visits to those clients."""
        job_ids = parse_query(request, ReassignmentCandidateQuerySerializer)["ids"]
        return build_list_response(
            find_reassignment_candidates(coordinator=self.profile, job_ids=job_ids)
        )


class ReassignmentListView(ApiView):
    permission_classes = [IsCoordinator]

    @extend_schema(
        operation_id="reassignJobs",
        request=ReassignmentSerializer,
        responses={200: JobSummarySerializer(many=True), 409: ApiErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Assigns all of the jobs to one worker, or none of them."""
        data = parse_body(request, ReassignmentSerializer)
        reassign_selected_jobs(coordinator=self.profile, **data)
        jobs = get_visible_jobs(self.profile).filter(id__in=data["job_ids"])
        return build_list_response(build_summaries(get_summary_rows(jobs)))
