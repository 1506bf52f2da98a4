from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.utils.urls import replace_query_param

from doorstep.core.pagination import build_list_response, paginate_queryset
from doorstep.core.serializers import ApiErrorSerializer, PageQuerySerializer
from doorstep.core.validation import parse_body, parse_query
from doorstep.core.views import ApiView
from doorstep.messaging.selectors import (
    count_unread_messages,
    get_message_page,
    get_visible_messages,
    list_threads,
)
from doorstep.messaging.serializers import (
    MessageQuerySerializer,
    MessageSerializer,
    MessageWriteSerializer,
    ReadMarkerSerializer,
    ThreadQuerySerializer,
    ThreadSerializer,
    UnreadCountSerializer,
)
from doorstep.messaging.services import mark_thread_read, send_message


class MessageListView(ApiView):
    @extend_schema(
        operation_id="listMessages",
        parameters=[MessageQuerySerializer],
        responses={200: MessageSerializer(many=True), 404: ApiErrorSerializer},
    )
    def get(self, request: Request) -> Response:
        """Each page is in arrival order. The first is the newest, and `next` is older."""
        query = parse_query(request, MessageQuerySerializer)
        if "ids" in query:
            messages = get_visible_messages(self.profile).filter(id__in=query["ids"])
            page, next_cursor = list(messages.order_by("recorded_at", "sequence")), None
        else:
            page, next_cursor = get_message_page(
                profile=self.profile,
                thread_worker_id=query["thread_worker_id"],
                cursor=query.get("cursor"),
            )
        next_url = None
        if next_cursor is not None:
            next_url = replace_query_param(request.build_absolute_uri(), "cursor", next_cursor)
        return build_list_response(MessageSerializer(page, many=True).data, next_url)

    @extend_schema(
        operation_id="sendMessage",
        request=MessageWriteSerializer,
        responses={200: MessageSerializer, 201: MessageSerializer},
    )
    def post(self, request: Request) -> Response:
        """A repeated `client_msg_id` gets 200 with the stored message."""
        values = parse_body(request, MessageWriteSerializer)
        message, is_created = send_message(sender=self.profile, **values)
        status = HTTPStatus.CREATED if is_created else HTTPStatus.OK
        return Response(MessageSerializer(message).data, status=status)


class ThreadListView(ApiView):
    @extend_schema(
        operation_id="listThreads",
        parameters=[ThreadQuerySerializer, PageQuerySerializer],
        responses=ThreadSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        search = parse_query(request, ThreadQuerySerializer)["search"]
        threads = list_threads(profile=self.profile, search=search)
        page, next_url = paginate_queryset(request, threads)
        return build_list_response(ThreadSerializer(page, many=True).data, next_url)


class UnreadCountView(ApiView):
    @extend_schema(operation_id="getUnreadCount", responses=UnreadCountSerializer)
    def get(self, request: Request) -> Response:
        return Response({"unread_count": count_unread_messages(self.profile)})


class ReadMarkerView(ApiView):
    @extend_schema(
        operation_id="markThreadRead", request=ReadMarkerSerializer, responses={204: None}
    )
    def post(self, request: Request, worker_id: UUID) -> Response:
        message_id = parse_body(request, ReadMarkerSerializer)["message_id"]
        mark_thread_read(reader=self.profile, thread_worker_id=worker_id, message_id=message_id)
        return Response(status=HTTPStatus.NO_CONTENT)
