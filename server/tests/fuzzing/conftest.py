import pytest
from django.db import connection, transaction

from doorstep.accounts.tests.api_clients import create_api_client
from tests.fuzzing.api_request import create_valid_requests
from tests.fuzzing.schema import OPERATIONS, validate_response


@pytest.fixture(params=OPERATIONS, ids=lambda operation: operation.label)
def operation(request):
    return request.param


@pytest.fixture
def valid_requests(operation, records):
    return create_valid_requests(operation, records)


@pytest.fixture
def send_and_validate(operation, records, django_capture_on_commit_callbacks):
    """Send a request as each role, hold the replies to the schema, and return their statuses."""
    api_clients = [create_api_client(records.worker), create_api_client(records.coordinator)]

    @transaction.atomic
    def send_and_roll_back(api_client, api_request):
        with django_capture_on_commit_callbacks(execute=True):
            response = api_client.generic(
                operation.method.upper(),
                api_request.build_url(),
                api_request.encode_body(),
                content_type="application/json",
            )
        # A commit would check the deferred foreign keys.
        connection.check_constraints()
        transaction.set_rollback(True)
        validate_response(operation, response)
        return response.status_code

    def send_as_each_role(api_request):
        statuses = {client: send_and_roll_back(client, api_request) for client in api_clients}
        # The role is checked before any input is read, so more requests would get the same 403.
        api_clients[:] = [client for client, status in statuses.items() if status != 403]
        return list(statuses.values())

    return send_as_each_role
