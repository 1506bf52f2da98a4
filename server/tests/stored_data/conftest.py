import json
import shutil
from contextlib import contextmanager
from pathlib import Path

import psycopg
import pytest
from django.core.management import call_command
from django.db import connection

VERSION_DIRECTORIES = sorted(Path(__file__).parent.glob("version_*"))


def connect_to_database(name):
    connection.close()
    connection.close_pool()
    connection.settings_dict["NAME"] = name


def execute_script(script):
    with psycopg.connect(**connection.get_connection_params(), autocommit=True) as own_connection:
        own_connection.execute(script)


@contextmanager
def use_empty_database():
    test_database_name = connection.settings_dict["NAME"]
    empty_database_name = f"{test_database_name}_restored"
    execute_script(f"CREATE DATABASE {empty_database_name} ENCODING 'UTF8' TEMPLATE template0")
    connect_to_database(empty_database_name)
    try:
        yield
    finally:
        connect_to_database(test_database_name)
        execute_script(f"DROP DATABASE {empty_database_name}")


@pytest.fixture(scope="module", params=VERSION_DIRECTORIES, ids=lambda path: path.name)
def version_directory(request):
    return request.param


@pytest.fixture(scope="module")
def expected(version_directory):
    """What the version that wrote the data answered for it, at the instant `time`."""
    return json.loads((version_directory / "expected.json").read_bytes())


@pytest.fixture(scope="module", autouse=True)
def _restore_and_migrate(version_directory, django_db_setup, django_db_blocker):
    with django_db_blocker.unblock(), use_empty_database():
        execute_script((version_directory / "database.sql").read_bytes())
        call_command("migrate", verbosity=0)
        yield


@pytest.fixture(autouse=True)
def _restore_files_and_time(version_directory, expected, settings, tmp_path, time_machine):
    settings.MEDIA_ROOT = shutil.copytree(version_directory / "media", tmp_path / "media")
    time_machine.move_to(expected["time"], tick=False)
