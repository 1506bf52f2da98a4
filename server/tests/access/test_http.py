from urllib.parse import urlsplit

import pytest
from django.db import transaction
from django.urls import URLResolver, get_resolver, resolve
from rest_framework.test import APIClient

from doorstep.accounts.tests.api_clients import create_bearer_client
from tests.access.records import PRIVATE_TEXT, build_bodies
from tests.access.table import ACCESS_RULES

for_each_rule = pytest.mark.parametrize(
    "rule", ACCESS_RULES, ids=lambda rule: f"{rule.method} {rule.url_template}"
)


def build_url(rule, records):
    return rule.url_template.format(**vars(records))


def list_routes(resolver):
    for pattern in resolver.url_patterns:
        if isinstance(pattern, URLResolver):
            yield from list_routes(pattern)
            continue
        for method in ("GET", "POST", "PUT", "PATCH", "DELETE"):
            if hasattr(pattern.callback.view_class, method.lower()):
                yield method, str(pattern.pattern)


@pytest.fixture
def send_request(records, access_tokens):
    bodies = build_bodies(records)

    def send_and_roll_back(rule, caller):
        token = access_tokens[caller]
        api_client = create_bearer_client(token) if token else APIClient()
        body = bodies[rule.body_name] if rule.body_name else None
        with transaction.atomic():
            response = getattr(api_client, rule.method.lower())(build_url(rule, records), body)
            transaction.set_rollback(True)
        return response

    return send_and_roll_back


def test_table_covers_every_route(records):
    listed_routes = {
        (rule.method, resolve(urlsplit(build_url(rule, records)).path).route)
        for rule in ACCESS_RULES
    }

    assert listed_routes == set(list_routes(get_resolver()))


@for_each_rule
def test_statuses_match_table(rule, send_request):
    expected_statuses = rule.statuses._asdict()

    statuses = {caller: send_request(rule, caller).status_code for caller in expected_statuses}

    assert statuses == expected_statuses


@for_each_rule
def test_reply_discloses_nothing_to_unrelated_callers(rule, send_request):
    for caller in ("other_worker", "foreign_coordinator", "signed_out", "disabled"):
        assert PRIVATE_TEXT not in send_request(rule, caller).text, caller
