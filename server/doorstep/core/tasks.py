import logging
from typing import Any

from celery import Task
from django.db import transaction
from kombu.exceptions import OperationalError
from redis import RedisError

logger = logging.getLogger(__name__)


def enqueue_on_commit(task: "Task[..., Any]", *args: object) -> None:
    """Enqueue `task(*args)` after the commit. A broker outage is logged and loses the task."""

    def enqueue_task() -> None:
        try:
            task.delay(*args)
        except (OperationalError, RedisError) as error:
            logger.warning("Could not enqueue %s: %s.", task.name, type(error).__name__)

    transaction.on_commit(enqueue_task)
