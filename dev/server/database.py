"""Creates and drops the database that `DATABASE_URL` names."""

import psycopg
from django.db import connection
from psycopg import sql


def get_database_name() -> str:
    return str(connection.settings_dict["NAME"])


def connect_to_maintenance_database() -> psycopg.Connection:
    parameters = {**connection.get_connection_params(), "dbname": "postgres"}
    return psycopg.connect(**parameters, autocommit=True)


def create_database_if_missing() -> None:
    name = get_database_name()
    with connect_to_maintenance_database() as maintenance:
        if not maintenance.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            # template0 permits UTF8 in a cluster that was initialised with another encoding.
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            maintenance.execute(statement.format(sql.Identifier(name)))


def drop_database() -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with connect_to_maintenance_database() as maintenance:
        maintenance.execute(statement.format(sql.Identifier(get_database_name())))
