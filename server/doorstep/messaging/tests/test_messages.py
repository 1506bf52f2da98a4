from datetime import timedelta

import pytest
from django.db import DatabaseError
from django.utils import timezone

from doorstep.accounts.models import Role
from doorstep.accounts.tests.factories import WorkerFactory
from doorstep.messaging.models import Message
from doorstep.messaging.selectors import MESSAGE_PAGE_SIZE
from doorstep.messaging.tests.factories import build_message_payload, create_message
from tests.responses import get_invalid_fields


def get_bodies(page):
    return [message["body"] for message in page["results"]]


def fetch_thread_page(api_client, worker):
    return api_client.get("/messages", {"thread_worker_id": worker.id}).json()


def test_sent_message_is_listed_for_the_office(worker_api_client, coordinator_api_client, worker):
    response = worker_api_client.post("/messages", build_message_payload(worker))

    assert (response.status_code, response.json()["sender_name"]) == (201, worker.display_name)
    assert fetch_thread_page(coordinator_api_client, worker)["results"] == [response.json()]


def test_replay_returns_the_stored_message(worker_api_client, worker):
    payload = build_message_payload(worker)
    first_response = worker_api_client.post("/messages", payload)

    response = worker_api_client.post("/messages", {**payload, "body": "Changed"})

    assert (response.status_code, response.json()) == (200, first_response.json())


def test_client_msg_id_of_another_sender_is_no_replay(worker_api_client, worker):
    foreign_message = create_message(WorkerFactory(), body="Private")
    payload = build_message_payload(worker, client_msg_id=foreign_message.client_msg_id)

    response = worker_api_client.post("/messages", payload)

    assert (response.status_code, response.json()["body"]) == (201, payload["body"])


@pytest.mark.parametrize(
    ("character", "length", "expected_status"),
    [("🙂", 1000, 201), ("a", 1001, 400), (" ", 3, 400), ("\x00", 1, 400)],
)
def test_body_holds_1_to_1000_code_points(
    worker_api_client, worker, character, length, expected_status
):
    payload = build_message_payload(worker, body=character * length)

    assert worker_api_client.post("/messages", payload).status_code == expected_status


def test_worker_cannot_write_to_another_thread(worker_api_client, organisation):
    payload = build_message_payload(WorkerFactory(org=organisation))

    response = worker_api_client.post("/messages", payload)

    assert get_invalid_fields(response) == ["thread_worker_id"]


def test_coordinator_cannot_write_to_another_organisation(coordinator_api_client):
    payload = build_message_payload(WorkerFactory())

    assert coordinator_api_client.post("/messages", payload).status_code == 400


def test_message_queued_before_a_promotion_is_stored(worker_api_client, worker):
    worker.role = Role.COORDINATOR
    worker.save()

    assert worker_api_client.post("/messages", build_message_payload(worker)).status_code == 201


def test_worker_cannot_read_another_thread(worker_api_client, organisation):
    page = fetch_thread_page(worker_api_client, WorkerFactory(org=organisation))

    assert page["code"] == "not_found"


def test_ids_are_limited_to_the_callers_thread(worker_api_client, worker):
    own_message = create_message(worker, body="Own")
    other_message = create_message(WorkerFactory(org=worker.org), body="Other")

    response = worker_api_client.get("/messages", {"ids": f"{own_message.id},{other_message.id}"})

    assert get_bodies(response.json()) == ["Own"]


def test_list_requires_a_filter(coordinator_api_client):
    assert coordinator_api_client.get("/messages").status_code == 400


def test_messages_are_ordered_by_arrival(worker_api_client, worker):
    create_message(worker, body="First")
    create_message(worker, body="Second", sent_at=timezone.now() - timedelta(hours=3))

    assert get_bodies(fetch_thread_page(worker_api_client, worker)) == ["First", "Second"]


def test_new_message_does_not_shift_the_older_page(worker_api_client, worker):
    bodies = [
        create_message(worker, body=str(index)).body for index in range(MESSAGE_PAGE_SIZE + 2)
    ]
    newest_page = fetch_thread_page(worker_api_client, worker)
    create_message(worker)

    older_page = worker_api_client.get(newest_page["next"]).json()

    assert get_bodies(older_page) + get_bodies(newest_page) == bodies
    assert older_page["next"] is None


@pytest.mark.parametrize("recipient_fixture", ["worker", "coordinator"])
def test_message_is_published_to_both_sides(request, worker, capture_frames, recipient_fixture):
    with capture_frames(request.getfixturevalue(recipient_fixture)) as frames:
        message = create_message(worker)

    assert frames == [{"type": "message.changed", "ids": [str(message.id)]}]


def test_message_is_not_published_to_another_worker(worker, capture_frames):
    with capture_frames(WorkerFactory(org=worker.org)) as frames:
        create_message(worker)

    assert frames == []


def test_database_rejects_an_edit(worker):
    create_message(worker)

    with pytest.raises(DatabaseError, match="Cannot update"):
        Message.objects.update(body="Edited")
