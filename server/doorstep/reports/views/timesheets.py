from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from doorstep.core.pagination import build_list_response, paginate_queryset
from doorstep.core.serializers import PageQuerySerializer, RangeSerializer
from doorstep.core.validation import parse_query
from doorstep.core.views import ApiView
from doorstep.reports.selectors import get_timesheet_rows, get_timesheet_visit_rows
from doorstep.reports.serializers import TimesheetSerializer, TimesheetVisitSerializer

VISIT_PAGE_SIZE = 1000


class TimesheetListView(ApiView):
    @extend_schema(
        operation_id="listTimesheets",
        parameters=[RangeSerializer],
        responses=TimesheetSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """Lists the totals of each worker with a visit in the range. A worker gets their own."""
        query = parse_query(request, RangeSerializer)
        rows = get_timesheet_rows(profile=self.profile, start=query["from"], end=query["to"])
        return build_list_response(rows)


class TimesheetVisitListView(ApiView):
    @extend_schema(
        operation_id="listTimesheetVisits",
        parameters=[RangeSerializer, PageQuerySerializer],
        responses=TimesheetVisitSerializer(many=True),
    )
    def get(self, request: Request, worker_id: UUID) -> Response:
        """Lists the visits behind one worker's totals, oldest first."""
        query = parse_query(request, RangeSerializer)
        rows = get_timesheet_visit_rows(
            profile=self.profile, worker_id=worker_id, start=query["from"], end=query["to"]
        )
        return build_list_response(*paginate_queryset(request, rows, VISIT_PAGE_SIZE))
