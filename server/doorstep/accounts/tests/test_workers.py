import pytest

from doorstep.accounts.tests.auth_requests import (
    deliver_mail,
    post_code,
    receive_code,
    request_code,
)
from doorstep.accounts.tests.factories import WorkerFactory
from doorstep.audit.models import AuditEntry
from doorstep.core.pagination import DEFAULT_PAGE_SIZE
from tests.responses import get_error, get_field_error_codes

PAYLOAD = {"email": "Mei@Example.com", "display_name": "Mei Tan"}


def test_new_worker_has_pending_invitation(coordinator_api_client):
    response = coordinator_api_client.post("/workers", {**PAYLOAD, "phone": ""})

    assert response.status_code == 201
    assert response.json() == {
        "id": response.json()["id"],
        "email": "mei@example.com",
        "display_name": "Mei Tan",
        "phone": None,
        "role": "worker",
        "active": True,
        "invitation_pending": True,
    }


def test_following_the_invitation_ends_pending_state(coordinator_api_client):
    worker_id = coordinator_api_client.post("/workers", PAYLOAD).json()["id"]

    post_code(receive_code())

    assert coordinator_api_client.get(f"/workers/{worker_id}").json()["invitation_pending"] is False


def test_duplicate_email_is_rejected(coordinator_api_client, worker):
    response = coordinator_api_client.post("/workers", {**PAYLOAD, "email": worker.email.upper()})

    assert get_field_error_codes(response) == {"email": "unique"}


def test_phone_needs_a_digit(coordinator_api_client):
    response = coordinator_api_client.post("/workers", {**PAYLOAD, "phone": "none"})

    assert get_field_error_codes(response) == {"phone": "invalid"}


def test_resend_mails_an_invitation(coordinator_api_client, worker):
    coordinator_api_client.post(f"/workers/{worker.id}/invitation")

    assert [message.to for message in deliver_mail()] == [[worker.email]]


def test_disabled_worker_cannot_be_invited(coordinator_api_client, organisation):
    worker = WorkerFactory(org=organisation, active=False)

    response = coordinator_api_client.post(f"/workers/{worker.id}/invitation")

    assert get_error(response) == (409, "invalid_transition")


def test_correcting_pending_email_replaces_the_invitation(coordinator_api_client):
    worker_id = coordinator_api_client.post("/workers", PAYLOAD).json()["id"]
    old_code = receive_code()

    coordinator_api_client.patch(f"/workers/{worker_id}", {"email": "mei.tan@example.com"})

    assert get_error(post_code(old_code)) == (400, "magic_link_expired")
    assert deliver_mail()[-1].to == ["mei.tan@example.com"]


def test_email_is_read_only_after_first_sign_in(coordinator_api_client, worker):
    post_code(request_code(worker))

    response = coordinator_api_client.patch(f"/workers/{worker.id}", {"email": "a@example.com"})

    assert get_field_error_codes(response) == {"email": "read_only"}


def test_update_audits_changed_fields(coordinator_api_client, coordinator, worker):
    payload = {"email": worker.email, "phone": "0491 570 006"}

    coordinator_api_client.patch(f"/workers/{worker.id}", payload)

    entry = AuditEntry.objects.get(subject_id=worker.id, author=coordinator)
    assert (entry.old_values, entry.new_values) == ({"phone": None}, {"phone": "0491 570 006"})


def test_update_is_published(coordinator_api_client, coordinator, worker, capture_frames):
    with capture_frames(coordinator) as frames:
        coordinator_api_client.patch(f"/workers/{worker.id}", {"display_name": "Mei"})

    assert frames == [{"type": "worker.changed", "ids": [str(worker.id)]}]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({"role": "worker"}, ["ana Silva", "Ben Silva"]),
        ({"search": "silva BÉN"}, ["Ben Silva"]),
        ({"search": "%"}, []),
        ({"active": "false"}, ["ana Silva"]),
    ],
)
def test_list_is_filtered(coordinator_api_client, organisation, query, expected_names):
    WorkerFactory(org=organisation, display_name="Ben Silva")
    WorkerFactory(org=organisation, display_name="ana Silva", active=False)

    results = coordinator_api_client.get("/workers", query).json()["results"]

    assert [worker["display_name"] for worker in results] == expected_names


def test_pages_hold_each_worker_once(coordinator_api_client, organisation):
    workers = WorkerFactory.create_batch(DEFAULT_PAGE_SIZE + 1, org=organisation, display_name="A")

    first_page = coordinator_api_client.get("/workers", {"role": "worker"}).json()
    last_page = coordinator_api_client.get(first_page["next"]).json()

    listed_ids = [worker["id"] for worker in first_page["results"] + last_page["results"]]
    assert listed_ids == sorted(str(worker.id) for worker in workers)
    assert last_page["next"] is None
