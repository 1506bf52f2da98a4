import pytest
from django.core.management import CommandError, call_command

from doorstep.accounts.models import Organisation
from doorstep.accounts.tests.api_clients import create_bearer_client
from doorstep.accounts.tests.auth_requests import post_code, receive_code


def run_command(email):
    call_command("create_organisation", name="Harbour Care", email=email, display_name="Ana")


def test_invitation_signs_in_the_first_coordinator(db):
    run_command("ana@example.com")

    profile = create_bearer_client(post_code(receive_code()).json()["access"]).get("/me").json()

    assert (profile["organisation_name"], profile["role"]) == ("Harbour Care", "coordinator")


def test_invalid_email_is_named(db):
    with pytest.raises(CommandError, match="--email: Enter a valid email address"):
        run_command("ana")


def test_existing_email_creates_no_organisation(worker):
    with pytest.raises(CommandError, match="already has an account"):
        run_command(worker.email)

    assert list(Organisation.objects.all()) == [worker.org]
