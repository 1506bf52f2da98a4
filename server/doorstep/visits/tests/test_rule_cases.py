"""The app's tests run the same cases against its own implementation of these rules."""

import json
from pathlib import Path

import pytest

from doorstep.jobs.tests.helpers import update_row

RULE_CASES = json.loads(Path(__file__).with_name("rule_cases.json").read_text())


@pytest.mark.parametrize("case", RULE_CASES["geofence"], ids=lambda case: case["name"])
def test_geofence_result_matches_the_shared_case(post_event, job, case):
    update_row(job.client, **case["client"])

    event = post_event(job, **case["fix"])

    assert event.distance_m == pytest.approx(case["distance_m"], abs=0.01)
    assert event.within_fence is case["within_fence"]
    assert ("poor_accuracy" in event.review_flags) is case["is_poor_accuracy"]


@pytest.mark.parametrize("case", RULE_CASES["status_transitions"], ids=lambda case: case["name"])
def test_status_matches_the_shared_case(post_event, worker_api_client, job, case):
    update_row(job, status=case["status"])

    for kind in case["event_kinds"]:
        post_event(job, kind)

    reply = worker_api_client.get(f"/jobs/{job.id}").data
    assert reply["status"] == case["expected_status"]
    assert reply["attendance_status"] == case["expected_attendance"]
