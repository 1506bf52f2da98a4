"""A valid body for every rule, also where the access table sends no credentials."""

import secrets
from datetime import timedelta

from django.utils import timezone

from doorstep.accounts.codes import generate_code, hash_code
from doorstep.accounts.tests.api_clients import create_token_pair
from tests.access.records import build_bodies


def create_login_body(profile):
    password = secrets.token_urlsafe()
    profile.set_password(password)
    profile.save(update_fields=["password"])
    return {"email": profile.email, "password": password}


def create_refresh_body(profile):
    return {"refresh": create_token_pair(profile)["refresh"]}


def create_code_body(profile):
    code = generate_code()
    expires_at = timezone.now() + timedelta(minutes=15)
    profile.magic_links.create(
        is_invitation=False, code_hash=hash_code(code), expires_at=expires_at
    )
    return {"code": code}


# The function that creates a profile's request body, and the expected status.
AUTH_REQUESTS_BY_PATH = {
    "/auth/login": (create_login_body, 200),
    "/auth/refresh": (create_refresh_body, 200),
    "/auth/logout": (create_refresh_body, 204),
    "/auth/magic-link": (lambda profile: {"email": profile.email}, 202),
    "/auth/magic-link/verify": (create_code_body, 200),
}


def create_valid_body(rule, caller, records):
    """Return a body with which `caller` completes the request of `rule`, and the status."""
    if rule.url_template in AUTH_REQUESTS_BY_PATH:
        create_body, status = AUTH_REQUESTS_BY_PATH[rule.url_template]
        return create_body(records.worker), status
    body = build_bodies(records)[rule.body_name] if rule.body_name else None
    return body, getattr(rule.statuses, caller)
