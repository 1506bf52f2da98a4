from io import StringIO
from uuid import uuid4

import pytest
from django.core.management import CommandError, call_command

from doorstep.clients.management.commands.import_clients import MAX_FILE_CHARACTERS
from doorstep.clients.models import Client
from doorstep.clients.services.editing import update_client
from doorstep.clients.tasks import geocode_pending_clients
from doorstep.clients.tests.factories import ClientFactory

CLEAN_CSV = 'name,address,lat,lng,care_notes\nZoë Hale,"14 Wattle Gr, Northcote",-37.7,145,Deaf\n'
MINIMAL_CSV = "name,address\nIda Berg,7 Elm St\n"


@pytest.fixture
def run_import(organisation, tmp_path):
    def import_text(text, *arguments, encoding="utf-8"):
        path = tmp_path / "clients.csv"
        path.write_bytes(text.encode(encoding))
        output = StringIO()
        arguments = ("--organisation", organisation.id, *arguments)
        call_command("import_clients", path, *arguments, stdout=output)
        return output.getvalue()

    return import_text


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(CLEAN_CSV, id="clean"),
        pytest.param("\ufeff" + CLEAN_CSV, id="byte-order mark"),
        pytest.param(CLEAN_CSV.replace("\n", "\r\n"), id="CRLF"),
        pytest.param(CLEAN_CSV.replace("\n", "\n\n,,,,\n"), id="blank rows"),
        pytest.param(CLEAN_CSV.replace("\n", ",,\n"), id="blank columns"),
        pytest.param("Clients, January\n\n" + CLEAN_CSV, id="title"),
        pytest.param(CLEAN_CSV + CLEAN_CSV.splitlines()[0], id="repeated header"),
        pytest.param(CLEAN_CSV.replace("Zoë ", " Zoe\u0308\u00a0"), id="pasted text"),
        pytest.param(
            "Care Notes;NAME; Address ;Latitude;Longitude\n"
            "Deaf;Zoë Hale;14 Wattle Gr, Northcote;-37,7;145,000",
            id="semicolons and decimal commas",
        ),
    ],
)
def test_spreadsheet_forms_give_the_same_client(run_import, text):
    run_import(text)

    assert list(Client.objects.values_list("name", "address", "lat", "lng", "care_notes")) == [
        ("Zoë Hale", "14 Wattle Gr, Northcote", -37.7, 145, "Deaf")
    ]


def test_empty_cells_take_the_defaults(run_import):
    run_import("name,address,geofence_m,archived,lat,lng\nIda Berg,7 Elm St,,,,\n")

    assert Client.objects.values_list("geofence_m", "archived", "lat").get() == (150, False, None)


@pytest.mark.parametrize(
    ("cell", "expected"), [("1,000", 1000), ("1.000", 1000), ("150 m", 150), ("150.000", 150)]
)
def test_formatted_radius_is_parsed(run_import, cell, expected):
    run_import(f"name;address;geofence_m\nIda Berg;7 Elm St;{cell}\n")

    assert Client.objects.get().geofence_m == expected


def test_ignored_column_is_skipped(run_import):
    text = "name,Next of kin,address\nIda Berg,Eva Berg,7 Elm St\n"

    assert "1 new" in run_import(text, "--ignore-column", "Next of kin")


def test_typographic_punctuation_is_no_new_client(run_import, organisation):
    ClientFactory(org=organisation, name="Kevin O'Rourke", address="6-8 Elm St., Coburg")

    assert "0 new" in run_import("name,address\nKevin O\u2019Rourke,6\u20138 Elm St Coburg\n")


def test_notes_keep_their_line_breaks(run_import):
    run_import('name,address,access_notes\r\nIda Berg,7 Elm St,"Side gate.\r\nDog."\r\n')

    assert Client.objects.get().access_notes == "Side gate.\nDog."


