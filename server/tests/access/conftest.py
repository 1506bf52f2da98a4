import pytest
from django.db import transaction

from doorstep.accounts.tests.api_clients import create_bearer_client, create_token_pair
from doorstep.accounts.tests.factories import CoordinatorFactory, WorkerFactory
from tests.access.records import build_bodies


@pytest.fixture
def access_tokens(records):
    organisation = records.worker.org
    profiles = {
        "assigned_worker": records.worker,
        "other_worker": WorkerFactory(org=organisation),
        "coordinator": records.coordinator,
        "foreign_coordinator": CoordinatorFactory(),
        "disabled": CoordinatorFactory(org=organisation, active=False),
    }
    tokens = {caller: create_token_pair(profile)["access"] for caller, profile in profiles.items()}
    return {**tokens, "signed_out": None}


@pytest.fixture
def send_request(records, access_tokens):
    bodies = build_bodies(records)

    def send_and_roll_back(rule, caller):
        api_client = create_bearer_client(access_tokens[caller])
        body = bodies[rule.body_name] if rule.body_name else None
        with transaction.atomic():
            response = getattr(api_client, rule.method.lower())(rule.build_url(records), body)
            transaction.set_rollback(True)
        return response

    return send_and_roll_back
