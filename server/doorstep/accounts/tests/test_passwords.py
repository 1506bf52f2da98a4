import secrets
from datetime import timedelta

import pytest
from django.utils import timezone

from doorstep.accounts.models import SignInMethod
from doorstep.accounts.tests.api_clients import (
    create_api_client,
    create_bearer_client,
    create_token_pair,
)
from doorstep.accounts.tests.auth_requests import post_code, post_login, post_refresh, request_code
from tests.responses import get_error, get_field_error_codes

NEW_PASSWORD = secrets.token_urlsafe()


def post_password(api_client, **payload):
    return api_client.post("/me/password", {"new_password": NEW_PASSWORD, **payload})


def test_first_password_needs_no_current_password(worker, worker_api_client):
    post_password(worker_api_client)

    assert post_login(worker.email, NEW_PASSWORD).status_code == 200


@pytest.mark.parametrize(
    ("current_password", "expected_code"), [("", "required"), ("wrong", "incorrect")]
)
def test_change_needs_current_password(password_worker, current_password, expected_code):
    response = post_password(create_api_client(password_worker), current_password=current_password)

    assert get_field_error_codes(response) == {"current_password": expected_code}


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 200), (16, 400)])
def test_magic_link_allows_reset_for_15_minutes(password_worker, age_minutes, expected_status):
    api_client = create_api_client(
        password_worker,
        sign_in_method=SignInMethod.MAGIC_LINK,
        created_at=timezone.now() - timedelta(minutes=age_minutes),
    )

    assert post_password(api_client).status_code == expected_status


@pytest.mark.parametrize(
    ("new_password", "expected_code"),
    [
        ("short", "min_length"),
        ("password", "password_too_common"),
        ("730518264907", "password_entirely_numeric"),
        ("example.com", "password_too_similar"),
    ],
)
def test_weak_password_is_rejected(worker_api_client, new_password, expected_code):
    response = post_password(worker_api_client, new_password=new_password)

    assert get_field_error_codes(response) == {"new_password": expected_code}


def test_change_revokes_other_sessions(password_worker, password):
    other_client = create_api_client(password_worker)

    post_password(create_api_client(password_worker), current_password=password)

    assert other_client.get("/me").status_code == 401


def test_change_replaces_callers_refresh_token(worker):
    old_token_pair = create_token_pair(worker)

    new_token_pair = post_password(create_bearer_client(old_token_pair["access"])).json()

    assert post_refresh(old_token_pair).status_code == 401
    assert post_refresh(new_token_pair).status_code == 200


def test_change_expires_magic_links(worker, worker_api_client):
    code = request_code(worker)

    post_password(worker_api_client)

    assert get_error(post_code(code)) == (400, "magic_link_expired")
