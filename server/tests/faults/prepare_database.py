"""Migrates the database, and adds an account of each role with the password on standard input."""

import sys

import django
from django.core.management import call_command

if __name__ == "__main__":
    django.setup()
    from doorstep.accounts.tests.factories import CoordinatorFactory, WorkerFactory

    call_command("migrate", verbosity=0)
    password = sys.stdin.read()
    worker = WorkerFactory(email="worker@example.com", password=password)
    CoordinatorFactory(org=worker.org, email="coordinator@example.com", password=password)
