import pytest


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_needs_no_token(api_client, method):
    assert api_client.generic(method, "/health").status_code == 204
