import json
import re
from typing import Any, NamedTuple
from urllib.parse import parse_qsl, urlencode, urlsplit

from django.core.serializers.json import DjangoJSONEncoder

from tests.access.table import ACCESS_RULES
from tests.access.valid_requests import create_valid_body

PATH_PARAMETER_PATTERN = re.compile(r"\{.+?\}")


class ApiRequest(NamedTuple):
    path: str
    query: dict[str, Any]
    body: Any

    def build_url(self):
        return f"{self.path}?{urlencode(self.query, doseq=True, errors='surrogatepass')}"

    def encode_body(self):
        # JSON has no literal for infinity, but a parser rounds this number to it.
        return json.dumps(self.body, cls=DjangoJSONEncoder).replace(" Infinity", " 1e999")


def create_valid_requests(operation, records):
    """Return the access table's requests to `operation`, which hold the ids of `records`."""
    valid_requests = []
    for rule in ACCESS_RULES:
        rule_label = f"{rule.method} {urlsplit(rule.url_template).path}"
        if remove_parameters(rule_label) == remove_parameters(operation.label):
            url = urlsplit(rule.build_url(records))
            body, _status = create_valid_body(rule, "coordinator", records)
            valid_requests.append(ApiRequest(url.path, dict(parse_qsl(url.query)), body))
    return valid_requests


def remove_parameters(label):
    return PATH_PARAMETER_PATTERN.sub("", label)
