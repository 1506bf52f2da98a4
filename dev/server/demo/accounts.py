import json
from functools import cache
from pathlib import Path
from typing import Any

from django.contrib.auth.hashers import make_password
from django.utils import timezone

from dev.server.demo.ids import derive_id
from doorstep.accounts.models import Organisation, Profile, Role

ACCOUNTS_PATH = Path(__file__).resolve().parents[2] / "accounts.json"
ORGANISATION_NAMES = {"demo": "Merri Home Care", "empty": "Darebin Community Support"}
DEMO_ORG_ID = derive_id("organisation", "demo")
# Australia reserves these numbers for fiction.
PHONE_NUMBERS = [
    "0491 570 006",
    "0491 570 156",
    "0491 570 157",
    "0491 570 158",
    "0491 570 159",
    "0491 570 110",
    "0491 570 313",
    "0491 570 737",
]


def seed_accounts() -> None:
    """Create the organisations and logins of accounts.json, and two workers without a login."""
    for key, name in ORGANISATION_NAMES.items():
        Organisation.objects.get_or_create(
            id=derive_id("organisation", key), defaults={"name": name}
        )

    for index, account in enumerate(json.loads(ACCOUNTS_PATH.read_text())):
        _create_missing_profile(
            email=account["email"],
            org_id=derive_id("organisation", account["organisation"]),
            role=account["role"],
            display_name=account["display_name"],
            phone=PHONE_NUMBERS[index % len(PHONE_NUMBERS)],
            raw_password=account["password"],
        )

    _create_missing_profile(
        email="alexandrina@example.com",
        org_id=DEMO_ORG_ID,
        role=Role.WORKER,
        display_name="Alexandrina Wickramasinghe-Montgomery",
    )
    _create_missing_profile(
        email="owen@example.com",
        org_id=DEMO_ORG_ID,
        role=Role.WORKER,
        display_name="Owen Pryce",
        active=False,
        last_login=timezone.now(),
    )


def _create_missing_profile(*, email: str, raw_password: str | None = None, **fields: Any) -> None:
    profile_id = derive_id("profile", email)
    if not Profile.objects.filter(id=profile_id).exists():
        password = _hash_password(raw_password)
        Profile.objects.create(id=profile_id, email=email, password=password, **fields)


@cache
def _hash_password(raw_password: str | None) -> str:
    # Hashing is slow by design, and the accounts share a password.
    return make_password(raw_password)
