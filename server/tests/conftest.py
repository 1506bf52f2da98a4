import pytest

from tests.access.records import create_records


@pytest.fixture
def records(db):
    return create_records()
