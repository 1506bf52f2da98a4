import subprocess
import sys
from pathlib import Path

import pgtrigger
from django.apps import apps
from django.core.management import call_command

from config import celery_app

MANAGE_PATH = Path(__file__).parents[1] / "manage.py"


def test_production_settings_pass_deployment_checks():
    arguments = ["check", "--deploy", "--fail-level=WARNING", "--settings=config.settings"]

    result = subprocess.run(
        [sys.executable, MANAGE_PATH, *arguments], capture_output=True, text=True
    )

    assert result.returncode == 0, result.stderr


def test_migrations_match_models(db, capsys):
    call_command("makemigrations", dry_run=True, interactive=False)

    assert capsys.readouterr().out == "No changes detected\n"


def test_beat_schedule_names_registered_tasks():
    celery_app.autodiscover_tasks(force=True)

    scheduled_names = {entry["task"] for entry in celery_app.conf.beat_schedule.values()}

    assert scheduled_names <= celery_app.tasks.keys()


def test_only_throttle_entries_can_be_deleted():
    unprotected_labels = [
        model._meta.label
        for model in apps.get_models()
        if model.__module__.startswith("doorstep.")
        and not any(
            trigger.operation == pgtrigger.Delete
            for trigger in getattr(model._meta, "triggers", [])
        )
    ]

    assert unprotected_labels == ["accounts.ThrottleEntry"]
