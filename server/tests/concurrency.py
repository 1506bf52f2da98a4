from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection, transaction

from tests.polling import TIMEOUT_S, wait_until


def run_concurrently(*functions):
    """Start `functions` together, each on its own database connection, and return their results."""
    barrier = Barrier(len(functions))

    def run_function(function):
        try:
            connection.ensure_connection()
            barrier.wait(TIMEOUT_S)
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def run_interleaved(first, second):
    """Run `first`, and commit it only once `second` is blocked on one of its locks."""
    with ThreadPoolExecutor(1) as executor:
        with transaction.atomic():
            first_result = first()
            future = executor.submit(run_concurrently, second)
            wait_for_blocked_transaction()
        return first_result, future.result()[0]


def wait_for_blocked_transaction():
    wait_until(_is_blocking_another_transaction, "another transaction waits for a lock of this one")


def _is_blocking_another_transaction():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT 1 FROM pg_locks"
            " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
        )
        return cursor.fetchone() is not None
