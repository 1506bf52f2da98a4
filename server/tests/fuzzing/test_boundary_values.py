"""Puts each value that a generator rarely or never produces into each field, one at a time."""

import math
import re
from uuid import uuid4

from tests.fuzzing.schema import list_body_fields

UUID_PATTERN = re.compile(r"[0-9a-f-]{36}")

VALUES_FOR_ANY_FIELD = [None, "", "a\x00", "a\ud800", math.nan, math.inf, [], {"\ud800": 0}]
EXTREME_NUMBERS = ["NaN", "-inf", -1, 0, 5e-324, 2**31, 1.7e308, 10**400]
VALUES_BY_FORMAT_OR_TYPE = {
    "date": ["0001-01-01", "1969-01-01", "2199-12-31", "9999-12-31", "2027-02-30"],
    "date-time": [
        "0001-01-01T00:00:00+14:00",
        "1969-01-01T00:00:00Z",
        "2199-12-31T23:59:59.999999Z",
        "9999-12-31T23:59:59-12:00",
        "2016-12-31T23:59:60Z",
        "2027-01-01T00:00:00+99:99",
    ],
    "email": ["a@\N{SNOWMAN}.example", f"a@{'ß' * 70}.example"],
    "integer": EXTREME_NUMBERS,
    "number": EXTREME_NUMBERS,
    "string": ["%_\\", "\N{FULLWIDTH REVERSE SOLIDUS}", "a\r\nb", "İ" * 3000],
    "uuid": [str(uuid4()), -1, 2**128],
}


def list_values(schema):
    key = schema.get("format") if schema.get("type") == "string" else None
    return VALUES_FOR_ANY_FIELD + VALUES_BY_FORMAT_OR_TYPE.get(key or schema.get("type"), [])


def replace_value(container, path, value):
    """Return a copy of `container` with `value` at `path`. An absent container is created."""
    if not path:
        return value
    key, *remaining_path = path
    if isinstance(key, int):
        return [replace_value(container[key] if container else None, remaining_path, value)]
    fields = container or {}
    return fields | {key: replace_value(fields.get(key), remaining_path, value)}


def list_boundary_requests(operation, valid_request):
    for parameter in operation.query:
        for value in list_values(parameter.definition["schema"]):
            yield valid_request._replace(query=valid_request.query | {parameter.name: value})
    for path, schema in list_body_fields(operation):
        for value in list_values(schema):
            yield valid_request._replace(body=replace_value(valid_request.body, path, value))
    yield valid_request._replace(path=UUID_PATTERN.sub(str(uuid4()), valid_request.path))


def test_boundary_values_get_documented_replies(operation, valid_requests, send_and_validate):
    assert valid_requests
    for valid_request in valid_requests:
        # Otherwise its variants would stop at authentication, validation or an unknown id.
        assert set(send_and_validate(valid_request)) - {400, 401, 403, 404}

        for api_request in list_boundary_requests(operation, valid_request):
            assert max(send_and_validate(api_request)) < 500