def test_imported_address_is_geocoded_by_the_sweep(run_import, geocode_address):
    run_import(MINIMAL_CSV)

    geocode_pending_clients()

    assert Client.objects.get().geocode_status == "matched"


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "no header"),
        ("client,street\nA,B", "no header"),
        ("name,address\n", "no rows"),
        ("name,address,Postcode\nA,B,3070", "Row 1, column 'Postcode': Unknown column"),
        ("name,address,Name\nA,B,C", "column 'Name': The column appears twice"),
        ("name,address,suburb\nA,7 Elm St, Coburg,", "Row 2 has 4 cells"),
        ("name,address,\nA,7 Elm St,Coburg", "Row 2 has a value in a column that has no header"),
        ('name,address\nA,"7 Elm St\nB,8 Elm St', "Row 2 is not valid CSV"),
        ("name,address\nA,B\naddress,name\nD,C", "Row 3 is a header that differs from row 1"),
        ("name,address\nA,#N/A", "Row 2, column 'address': #N/A is a spreadsheet formula error"),
        ("name,address,external_id\nA,B,4.3E+11", "column 'external_id': .* rounded"),
        ("name,address,lat\nA,B,10", "Row 2, column 'lng'"),
        ("name,address\nA,7 Elm St\na,7 ELM ST", "Row 3 is the same client as row 2"),
        ("name,address,external_id\nA,B,1\nC,D,1", "Row 3 is the same client as row 2"),
    ],
)
def test_invalid_file_is_rejected_with_its_cause(run_import, text, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        run_import(text)


def test_all_invalid_cells_are_reported_and_no_row_is_saved(run_import):
    text = 'Title\nname,address,geofence_m\nA,"B\nC",100\n\n,D,100\nE,F,5\n'

    with pytest.raises(CommandError, match=r"Row 5, column 'name'.*\nRow 6, column 'geofence_m'"):
        run_import(text)

    assert not Client.objects.exists()


def test_other_encoding_is_rejected_by_default(run_import):
    with pytest.raises(CommandError, match="--encoding"):
        run_import(CLEAN_CSV, encoding="cp1252")


def test_encoding_option_decodes_the_file(run_import):
    run_import(CLEAN_CSV, "--encoding", "cp1252", encoding="cp1252")

    assert Client.objects.get().name == "Zoë Hale"


def test_oversized_file_is_rejected(run_import):
    with pytest.raises(CommandError, match="Split the file"):
        run_import("a" * (MAX_FILE_CHARACTERS + 1))


def test_unknown_organisation_is_rejected(run_import):
    with pytest.raises(CommandError, match="does not exist"):
        run_import(MINIMAL_CSV, "--organisation", uuid4())


def test_dry_run_saves_nothing(run_import):
    assert "1 new" in run_import(MINIMAL_CSV, "--dry-run")
    assert not Client.objects.exists()


def test_output_names_the_rows_that_were_read(run_import):
    assert "Reading clients from rows 4 to 4." in run_import("Clients\n\n" + MINIMAL_CSV)


def test_progress_is_reported(run_import):
    text = "name,address\n" + "".join(f"Client {index},7 Elm St\n" for index in range(600))

    assert "Checked 500 of 600 rows." in run_import(text)


@pytest.mark.parametrize("edit", [{}, {"address": "7 Elm Street, Coburg"}, {"archived": True}])
def test_second_run_adds_no_duplicate(run_import, coordinator, edit):
    run_import(MINIMAL_CSV)
    update_client(coordinator=coordinator, client_id=Client.objects.get().id, values=edit)

    assert "0 new, 1 existing" in run_import(MINIMAL_CSV)
    assert Client.objects.count() == 1


@pytest.mark.parametrize(
    ("stored_values", "expected_count"),
    [
        ({"name": "Ida Lind", "external_id": "007"}, 1),
        ({"name": "Ida Berg", "external_id": ""}, 1),
        ({"name": "Ida Berg", "external_id": "008"}, 2),
    ],
)
def test_external_id_decides_identity(run_import, organisation, stored_values, expected_count):
    ClientFactory(org=organisation, address="7 Elm St", **stored_values)

    run_import("name,address,external_id\nIda Berg,7 Elm St,007\n")

    assert Client.objects.count() == expected_count


def test_stored_client_without_an_external_id_matches_only_one_row(run_import, organisation):
    ClientFactory(org=organisation, name="Jan Berg", address="7 Elm St")
    text = "name,address,external_id\nJan Berg,7 Elm St,007\nJan Berg,7 Elm St,008\n"

    assert "1 new, 1 existing" in run_import(text)
    assert "0 new, 2 existing" in run_import(text)


def test_client_of_another_organisation_is_no_duplicate(run_import):
    ClientFactory(name="Ida Berg", address="7 Elm St")

    assert "1 new" in run_import(MINIMAL_CSV)
