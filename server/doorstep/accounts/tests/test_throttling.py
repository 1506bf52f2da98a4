import pytest
from django.utils import timezone

from doorstep.accounts.tests.api_clients import create_bearer_client
from doorstep.accounts.tests.auth_requests import (
    post_code,
    post_login,
    post_magic_link,
    request_code,
)
from doorstep.accounts.throttling import (
    MAX_MAILS_PER_ACCOUNT,
    MAX_PASSWORD_FAILURES_PER_ACCOUNT,
    MAX_REQUESTS_PER_IP_ADDRESS,
    THROTTLE_WINDOW,
)
from tests.concurrency import run_concurrently
from tests.responses import get_error


def fail_logins(email, count=MAX_PASSWORD_FAILURES_PER_ACCOUNT):
    for index in range(count):
        response = post_login(email, "wrong", headers={"X-Forwarded-For": f"192.0.2.{index}"})
        assert response.status_code == 401


def test_account_is_throttled_across_ip_addresses(password_worker, password):
    fail_logins(password_worker.email)

    response = post_login(password_worker.email, password)

    assert get_error(response) == (429, "throttled")
    assert 0 < int(response["Retry-After"]) <= THROTTLE_WINDOW.total_seconds()


def test_unknown_email_is_throttled_like_an_account(db):
    fail_logins("unknown@example.com")

    assert post_login("unknown@example.com", "wrong").status_code == 429


def test_throttle_ends_with_the_window(password_worker, password, time_machine):
    fail_logins(password_worker.email)

    time_machine.move_to(timezone.now() + THROTTLE_WINDOW)

    assert post_login(password_worker.email, password).status_code == 200


def test_successful_logins_are_not_counted(password_worker, password):
    for _ in range(MAX_PASSWORD_FAILURES_PER_ACCOUNT):
        post_login(password_worker.email, password)

    assert post_login(password_worker.email, password).status_code == 200


def test_ip_address_is_throttled_despite_client_supplied_forwarding_header(db):
    statuses = [
        post_login(
            f"user{index}@example.com",
            "wrong",
            headers={"X-Forwarded-For": f"192.0.2.{index}, 198.51.100.1"},
        ).status_code
        for index in range(MAX_REQUESTS_PER_IP_ADDRESS + 1)
    ]

    assert statuses == [401] * MAX_REQUESTS_PER_IP_ADDRESS + [429]


@pytest.mark.django_db(transaction=True)
def test_concurrent_attempts_cannot_exceed_the_limit(password_worker):
    fail_logins(password_worker.email, MAX_PASSWORD_FAILURES_PER_ACCOUNT - 1)

    statuses = run_concurrently(
        *[lambda: post_login(password_worker.email, "wrong").status_code] * 5
    )

    assert statuses.count(429) >= 4


def test_throttled_user_can_reset_password_by_magic_link(password_worker, password):
    fail_logins(password_worker.email)
    api_client = create_bearer_client(post_code(request_code(password_worker)).json()["access"])

    assert api_client.post("/me/password", {"new_password": password}).status_code == 200


def test_magic_link_requests_are_throttled(worker):
    statuses = [post_magic_link(worker.email).status_code for _ in range(MAX_MAILS_PER_ACCOUNT + 1)]

    assert statuses == [202] * MAX_MAILS_PER_ACCOUNT + [429]


def test_invitations_are_throttled(worker, coordinator_api_client):
    path = f"/workers/{worker.id}/invitation"

    statuses = [
        coordinator_api_client.post(path).status_code for _ in range(MAX_MAILS_PER_ACCOUNT + 1)
    ]

    assert statuses == [202] * MAX_MAILS_PER_ACCOUNT + [429]
