from contextlib import suppress

import pytest

from doorstep.accounts.errors import LastCoordinatorError
from doorstep.accounts.models import Profile
from doorstep.accounts.services.profiles import update_worker
from doorstep.accounts.tests.api_clients import create_token_pair
from doorstep.accounts.tests.auth_requests import post_code, post_login, post_refresh, request_code
from doorstep.accounts.tests.factories import CoordinatorFactory
from tests.concurrency import run_concurrently
from tests.responses import get_error


@pytest.fixture
def set_active(coordinator_api_client):
    def patch_active(profile, active):
        return coordinator_api_client.patch(f"/workers/{profile.id}", {"active": active})

    return patch_active


def test_refresh_reports_disabled_account(worker, set_active):
    token_pair = create_token_pair(worker)

    set_active(worker, False)

    assert get_error(post_refresh(token_pair)) == (403, "account_disabled")


def test_magic_link_reports_disabled_account(worker, set_active):
    code = request_code(worker)

    set_active(worker, False)

    assert get_error(post_code(code)) == (403, "account_disabled")


def test_enabling_does_not_restore_tokens(worker, set_active):
    token_pair = create_token_pair(worker)

    set_active(worker, False)
    set_active(worker, True)

    assert post_refresh(token_pair).status_code == 401


def test_enabling_does_not_restore_magic_links(worker, set_active):
    code = request_code(worker)

    set_active(worker, False)
    set_active(worker, True)

    assert get_error(post_code(code)) == (400, "magic_link_expired")


def test_enabled_worker_can_sign_in_again(password_worker, password, set_active):
    set_active(password_worker, False)

    set_active(password_worker, True)

    assert post_login(password_worker.email, password).status_code == 200


@pytest.mark.parametrize("payload", [{"active": False}, {"role": "worker"}])
def test_last_active_coordinator_is_kept(coordinator_api_client, coordinator, payload):
    CoordinatorFactory(org=coordinator.org, active=False)

    response = coordinator_api_client.patch(f"/workers/{coordinator.id}", payload)

    assert get_error(response) == (409, "last_coordinator")
    assert coordinator_api_client.get("/workers").status_code == 200


@pytest.mark.django_db(transaction=True)
def test_two_coordinators_cannot_disable_each_other(organisation):
    first, second = CoordinatorFactory.create_batch(2, org=organisation)

    def disable_profile(coordinator, profile):
        with suppress(LastCoordinatorError):
            update_worker(coordinator=coordinator, worker_id=profile.id, values={"active": False})

    run_concurrently(lambda: disable_profile(first, second), lambda: disable_profile(second, first))

    assert Profile.objects.filter(active=True).count() == 1
