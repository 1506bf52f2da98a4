from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from doorstep.core.pagination import build_list_response, paginate_queryset
from doorstep.core.permissions import IsCoordinator
from doorstep.core.serializers import PageQuerySerializer
from doorstep.core.validation import parse_query
from doorstep.core.views import ApiView
from doorstep.jobs.selectors.scope import find_jobs
from doorstep.jobs.selectors.summaries import build_summaries, get_summary_rows
from doorstep.jobs.serializers.requests import JobSummaryQuerySerializer
from doorstep.jobs.serializers.responses import JobSummarySerializer

SUMMARY_PAGE_SIZE = 5000


class JobSummaryListView(ApiView):
    permission_classes = [IsCoordinator]

    @extend_schema(
        operation_id="listJobSummaries",
        parameters=[JobSummaryQuerySerializer, PageQuerySerializer],
        responses=JobSummarySerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        query = parse_query(request, JobSummaryQuerySerializer)
        filters = {name: query[name] for name in ("worker_id", "client_id") if name in query}
        jobs = find_jobs(self.profile, query, include_open=query["include_open"]).filter(**filters)
        rows, next_url = paginate_queryset(request, get_summary_rows(jobs), SUMMARY_PAGE_SIZE)
        return build_list_response(build_summaries(rows), next_url)
