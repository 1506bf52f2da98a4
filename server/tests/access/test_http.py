from urllib.parse import urlsplit

import pytest
from django.urls import URLResolver, get_resolver, resolve

from tests.access.records import PRIVATE_TEXT
from tests.access.table import ACCESS_RULES

for_each_rule = pytest.mark.parametrize(
    "rule", ACCESS_RULES, ids=lambda rule: f"{rule.method} {rule.url_template}"
)


def list_routes(resolver):
    for pattern in resolver.url_patterns:
        if isinstance(pattern, URLResolver):
            yield from list_routes(pattern)
            continue
        for method in ("GET", "POST", "PUT", "PATCH", "DELETE"):
            if hasattr(pattern.callback.view_class, method.lower()):
                yield method, str(pattern.pattern)


def test_table_covers_every_route(records):
    listed_routes = {
        (rule.method, resolve(urlsplit(rule.build_url(records)).path).route)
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
