import pytest

from doorstep.accounts.tests.factories import WorkerFactory
from doorstep.jobs.tests.factories import JobFactory


@pytest.fixture
def job(worker, coordinator):
    return JobFactory(worker=worker, created_by=coordinator, client__access_notes="Key safe 4821")


@pytest.fixture
def other_worker(organisation):
    return WorkerFactory(org=organisation)
