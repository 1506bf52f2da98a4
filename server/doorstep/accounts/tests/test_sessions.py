from datetime import timedelta

import pytest
from django.utils import timezone

from doorstep.accounts.models import Profile
from doorstep.accounts.tests.api_clients import create_bearer_client, create_token_pair
from doorstep.accounts.tests.auth_requests import post_login, post_logout, post_refresh
from tests.responses import get_error


def get_me(access_token):
    return create_bearer_client(access_token).get("/me")


def test_login_returns_token_for_the_profile(password_worker, password):
    token_pair = post_login(password_worker.email, password).json()

    assert get_me(token_pair["access"]).json()["id"] == str(password_worker.id)


def test_login_ignores_email_case_and_surrounding_spaces(password_worker, password):
    assert post_login(f" {password_worker.email.upper()} ", password).status_code == 200


def test_login_rejects_wrong_password(password_worker, password):
    response = post_login(password_worker.email, f"{password} ")

    assert get_error(response) == (401, "invalid_credentials")


@pytest.mark.parametrize("active", [True, False])
def test_wrong_password_reply_equals_unknown_email_reply(password_worker, active):
    Profile.objects.update(active=active)

    known_reply = post_login(password_worker.email, "wrong").json()

    assert known_reply == post_login("unknown@example.com", "wrong").json()


def test_login_reports_disabled_account_given_right_password(password_worker, password):
    Profile.objects.update(active=False)

    assert get_error(post_login(password_worker.email, password)) == (403, "account_disabled")


def test_login_ignores_stale_authorization_header(password_worker, password):
    response = post_login(password_worker.email, password, headers={"Authorization": "Bearer x"})

    assert response.status_code == 200


def test_access_token_expires_after_15_minutes(worker, time_machine):
    token_pair = create_token_pair(worker)

    time_machine.move_to(timezone.now() + timedelta(minutes=15))

    assert get_error(get_me(token_pair["access"])) == (401, "not_authenticated")


@pytest.mark.parametrize(("age_days", "expected_status"), [(59, 200), (60, 401)])
def test_refresh_token_lasts_60_days(worker, time_machine, age_days, expected_status):
    token_pair = create_token_pair(worker)

    time_machine.move_to(timezone.now() + timedelta(days=age_days))

    assert post_refresh(token_pair).status_code == expected_status


def test_refresh_can_be_repeated_after_lost_reply(worker):
    token_pair = create_token_pair(worker)
    post_refresh(token_pair)

    assert get_me(post_refresh(token_pair).json()["access"]).status_code == 200


def test_refresh_token_is_not_an_access_token(worker):
    assert get_me(create_token_pair(worker)["refresh"]).status_code == 401


def test_access_token_is_not_a_refresh_token(worker):
    assert post_refresh({"refresh": create_token_pair(worker)["access"]}).status_code == 401


def test_logout_revokes_both_tokens(worker):
    token_pair = create_token_pair(worker)

    post_logout(token_pair)

    assert post_refresh(token_pair).status_code == 401
    assert get_me(token_pair["access"]).status_code == 401


def test_logout_keeps_other_sessions(worker):
    other_token_pair = create_token_pair(worker)

    post_logout(create_token_pair(worker))

    assert post_refresh(other_token_pair).status_code == 200


def test_logout_accepts_invalid_token():
    assert post_logout({"refresh": "invalid"}).status_code == 204
