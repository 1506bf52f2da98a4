import logging

import pytest
from celery import shared_task
from django.db import IntegrityError

from doorstep.accounts.tests.factories import WorkerFactory
from doorstep.core.log_formatters import RedactingFormatter

PERSONAL_DATA = "Margaret"

logger = logging.getLogger(__name__)


@pytest.fixture(autouse=True)
def _use_redacting_formatter(caplog):
    original_formatter = caplog.handler.formatter
    caplog.handler.setFormatter(RedactingFormatter())
    yield
    caplog.handler.setFormatter(original_formatter)


@shared_task
def raise_value_error(value):
    raise ValueError(value)


def test_database_error_is_logged_without_row_values(worker, caplog):
    with pytest.raises(IntegrityError, match=worker.email) as error_info:
        WorkerFactory(email=worker.email)

    logger.error("Write failed: %s", error_info.value, exc_info=error_info.value)

    assert "IntegrityError, caused by psycopg.errors.UniqueViolation" in caplog.text
    assert __file__ in caplog.text
    assert worker.email not in caplog.text


def test_task_failure_is_logged_without_arguments(caplog):
    raise_value_error.apply([PERSONAL_DATA])

    assert "ValueError" in caplog.text
    assert PERSONAL_DATA not in caplog.text


def test_query_string_is_omitted(caplog):
    logger.warning("Request %s was killed", f"/clients?search={PERSONAL_DATA}")

    assert caplog.text == "Request /clients?[redacted] was killed\n"
