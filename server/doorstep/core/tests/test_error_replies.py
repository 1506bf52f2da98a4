from unittest.mock import patch

import pytest
from django.db import OperationalError
from rest_framework import serializers

from doorstep.core.error_handlers import handle_api_exception
from doorstep.core.views import ApiView, HealthView
from tests.responses import get_error, get_field_error_codes


def post_worker(api_client, body, content_type="application/json"):
    return api_client.post("/workers", body, content_type=content_type)


def test_unknown_path_is_not_found(api_client):
    assert get_error(api_client.get("/unknown")) == (404, "not_found")


def test_unknown_method_is_not_allowed(api_client):
    assert get_error(api_client.put("/health")) == (405, "method_not_allowed")


def test_unknown_host_is_a_bad_request(api_client, settings):
    settings.SECURE_SSL_REDIRECT = True

    response = api_client.get("/health", headers={"Host": "other.example.com"})

    assert get_error(response) == (400, "validation_error")


@pytest.mark.parametrize(
    ("exception", "expected_error"),
    [(RuntimeError, (500, "server_error")), (OperationalError, (503, "service_unavailable"))],
)
def test_failure_is_reported_as_json(api_client, exception, expected_error):
    api_client.raise_request_exception = False

    with patch.object(HealthView, "get", side_effect=exception):
        assert get_error(api_client.get("/health")) == expected_error


def test_oversized_body_is_refused(coordinator_api_client):
    response = post_worker(coordinator_api_client, b" " * (ApiView.max_body_bytes + 1))

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize(
    "body",
    [b"{", b"[]", b"null", b"\xff", b'{"a": NaN}', pytest.param(b"[" * 100_000, id="nested")],
)
def test_malformed_body_is_a_validation_error(coordinator_api_client, body):
    assert "non_field_errors" in get_field_error_codes(post_worker(coordinator_api_client, body))


def test_form_body_is_a_validation_error(coordinator_api_client):
    response = post_worker(coordinator_api_client, b"a=1", "application/x-www-form-urlencoded")

    assert get_field_error_codes(response) == {"non_field_errors": "unsupported_media_type"}


@pytest.mark.parametrize("field", ["display_name", "email", "role"])
@pytest.mark.parametrize("escape", [r"\u0000", r"\ud800"])
def test_unstorable_character_names_its_field(coordinator_api_client, field, escape):
    response = post_worker(coordinator_api_client, f'{{"{field}": "a{escape}"}}')

    assert get_field_error_codes(response)[field] != "required"


def test_nested_field_has_dotted_name():
    class TaskSerializer(serializers.Serializer):
        label = serializers.CharField()

    class JobSerializer(serializers.Serializer):
        tasks = TaskSerializer(many=True)

    with pytest.raises(serializers.ValidationError) as error_info:
        JobSerializer(data={"tasks": [{"label": "Lunch"}, {}]}).is_valid(raise_exception=True)

    assert list(handle_api_exception(error_info.value, {}).data["details"]) == ["tasks.1.label"]


def test_replies_are_not_cacheable(worker_api_client):
    assert worker_api_client.get("/me")["Cache-Control"] == "no-store"
