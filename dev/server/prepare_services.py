"""Checks Redis and PostgreSQL and creates the database. A failure prints one line with the fix."""

import sys

import psycopg
import redis
from django.conf import settings

from dev.server.database import create_database_if_missing, get_database_name


def prepare_services() -> None:
    try:
        redis.Redis.from_url(settings.REDIS_URL, socket_timeout=5).ping()
    except redis.RedisError as error:
        sys.exit(f"Cannot connect to Redis. Start it, or set REDIS_URL. ({error})")

    try:
        create_database_if_missing()
    except psycopg.errors.InsufficientPrivilege:
        sys.exit(f"Cannot create database {get_database_name()!r}. Grant the role CREATEDB.")
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"Cannot connect to PostgreSQL. Start it, or set DATABASE_URL. ({cause})")


if __name__ == "__main__":
    prepare_services()
