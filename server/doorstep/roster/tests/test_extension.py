import pytest

from doorstep.accounts.models import Profile, Role
from doorstep.accounts.tests.api_clients import create_api_client
from doorstep.accounts.tests.factories import CoordinatorFactory
from doorstep.jobs.services.checklist import get_task_labels
from doorstep.jobs.tests.factories import JobFactory
from doorstep.roster.tasks import extend_series
from doorstep.roster.tests.builders import (
    get_booked_day_indexes,
    get_date,
    get_local_time,
    get_occurrence_job,
)
from tests.concurrency import run_concurrently


@pytest.fixture
def extend_on_day(move_to_day):
    def run_task(day_index):
        move_to_day(day_index)
        extend_series()

    return run_task


@pytest.fixture
def conflict(post_series, extend_on_day, coordinator_api_client, worker):
    """The occurrence on day 84, which overlaps another job."""
    post_series()
    JobFactory(worker=worker, scheduled_start=get_local_time(84))
    extend_on_day(14)
    [listed_conflict] = list_conflicts(coordinator_api_client)
    return listed_conflict


def list_conflicts(api_client):
    return api_client.get("/series-conflicts").json()["results"]


def test_extension_continues_the_fortnight_to_the_horizon(post_series, extend_on_day):
    post_series(interval_weeks=2)

    for day_index in (7, 14, 21):
        extend_on_day(day_index)

    assert get_booked_day_indexes() == list(range(0, 105, 14))


def test_extension_uses_the_edited_pattern(post_series, edit_following, extend_on_day):
    post_series()
    edit_following(7, hour=13, tasks=[{"label": "Walk"}])

    extend_on_day(1)

    job = get_occurrence_job(84)
    assert (job.scheduled_start, get_task_labels(job)) == (get_local_time(84, hour=13), ["Walk"])


def test_extension_stops_at_the_end_date(post_series, extend_on_day):
    post_series(end_date=get_date(91))

    extend_on_day(30)

    assert get_booked_day_indexes()[-1] == 91


def test_deleted_occurrence_does_not_return(post_series, extend_on_day, coordinator_api_client):
    post_series()
    coordinator_api_client.delete(f"/jobs/{get_occurrence_job(77).id}")

    extend_on_day(1)

    assert get_booked_day_indexes()[-2:] == [70, 84]


@pytest.mark.django_db(transaction=True)
def test_concurrent_runs_book_each_date_once(post_series, move_to_day, coordinator_api_client):
    post_series()
    move_to_day(1)

    run_concurrently(extend_series, extend_series)

    assert get_booked_day_indexes()[-2:] == [77, 84]
    assert list_conflicts(coordinator_api_client) == []


def test_conflict_has_the_start_of_its_occurrence(conflict):
    assert conflict["scheduled_start"] == "2027-06-20T23:00:00Z"


def test_dates_after_a_conflict_are_booked(conflict):
    assert get_booked_day_indexes()[-2:] == [77, 91]


def test_conflict_is_listed_once(conflict, extend_on_day, coordinator_api_client):
    extend_on_day(15)

    assert list_conflicts(coordinator_api_client) == [conflict]


def test_conflict_notifies_the_coordinator(
    post_series, extend_on_day, worker, coordinator, capture_frames
):
    series = post_series().json()
    JobFactory(worker=worker, scheduled_start=get_local_time(84))

    with capture_frames(coordinator) as frames:
        extend_on_day(1)

    assert frames == [{"type": "series.changed", "ids": [series["id"]]}]


def test_worker_who_became_a_coordinator_causes_conflicts(
    post_series, extend_on_day, worker, coordinator_api_client
):
    post_series()
    Profile.objects.filter(id=worker.id).update(role=Role.COORDINATOR)

    extend_on_day(8)

    assert len(list_conflicts(coordinator_api_client)) == 2


def test_dismissed_conflict_is_not_listed(conflict, coordinator_api_client):
    response = coordinator_api_client.post(f"/series-conflicts/{conflict['id']}/dismiss")

    assert (response.status_code, list_conflicts(coordinator_api_client)) == (204, [])


def test_dismissed_date_is_not_booked_by_an_edit(conflict, edit_following, coordinator_api_client):
    coordinator_api_client.post(f"/series-conflicts/{conflict['id']}/dismiss")

    assert edit_following(14, hour=13).status_code == 200
    assert 84 not in get_booked_day_indexes()


def test_edit_to_a_free_time_resolves_the_conflict(
    conflict, edit_following, coordinator_api_client
):
    edit_following(14, hour=13)

    assert 84 in get_booked_day_indexes()
    assert list_conflicts(coordinator_api_client) == []


def test_cancellation_resolves_the_conflict(conflict, cancel_following, coordinator_api_client):
    cancel_following(14)

    assert list_conflicts(coordinator_api_client) == []


def test_archiving_the_client_resolves_the_conflict(conflict, coordinator_api_client):
    coordinator_api_client.patch(f"/clients/{conflict['client_id']}", {"archived": True})

    assert list_conflicts(coordinator_api_client) == []


def test_conflict_is_hidden_from_another_organisation(conflict):
    assert list_conflicts(create_api_client(CoordinatorFactory())) == []


def test_conflict_cannot_be_dismissed_by_another_organisation(conflict):
    api_client = create_api_client(CoordinatorFactory())

    assert api_client.post(f"/series-conflicts/{conflict['id']}/dismiss").status_code == 404


@pytest.mark.parametrize(
    ("url_template", "payload"),
    [("/clients/{client_id}", {"archived": True}), ("/workers/{worker_id}", {"active": False})],
)
def test_archiving_or_disabling_ends_the_series(
    post_series, extend_on_day, coordinator_api_client, url_template, payload
):
    coordinator_api_client.patch(url_template.format(**post_series().json()), payload)

    extend_on_day(14)

    assert get_booked_day_indexes()[-1] == 77
    assert list_conflicts(coordinator_api_client) == []
