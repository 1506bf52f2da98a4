from datetime import timedelta

import pytest
from django.utils import timezone

from doorstep.accounts.codes import generate_code
from doorstep.accounts.models import MagicLink, Profile
from doorstep.accounts.services.magic_links import send_invitation
from doorstep.accounts.tests.api_clients import create_bearer_client
from doorstep.accounts.tests.auth_requests import (
    deliver_mail,
    post_code,
    post_magic_link,
    receive_code,
    request_code,
)
from tests.concurrency import run_concurrently
from tests.responses import get_error


def test_code_signs_in(worker):
    token_pair = post_code(request_code(worker)).json()

    assert create_bearer_client(token_pair["access"]).get("/me").json()["id"] == str(worker.id)


def test_request_enqueues_the_mail(worker, mailoutbox, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        post_magic_link(worker.email.upper())

    assert [message.to for message in mailoutbox] == [[worker.email]]


def test_unknown_email_is_accepted_without_mail(db):
    assert post_magic_link("unknown@example.com").status_code == 202
    assert deliver_mail() == []


def test_disabled_account_is_accepted_without_mail(worker):
    Profile.objects.update(active=False)

    assert post_magic_link(worker.email).status_code == 202
    assert deliver_mail() == []


def test_code_is_not_stored(worker):
    code = request_code(worker)

    assert code not in str(MagicLink.objects.values().get())


def test_unknown_code_is_invalid(db):
    assert get_error(post_code(generate_code())) == (400, "magic_link_invalid")


def test_sign_in_link_expires_after_15_minutes(worker, time_machine):
    code = request_code(worker)

    time_machine.move_to(timezone.now() + timedelta(minutes=15))

    assert get_error(post_code(code)) == (400, "magic_link_expired")


@pytest.mark.parametrize(("age_hours", "expected_status"), [(167, 200), (168, 400)])
def test_invitation_lasts_7_days(worker, time_machine, age_hours, expected_status):
    send_invitation(worker)
    code = receive_code()

    time_machine.move_to(timezone.now() + timedelta(hours=age_hours))

    assert post_code(code).status_code == expected_status


def test_new_link_keeps_earlier_link_valid(worker):
    earlier_code = request_code(worker)
    request_code(worker)

    assert post_code(earlier_code).status_code == 200


def test_using_a_link_expires_the_others(worker):
    earlier_code = request_code(worker)
    post_code(request_code(worker))

    assert get_error(post_code(earlier_code)) == (400, "magic_link_expired")


def test_opening_the_page_does_not_consume_the_code(worker, client):
    code = request_code(worker)

    client.get("/magic-link", {"code": code})

    assert post_code(code).status_code == 200


def test_code_cannot_be_used_twice(worker):
    code = request_code(worker)

    post_code(code)

    assert get_error(post_code(code)) == (400, "magic_link_used")


@pytest.mark.django_db(transaction=True)
def test_concurrent_posts_of_one_code_start_one_session(worker):
    code = request_code(worker)

    responses = run_concurrently(*[lambda: post_code(code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]
    assert worker.sessions.count() == 1


def test_page_links_to_the_app(client):
    code = generate_code()

    response = client.get("/magic-link", {"code": code})

    assert f'href="doorstep://magic-link?code={code}"' in response.text


def test_page_omits_malformed_code(client):
    response = client.get("/magic-link", {"code": '"><script>'})

    assert "This link is incomplete" in response.text
    assert "script" not in response.text
