from doorstep.accounts.tests.api_clients import create_api_client
from doorstep.accounts.tests.factories import CoordinatorFactory, WorkerFactory
from doorstep.messaging.tests.factories import create_message
from tests.responses import get_invalid_fields


def fetch_threads(api_client, **query):
    return api_client.get("/threads", query).json()["results"]


def fetch_unread_count(api_client):
    return api_client.get("/threads/unread").json()["unread_count"]


def mark_read(api_client, worker, message):
    return api_client.post(f"/threads/{worker.id}/read", {"message_id": message.id})


def test_worker_gets_only_their_own_thread(worker_api_client, worker):
    create_message(WorkerFactory(org=worker.org))

    assert fetch_threads(worker_api_client) == [
        {
            "worker_id": str(worker.id),
            "worker_name": worker.display_name,
            "worker_phone": None,
            "worker_active": True,
            "last_message": None,
            "unread_count": 0,
        }
    ]


def test_inbox_is_ordered_by_latest_message(coordinator_api_client, organisation):
    WorkerFactory(org=organisation, display_name="Ali")
    create_message(WorkerFactory(org=organisation, display_name="Bea"))
    create_message(WorkerFactory(org=organisation, display_name="Dan"))
    create_message(WorkerFactory(display_name="Foreign"))

    threads = fetch_threads(coordinator_api_client)

    assert [thread["worker_name"] for thread in threads] == ["Dan", "Bea", "Ali"]


def test_thread_has_its_last_message_and_unread_count(coordinator_api_client, coordinator, worker):
    create_message(worker)
    create_message(worker, sender=coordinator, body="Thanks")

    [thread] = fetch_threads(coordinator_api_client)

    assert (thread["last_message"]["body"], thread["unread_count"]) == ("Thanks", 1)


def test_search_matches_the_worker_name(coordinator_api_client, worker):
    WorkerFactory(org=worker.org, display_name="Maya Okafor")

    threads = fetch_threads(coordinator_api_client, search="okaf")

    assert [thread["worker_name"] for thread in threads] == ["Maya Okafor"]


def test_each_side_counts_the_other_sides_messages(
    coordinator_api_client, worker_api_client, coordinator, worker
):
    create_message(worker, sender=coordinator)
    create_message(worker)
    create_message(WorkerFactory(org=worker.org))
    create_message(WorkerFactory())

    assert fetch_unread_count(coordinator_api_client) == 2
    assert fetch_unread_count(worker_api_client) == 1


def test_message_after_the_marker_stays_unread(worker_api_client, coordinator, worker):
    messages = [create_message(worker, sender=coordinator) for _ in range(3)]

    response = mark_read(worker_api_client, worker, messages[1])

    assert (response.status_code, fetch_unread_count(worker_api_client)) == (204, 1)


def test_marker_never_moves_back(coordinator_api_client, worker):
    older_message, newer_message = create_message(worker), create_message(worker)

    mark_read(coordinator_api_client, worker, newer_message)
    mark_read(coordinator_api_client, worker, older_message)

    assert fetch_unread_count(coordinator_api_client) == 0


def test_worker_marker_does_not_affect_the_office(
    coordinator_api_client, worker_api_client, worker
):
    mark_read(worker_api_client, worker, create_message(worker))

    assert fetch_unread_count(coordinator_api_client) == 1


def test_coordinators_share_one_marker(coordinator_api_client, worker):
    mark_read(coordinator_api_client, worker, create_message(worker))

    assert fetch_unread_count(create_api_client(CoordinatorFactory(org=worker.org))) == 0


def test_repeated_read_is_published_once(
    coordinator_api_client, coordinator, worker, capture_frames
):
    message = create_message(worker)

    with capture_frames(coordinator) as frames:
        mark_read(coordinator_api_client, worker, message)
        mark_read(coordinator_api_client, worker, message)

    assert frames == [{"type": "worker.changed", "ids": [str(worker.id)]}]


def test_marker_rejects_a_message_of_another_thread(coordinator_api_client, worker):
    other_message = create_message(WorkerFactory(org=worker.org))

    response = mark_read(coordinator_api_client, worker, other_message)

    assert get_invalid_fields(response) == ["message_id"]


def test_worker_cannot_mark_another_thread(worker_api_client, other_worker):
    response = mark_read(worker_api_client, other_worker, create_message(other_worker))

    assert response.status_code == 404
