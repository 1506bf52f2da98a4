from pathlib import Path

from django.test import override_settings

from dev.server.demo.accounts import DEMO_ORG_ID
from dev.server.demo.ids import derive_id
from doorstep.clients.importing.csv_reader import read_rows
from doorstep.clients.importing.row_validation import ClientRowSerializer
from doorstep.clients.models import Client, GeocodeStatus
from doorstep.clients.services.changes import insert_clients
from doorstep.clients.services.editing import build_client
from doorstep.clients.services.geocoding import resolve_client_address

CLIENTS_PATH = Path(__file__).with_name("clients.csv")
# These clients are not looked up, so that every status appears.
FIXED_GEOCODE_STATUSES = {
    "Olga Petrenko": GeocodeStatus.FAILED,
    "Yusuf Demir": GeocodeStatus.PENDING,
    "Winnie Clarke": GeocodeStatus.UNAVAILABLE,
}


@override_settings(GEOCODER_CLASS="dev.server.fake_geocoder.FakeGeocoder")
def seed_clients() -> None:
    clients = []
    for row in read_rows(CLIENTS_PATH.read_text(encoding="utf-8")).values():
        client = build_client(org_id=DEMO_ORG_ID, values=ClientRowSerializer().run_validation(row))
        client.id = derive_id("client", client.name)
        client.geocode_status = FIXED_GEOCODE_STATUSES.get(client.name, client.geocode_status)
        clients.append(client)
    insert_clients(clients, org_id=DEMO_ORG_ID, author=None)

    for client in clients:
        if client.name not in FIXED_GEOCODE_STATUSES:
            resolve_client_address(client.id)
    # Otherwise the periodic sweep would replace the unresolved statuses within a minute.
    Client.objects.filter(org_id=DEMO_ORG_ID).update(next_geocode_at=None)
