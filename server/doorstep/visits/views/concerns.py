from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from doorstep.core.pagination import build_list_response, paginate_queryset
from doorstep.core.permissions import IsCoordinator
from doorstep.core.serializers import PageQuerySerializer
from doorstep.core.validation import parse_body
from doorstep.core.views import ApiView
from doorstep.visits.selectors.concerns import get_open_concern_rows
from doorstep.visits.serializers.requests import NoteTextSerializer
from doorstep.visits.serializers.responses import OpenConcernSerializer
from doorstep.visits.services.notes import resolve_concern
from doorstep.visits.views.writes import WRITE_RESPONSES, build_write_response


class ConcernListView(ApiView):
    permission_classes = [IsCoordinator]

    @extend_schema(
        operation_id="listConcerns",
        parameters=[PageQuerySerializer],
        responses=OpenConcernSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """Unresolved concerns, newest first."""
        return build_list_response(*paginate_queryset(request, get_open_concern_rows(self.profile)))


class ConcernResolutionView(ApiView):
    permission_classes = [IsCoordinator]

    @extend_schema(
        operation_id="resolveConcern", request=NoteTextSerializer, responses=WRITE_RESPONSES
    )
    def post(self, request: Request, id: UUID) -> Response:
        """Resolves the concern with a new note."""
        data = parse_body(request, NoteTextSerializer)
        result = resolve_concern(coordinator=self.profile, concern_id=id, **data)
        return build_write_response(self.profile, result)
