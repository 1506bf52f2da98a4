from unittest.mock import Mock
from uuid import uuid4

import pytest
from django.db import DatabaseError

from doorstep.audit.models import AuditEntry
from doorstep.clients.models import Client
from doorstep.clients.signals import client_archived
from doorstep.clients.tests.factories import ClientFactory
from tests.responses import get_field_error_codes, get_invalid_fields

PAYLOAD = {"name": "Tuan Pham", "address": "3/82 Station Street"}


@pytest.fixture
def stored_client(organisation):
    return ClientFactory(org=organisation, name="Margaret Hale")


@pytest.fixture
def patch_client(coordinator_api_client, stored_client):
    return lambda **values: coordinator_api_client.patch(f"/clients/{stored_client.id}", values)


def test_new_client_has_the_defaults(coordinator_api_client, organisation, geocode_address):
    response = coordinator_api_client.post("/clients", PAYLOAD)

    assert response.status_code == 201
    assert response.json() == {
        **PAYLOAD,
        "id": str(Client.objects.get().id),
        "org_id": str(organisation.id),
        "suburb": "",
        "lat": None,
        "lng": None,
        "geofence_m": 150,
        "access_notes": "",
        "care_notes": "",
        "archived": False,
        "external_id": "",
        "geocode_status": "pending",
        "has_confirmed_location": False,
    }


def test_repeated_id_creates_one_client(coordinator_api_client, geocode_address):
    payload = {**PAYLOAD, "id": uuid4()}

    responses = [coordinator_api_client.post("/clients", payload) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 200]
    assert Client.objects.get().id == payload["id"]


def test_id_of_a_client_in_another_organisation_is_rejected(coordinator_api_client):
    response = coordinator_api_client.post("/clients", {**PAYLOAD, "id": ClientFactory().id})

    assert response.json()["details"]["id"][0]["code"] == "unique"


def test_zero_is_a_valid_coordinate_for_a_pin(coordinator_api_client):
    body = coordinator_api_client.post("/clients", {**PAYLOAD, "lat": 0, "lng": 0}).json()

    assert (body["lat"], body["lng"], body["has_confirmed_location"]) == (0, 0, True)


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"name": "  "}, "name"),
        ({"name": "A\x00"}, "name"),
        ({"address": "a" * 301}, "address"),
        ({"geofence_m": 49}, "geofence_m"),
        ({"geofence_m": 1001}, "geofence_m"),
        ({"lat": 91, "lng": 0}, "lat"),
        ({"lat": "NaN", "lng": 0}, "lat"),
        ({"lat": 10}, "lng"),
        ({"care_notes": "a" * 2001}, "care_notes"),
    ],
)
def test_invalid_value_names_its_field(patch_client, values, expected_field):
    response = patch_client(**values)

    assert get_invalid_fields(response) == [expected_field]


def test_external_id_is_unique_within_the_organisation(patch_client, organisation):
    ClientFactory(org=organisation, external_id="HCP-1")

    assert get_field_error_codes(patch_client(external_id="HCP-1")) == {"external_id": "unique"}


def test_external_id_can_repeat_across_organisations(patch_client):
    ClientFactory(external_id="HCP-1")

    assert patch_client(external_id="HCP-1").status_code == 200


def test_address_edit_clears_the_location(patch_client, geocode_address):
    body = patch_client(address="1 New Street").json()

    assert (body["lat"], body["suburb"], body["geocode_status"]) == (None, "", "pending")


def test_address_edit_with_a_pin_keeps_the_pin(patch_client):
    body = patch_client(address="1 New Street", lat=-37.7, lng=145.1).json()

    assert (body["lat"], body["lng"], body["geocode_status"]) == (-37.7, 145.1, "manual")


def test_unchanged_address_keeps_the_location(patch_client, stored_client):
    body = patch_client(address=stored_client.address, name="Margaret Lowe").json()

    assert (body["lat"], body["geocode_status"]) == (stored_client.lat, "matched")


def test_sending_the_suggested_pin_confirms_it(patch_client, stored_client):
    Client.objects.update(geocode_status="needs_confirmation")

    body = patch_client(lat=stored_client.lat, lng=stored_client.lng).json()

    assert body["has_confirmed_location"]


def test_creation_is_audited(coordinator_api_client, coordinator):
    client_id = coordinator_api_client.post("/clients", PAYLOAD).json()["id"]

    entry = AuditEntry.objects.get(subject_id=client_id, action="created", author=coordinator)
    assert entry.new_values.items() >= PAYLOAD.items()


def test_edit_audits_only_the_changed_values(patch_client, stored_client, coordinator):
    patch_client(name=stored_client.name, geofence_m=300)

    entry = AuditEntry.objects.get(subject_id=stored_client.id, author=coordinator)
    assert (entry.old_values, entry.new_values) == ({"geofence_m": 150}, {"geofence_m": 300})


def test_edit_without_a_change_is_not_audited(patch_client, stored_client):
    patch_client(name=stored_client.name)

    assert not AuditEntry.objects.exists()


def test_edit_is_published(patch_client, stored_client, coordinator, capture_frames):
    with capture_frames(coordinator) as frames:
        patch_client(geofence_m=300)

    assert frames == [{"type": "client.changed", "ids": [str(stored_client.id)]}]


def test_archiving_twice_sends_one_signal(patch_client, monkeypatch):
    monkeypatch.setattr(client_archived, "send", Mock())

    patch_client(archived=True)
    patch_client(archived=True)

    assert client_archived.send.call_count == 1


def test_database_rejects_deletion(stored_client):
    with pytest.raises(DatabaseError, match="Cannot delete"):
        stored_client.delete()
