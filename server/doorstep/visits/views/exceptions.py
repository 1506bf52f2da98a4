from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from doorstep.core.pagination import build_list_response, paginate_queryset
from doorstep.core.permissions import IsCoordinator
from doorstep.core.serializers import (
    ApiErrorSerializer,
    OptionalRangeSerializer,
    PageQuerySerializer,
)
from doorstep.core.validation import parse_body, parse_query
from doorstep.core.views import ApiView
from doorstep.visits.choices import UNRESOLVED_REVIEWS
from doorstep.visits.selectors.exceptions import (
    build_event_time_filter,
    build_flagged_events,
    count_exceptions,
    get_flagged_event_rows,
)
from doorstep.visits.serializers.requests import (
    AcceptanceSerializer,
    EventReviewSerializer,
    ExceptionQuerySerializer,
)
from doorstep.visits.serializers.responses import (
    AcceptanceResultSerializer,
    ExceptionCountsSerializer,
    FlaggedEventSerializer,
)
from doorstep.visits.services.reviews import accept_events, review_event


class ExceptionListView(ApiView):
    permission_classes = [IsCoordinator]

    @extend_schema(
        operation_id="listExceptions",
        parameters=[ExceptionQuerySerializer, PageQuerySerializer],
        responses=FlaggedEventSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """Flagged events, newest first. `from` and `to` bound `occurred_at`."""
        query = parse_query(request, ExceptionQuerySerializer)
        reviews = [query["review"]] if "review" in query else UNRESOLVED_REVIEWS
        events = get_flagged_event_rows(self.profile).filter(
            build_event_time_filter(query), review__in=reviews
        )
        event_rows, next_url = paginate_queryset(request, events)
        return build_list_response(build_flagged_events(event_rows), next_url)


class ExceptionCountsView(ApiView):
    permission_classes = [IsCoordinator]

    @extend_schema(
        operation_id="getExceptionCounts",
        parameters=[OptionalRangeSerializer],
        responses=ExceptionCountsSerializer,
    )
    def get(self, request: Request) -> Response:
        """Counts of unresolved events. `from` and `to` bound `occurred_at`."""
        query = parse_query(request, OptionalRangeSerializer)
        return Response(count_exceptions(self.profile, query))


class ExceptionAcceptanceView(ApiView):
    permission_classes = [IsCoordinator]

    @extend_schema(
        operation_id="acceptExceptions",
        request=AcceptanceSerializer,
        responses=AcceptanceResultSerializer,
    )
    def post(self, request: Request) -> Response:
        """Accepts several events. Skips those that need a correction first."""
        event_ids = parse_body(request, AcceptanceSerializer)["ids"]
        return Response(accept_events(coordinator=self.profile, event_ids=event_ids))


class EventReviewView(ApiView):
    permission_classes = [IsCoordinator]

    @extend_schema(
        operation_id="reviewEvent",
        request=EventReviewSerializer,
        responses={200: FlaggedEventSerializer, 409: ApiErrorSerializer},
    )
    def post(self, request: Request, id: UUID) -> Response:
        data = parse_body(request, EventReviewSerializer)
        review_event(coordinator=self.profile, event_id=id, **data)
        event_row = get_flagged_event_rows(self.profile).get(id=id)
        return Response(build_flagged_events([event_row])[0])
