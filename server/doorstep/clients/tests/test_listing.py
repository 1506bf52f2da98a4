import pytest

from doorstep.clients.models import Client
from doorstep.clients.tests.factories import ClientFactory
from doorstep.core.pagination import DEFAULT_PAGE_SIZE


def fetch_names(api_client, **query):
    return [client["name"] for client in api_client.get("/clients", query).json()["results"]]


def test_list_is_ordered_by_name_ignoring_case(coordinator_api_client, organisation):
    for name in ("Walter Brandt", "de Vries", "Ada Berg"):
        ClientFactory(org=organisation, name=name)

    assert fetch_names(coordinator_api_client) == ["Ada Berg", "de Vries", "Walter Brandt"]


@pytest.mark.parametrize(("query", "expected"), [({}, "Current"), ({"archived": "true"}, "Former")])
def test_archived_clients_are_listed_separately(
    coordinator_api_client, organisation, query, expected
):
    ClientFactory(org=organisation, name="Current")
    ClientFactory(org=organisation, name="Former", archived=True)

    assert fetch_names(coordinator_api_client, **query) == [expected]


@pytest.mark.parametrize("search", ["pham tuan", "STATION", "fairf", "hcp-77", "100%"])
def test_search_matches_every_word(coordinator_api_client, organisation, search):
    ClientFactory(org=organisation, name="Linh Pham")
    ClientFactory(
        org=organisation,
        name="Tuan Pham",
        address="3/82 Station Street",
        suburb="Fairfield",
        external_id="HCP-77 100%",
    )

    assert fetch_names(coordinator_api_client, search=search) == ["Tuan Pham"]


@pytest.mark.parametrize("search", ["zoe", "O\N{RIGHT SINGLE QUOTATION MARK}Rourke"])
def test_search_ignores_accents_and_apostrophe_style(coordinator_api_client, organisation, search):
    ClientFactory(org=organisation, name="Zoë O'Rourke")

    assert fetch_names(coordinator_api_client, search=search) == ["Zoë O'Rourke"]


def test_ids_filter_includes_archived_clients(coordinator_api_client, organisation):
    ClientFactory(org=organisation)
    archived_client = ClientFactory(org=organisation, archived=True)

    assert fetch_names(coordinator_api_client, ids=archived_client.id) == [archived_client.name]


def test_ids_filter_excludes_other_organisations(coordinator_api_client):
    assert fetch_names(coordinator_api_client, ids=ClientFactory().id) == []


def test_pages_cover_clients_with_equal_names_once(coordinator_api_client, organisation):
    client_count = DEFAULT_PAGE_SIZE + 5
    Client.objects.bulk_create(ClientFactory.build_batch(client_count, org=organisation, name="A"))

    first_page = coordinator_api_client.get("/clients").json()
    last_page = coordinator_api_client.get(first_page["next"]).json()

    assert len({row["id"] for row in first_page["results"] + last_page["results"]}) == client_count
    assert last_page["next"] is None


@pytest.mark.parametrize("method", ["get", "patch"])
def test_client_of_another_organisation_is_not_found(coordinator_api_client, method):
    response = getattr(coordinator_api_client, method)(f"/clients/{ClientFactory().id}")

    assert response.status_code == 404


@pytest.mark.parametrize("path", ["/clients", "/clients/{id}"])
def test_worker_cannot_read_clients_directly(worker_api_client, organisation, path):
    response = worker_api_client.get(path.format(id=ClientFactory(org=organisation).id))

    assert response.status_code == 403
