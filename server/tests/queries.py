from django.db import connection
from django.test.utils import CaptureQueriesContext


def count_queries(send_request, *args, **kwargs):
    """Return the number of queries that the successful request `send_request` runs."""
    with CaptureQueriesContext(connection) as queries:
        response = send_request(*args, **kwargs)
    assert response.status_code < 300, response.text
    return len(queries)
