from threading import Event

import pytest

from doorstep.jobs.models import JobSeries
from doorstep.jobs.services.availability import lock_bookable_worker
from doorstep.roster.services import occurrences
from doorstep.roster.tasks import extend_series
from doorstep.roster.tests.builders import get_booked_day_indexes
from tests.concurrency import run_concurrently, wait_for_blocked_transaction
from tests.polling import TIMEOUT_S

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def disable_worker_mid_write(post_series, coordinator_api_client, worker, monkeypatch):
    """Creates a series. The result disables its worker while a writer holds only the series."""
    post_series()
    series_locked = Event()

    def lock_worker_after_delay(**kwargs):
        series_locked.set()
        wait_for_blocked_transaction()
        return lock_bookable_worker(**kwargs)

    def disable_worker():
        series_locked.wait(TIMEOUT_S)
        return coordinator_api_client.patch(f"/workers/{worker.id}", {"active": False})

    monkeypatch.setattr(occurrences, "lock_bookable_worker", lock_worker_after_delay)
    return disable_worker


def test_disabling_during_an_edit_does_not_deadlock(disable_worker_mid_write, edit_following):
    responses = run_concurrently(disable_worker_mid_write, lambda: edit_following(7, hour=13))

    assert [response.status_code for response in responses] == [200, 200]
    assert JobSeries.objects.get().end_date is not None


def test_disabling_during_an_extension_does_not_deadlock(disable_worker_mid_write, move_to_day):
    move_to_day(1)

    response, _ = run_concurrently(disable_worker_mid_write, extend_series)

    assert (response.status_code, get_booked_day_indexes()[-1]) == (200, 84)
