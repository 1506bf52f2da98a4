from dataclasses import replace
from unittest.mock import DEFAULT, Mock

import pytest
from django.utils import timezone
from kombu.exceptions import OperationalError

from doorstep.audit.models import AuditEntry
from doorstep.clients.models import Client
from doorstep.clients.services.editing import update_client
from doorstep.clients.services.geocoding import MAX_SWEEP_DURATION, MAX_SWEEP_FAILURE_COUNT
from doorstep.clients.tasks import geocode_client, geocode_pending_clients
from doorstep.clients.tests.factories import ClientFactory
from doorstep.geo.coordinates import Coordinates
from doorstep.geo.geocoder import GeocoderError

pytestmark = pytest.mark.django_db


@pytest.fixture
def post_client(coordinator_api_client, django_capture_on_commit_callbacks):
    def post_and_run_tasks(**values):
        payload = {"name": "Tuan Pham", "address": "4/12 Example St", **values}
        with django_capture_on_commit_callbacks(execute=True):
            response = coordinator_api_client.post("/clients", payload)
        return Client.objects.get(id=response.json()["id"])

    return post_and_run_tasks


def create_pending_client(**values):
    return ClientFactory(lat=None, lng=None, suburb="", next_geocode_at=timezone.now(), **values)


def test_building_match_fills_the_location(post_client, geocode_address):
    client = post_client()

    assert (client.geocode_status, client.suburb) == ("matched", "Fairfield")
    assert client.confirmed_location == geocode_address.return_value.coordinates


def test_suburb_match_has_a_pin_that_needs_confirmation(post_client, geocode_address):
    geocode_address.return_value = replace(geocode_address.return_value, is_building_match=False)

    client = post_client()

    assert (client.geocode_status, client.lat) == ("needs_confirmation", -37.777)
    assert client.confirmed_location is None


def test_unknown_address_is_not_looked_up_again(post_client, geocode_address):
    geocode_address.return_value = None

    client = post_client()
    geocode_pending_clients()

    assert (client.geocode_status, geocode_address.call_count) == ("not_found", 1)


def test_manual_suburb_is_kept(post_client, geocode_address):
    assert post_client(suburb="Westgarth").suburb == "Westgarth"


@pytest.mark.parametrize(
    ("address", "suburb"),
    [("1 High St", "Coburg"), ("1 High St, Coburg", "COBURG"), ("1 High St, Coburg", "")],
)
def test_lookup_names_the_suburb_once(post_client, geocode_address, address, suburb):
    post_client(address=address, suburb=suburb)

    geocode_address.assert_called_once_with("1 High St, Coburg")


def test_manual_pin_is_not_looked_up(post_client, geocode_address):
    post_client(lat=1, lng=2)
    geocode_pending_clients()

    geocode_address.assert_not_called()


@pytest.mark.parametrize(
    ("edit", "expected_location"),
    [({"lat": 1, "lng": 2}, Coordinates(1, 2)), ({"address": "1 New Street"}, None)],
)
def test_edit_during_the_lookup_discards_the_result(
    coordinator, geocode_address, edit, expected_location
):
    client = create_pending_client(org=coordinator.org)

    def edit_client(address):
        update_client(coordinator=coordinator, client_id=client.id, values=edit)
        return DEFAULT

    geocode_address.side_effect = edit_client
    geocode_client(str(client.id))

    assert Client.objects.get().confirmed_location == expected_location


def test_sweep_recovers_from_a_broker_outage(post_client, geocode_address, monkeypatch):
    monkeypatch.setattr(geocode_client, "delay", Mock(side_effect=OperationalError))
    initial_status = post_client().geocode_status

    geocode_pending_clients()

    assert (initial_status, Client.objects.get().geocode_status) == ("pending", "matched")


def test_sweep_recovers_from_a_geocoder_outage(post_client, geocode_address):
    geocode_address.side_effect = [GeocoderError(), DEFAULT]
    initial_status = post_client().geocode_status

    geocode_pending_clients()

    assert (initial_status, Client.objects.get().geocode_status) == ("failed", "matched")


def test_sweep_starts_once_a_geocoder_is_configured(post_client, request):
    initial_status = post_client().geocode_status

    request.getfixturevalue("geocode_address")
    geocode_pending_clients()

    assert (initial_status, Client.objects.get().geocode_status) == ("unavailable", "matched")


def test_sweep_without_a_geocoder_marks_pending_clients_unavailable():
    create_pending_client()

    geocode_pending_clients()

    assert Client.objects.get().geocode_status == "unavailable"


def test_repeated_failure_is_audited_once(geocode_address):
    create_pending_client()
    geocode_address.side_effect = GeocoderError

    geocode_pending_clients()
    geocode_pending_clients()

    assert (geocode_address.call_count, AuditEntry.objects.count()) == (2, 1)


def test_sweep_stops_at_the_failure_limit(geocode_address):
    for _ in range(MAX_SWEEP_FAILURE_COUNT + 1):
        create_pending_client()
    geocode_address.side_effect = GeocoderError

    geocode_pending_clients()

    assert geocode_address.call_count == MAX_SWEEP_FAILURE_COUNT


def test_failing_addresses_are_retried_in_rotation(geocode_address):
    addresses = [create_pending_client().address for _ in range(2 * MAX_SWEEP_FAILURE_COUNT)]
    geocode_address.side_effect = GeocoderError

    for _ in range(4):
        geocode_pending_clients()

    assert [call.args[0] for call in geocode_address.call_args_list] == addresses * 2


def test_sweep_stops_at_the_time_limit(geocode_address, time_machine):
    create_pending_client()
    create_pending_client()
    geocode_address.side_effect = lambda _: time_machine.move_to(
        timezone.now() + MAX_SWEEP_DURATION
    )

    geocode_pending_clients()

    assert geocode_address.call_count == 1
