from pathlib import Path

import requests
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.yaml")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


def validate_response(operation, response):
    """Raise if the Django test client's `response` is a 5xx or `operation` does not document it."""
    request = response.wsgi_request
    case = operation.Case(path_parameters=request.resolver_match.kwargs)
    case.validate_response(
        schemathesis.Response(
            status_code=response.status_code,
            headers={name: [value] for name, value in response.items()},
            content=response.content,
            request=requests.Request(request.method, request.build_absolute_uri()).prepare(),
            elapsed=0,
            verify=False,
        ),
        checks=CHECKS,
    )


def list_body_fields(operation):
    """Return the path and the schema of the body and of each value nested in it."""
    content = operation.definition.raw.get("requestBody", {}).get("content", {})
    return [field for media_type in content.values() for field in walk_schema(media_type["schema"])]


def walk_schema(schema, path=()):
    (schema,) = schema.get("allOf", [schema])
    if "$ref" in schema:
        schema = SCHEMA.raw_schema["components"]["schemas"][schema["$ref"].split("/")[-1]]
    yield path, schema
    for name, property_schema in schema.get("properties", {}).items():
        yield from walk_schema(property_schema, (*path, name))
    if "items" in schema:
        yield from walk_schema(schema["items"], (*path, 0))
