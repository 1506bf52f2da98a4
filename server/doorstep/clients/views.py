"""Only coordinators use these routes. A worker receives a client as part of a job."""

from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from doorstep.clients.selectors import find_client, get_client, list_clients
from doorstep.clients.serializers import (
    ClientCreateSerializer,
    ClientQuerySerializer,
    ClientSerializer,
    ClientWriteSerializer,
)
from doorstep.clients.services.editing import create_client, update_client
from doorstep.core.pagination import build_list_response, paginate_queryset
from doorstep.core.permissions import IsCoordinator
from doorstep.core.serializers import PageQuerySerializer
from doorstep.core.validation import parse_body, parse_query
from doorstep.core.views import ApiView


class ClientListView(ApiView):
    permission_classes = [IsCoordinator]

    @extend_schema(
        operation_id="listClients",
        parameters=[ClientQuerySerializer, PageQuerySerializer],
        responses=ClientSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """Ordered by name. `ids` replaces the other filters."""
        query = parse_query(request, ClientQuerySerializer)
        clients = list_clients(coordinator=self.profile, **query)
        page, next_url = paginate_queryset(request, clients)
        return build_list_response(ClientSerializer(page, many=True).data, next_url)

    @extend_schema(
        operation_id="createClient",
        request=ClientCreateSerializer,
        responses={200: ClientSerializer, 201: ClientSerializer},
    )
    def post(self, request: Request) -> Response:
        values = parse_body(request, ClientCreateSerializer)
        if "id" in values:
            stored_client = find_client(coordinator=self.profile, client_id=values["id"])
            if stored_client:
                return Response(ClientSerializer(stored_client).data)
        client = create_client(coordinator=self.profile, values=values)
        return Response(ClientSerializer(client).data, status=HTTPStatus.CREATED)


class ClientDetailView(ApiView):
    permission_classes = [IsCoordinator]

    @extend_schema(operation_id="getClient", responses=ClientSerializer)
    def get(self, request: Request, client_id: UUID) -> Response:
        client = get_client(coordinator=self.profile, client_id=client_id)
        return Response(ClientSerializer(client).data)

    @extend_schema(
        operation_id="updateClient", request=ClientWriteSerializer, responses=ClientSerializer
    )
    def patch(self, request: Request, client_id: UUID) -> Response:
        values = parse_body(request, ClientWriteSerializer, partial=True)
        client = update_client(coordinator=self.profile, client_id=client_id, values=values)
        return Response(ClientSerializer(client).data)
