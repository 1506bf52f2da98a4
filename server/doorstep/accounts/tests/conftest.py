import secrets

import pytest

from doorstep.accounts.tests.factories import WorkerFactory


@pytest.fixture
def password():
    return secrets.token_urlsafe()


@pytest.fixture
def password_worker(organisation, password):
    return WorkerFactory(org=organisation, password=password)
