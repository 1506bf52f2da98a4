import pytest

from doorstep.accounts.tests.api_clients import create_token_pair
from doorstep.accounts.tests.factories import CoordinatorFactory, WorkerFactory
from tests.access.records import create_records


@pytest.fixture
def records(db):
    return create_records()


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
