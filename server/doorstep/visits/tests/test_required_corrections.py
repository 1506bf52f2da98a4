"""Acceptance must neither pay for time that was not worked nor leave a real visit unpaid."""

from datetime import UTC, datetime

import pytest

from doorstep.jobs.tests.helpers import DAY, HOUR
from doorstep.visits.tests.factories import build_correction_payload
from tests.responses import get_error

pytestmark = pytest.mark.usefixtures("_move_to_job_end")

RESET_CLOCK_TIME = datetime(1970, 1, 1, tzinfo=UTC)


@pytest.fixture
def void_visit(coordinator_api_client, job):
    return lambda: coordinator_api_client.post(
        "/corrections", build_correction_payload(job, reason="visit_did_not_happen")
    )


@pytest.mark.parametrize("later_kinds", [[], ["check_out"]])
def test_check_in_from_a_reset_clock_needs_a_correction(post_event, post_review, job, later_kinds):
    check_in = post_event(job, occurred_at=RESET_CLOCK_TIME)
    for kind in later_kinds:
        post_event(job, kind)

    assert get_error(post_review(check_in)) == (409, "correction_required")


def test_corrected_check_in_from_a_reset_clock_is_accepted(
    post_event, post_review, coordinator_api_client, job
):
    check_in = post_event(job, occurred_at=RESET_CLOCK_TIME)
    coordinator_api_client.post("/corrections", build_correction_payload(job))

    post_review(check_in)

    assert job.visits.values_list("state", "minutes").get() == ("verified", 60)


def test_visit_made_before_its_job_was_postponed_is_accepted(post_event, post_review, job):
    start = job.scheduled_start - 2 * DAY
    check_in = post_event(job, occurred_at=start)
    post_event(job, "check_out", occurred_at=start + HOUR)

    post_review(check_in)

    assert job.visits.values_list("state", "minutes").get() == ("verified", 60)


def test_check_in_uploaded_after_voiding_needs_a_correction(
    post_event, post_review, void_visit, job
):
    void_visit()
    check_in = post_event(job, distance_m=None)

    assert get_error(post_review(check_in)) == (409, "correction_required")


def test_check_in_known_when_voiding_is_accepted(post_event, post_review, void_visit, job):
    check_in = post_event(job, distance_m=None)
    void_visit()

    assert post_review(check_in).status_code == 200
