"""Schemathesis generates requests from openapi.yaml. FUZZ_EXAMPLE_COUNT makes a run deeper."""

import os

from hypothesis import HealthCheck, assume, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "10"))


def merge_fields(draw, valid_fields, generated_fields):
    """A wholly generated request has unknown ids and would rarely pass validation."""
    if not isinstance(generated_fields, dict):
        return generated_fields
    names = draw(st.permutations(sorted(generated_fields)))
    replaced_names = names[: draw(st.integers(0, 3))]
    kept_fields = {name: valid_fields[name] for name in valid_fields if name not in replaced_names}
    return generated_fields | kept_fields


@st.composite
def generate_request(draw, valid_requests, case_strategy):
    api_request, case = draw(st.sampled_from(valid_requests)), draw(case_strategy)
    if api_request.body is None:
        return api_request._replace(query=merge_fields(draw, api_request.query, case.query or {}))
    assume(isinstance(case.body, dict | list | str | float | int | None))
    return api_request._replace(body=merge_fields(draw, api_request.body, case.body))


def test_generated_requests_get_documented_replies(operation, valid_requests, send_and_validate):
    modes = list(GenerationMode) if operation.body or operation.query else [GenerationMode.POSITIVE]
    case_strategy = st.one_of([operation.as_strategy(mode) for mode in modes])

    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(generate_request(valid_requests, case_strategy))
    def check_request(api_request):
        assert max(send_and_validate(api_request)) < 500

    check_request()
