import pytest

from doorstep.jobs.tests.helpers import DAY, HOUR, MINUTE, create_offset_job, reassign_job
from doorstep.visits.tests.factories import build_correction_payload
from tests.responses import get_error, get_invalid_fields

pytestmark = pytest.mark.usefixtures("_move_to_job_end")


@pytest.fixture
def post_correction(coordinator_api_client, job):
    return lambda **fields: coordinator_api_client.post(
        "/corrections", build_correction_payload(job, **fields)
    )


@pytest.fixture
def late_check_out(_move_to_job_end, post_event, job, time_machine):
    post_event(job)
    time_machine.move_to(job.scheduled_start + DAY)
    return post_event(job, "check_out")


def get_visit_totals(job):
    return job.visits.values_list("state", "minutes").get()


def test_correction_closes_the_attendance(post_correction, post_event, job):
    post_event(job)

    assert post_correction().data["attendance_status"] == "checked_out"


def test_correction_keeps_the_job_status(post_correction, post_event, job):
    post_event(job)

    assert post_correction().data["status"] == "in_progress"


def test_correction_changes_no_event(post_correction, post_event, coordinator_api_client, job):
    post_event(job)
    expected_events = coordinator_api_client.get(f"/jobs/{job.id}").data["events"]

    assert post_correction().data["events"] == expected_events


def test_latest_correction_sets_the_minutes(post_correction, job):
    post_correction()

    post_correction(corrected_end=job.scheduled_start + 45 * MINUTE)

    assert get_visit_totals(job) == ("verified", 45)


def test_later_event_does_not_replace_a_correction(post_correction, post_event, job):
    post_correction()

    post_event(job)

    assert get_visit_totals(job) == ("verified", 60)


def test_voided_visit_has_no_minutes(post_correction, post_event, job):
    post_event(job, occurred_at=job.scheduled_start - 20 * MINUTE)
    post_event(job, "check_out")

    post_correction(reason="visit_did_not_happen")

    assert get_visit_totals(job) == ("voided", 0)


@pytest.mark.parametrize(("reason", "expected"), [("visit_did_not_happen", True), ("other", False)])
def test_job_and_summary_report_a_voided_visit(
    post_correction, coordinator_api_client, job, reason, expected
):
    reply = post_correction(reason=reason).data

    (summary,) = coordinator_api_client.get("/job-summaries", {"ids": job.id}).data["results"]
    assert reply["is_voided"] is summary["is_voided"] is expected


def test_correction_applies_only_to_its_worker(post_correction, job, worker, other_worker):
    reassign_job(job, other_worker)

    reply = post_correction(worker_id=worker.id).data

    assert (reply["attendance_status"], job.visits.get().worker) == ("none", worker)


def test_worker_who_was_never_assigned_is_invalid(post_correction, other_worker):
    assert get_invalid_fields(post_correction(worker_id=other_worker.id)) == ["worker_id"]


def test_times_are_required(post_correction):
    assert get_invalid_fields(post_correction(corrected_start=None)) == ["corrected_start"]


@pytest.mark.parametrize("duration", [-HOUR, 0 * HOUR, DAY + MINUTE])
def test_impossible_duration_is_invalid(post_correction, job, duration):
    response = post_correction(corrected_end=job.scheduled_start + duration)

    assert get_invalid_fields(response) == ["corrected_end"]


def test_late_check_out_cannot_be_accepted_without_a_correction(post_review, late_check_out):
    assert get_error(post_review(late_check_out)) == (409, "correction_required")


def test_accepted_late_check_out_counts_the_corrected_minutes(
    post_review, post_correction, late_check_out, job
):
    post_correction()

    post_review(late_check_out)

    assert get_visit_totals(job) == ("verified", 60)


def test_bulk_acceptance_skips_a_late_check_out(coordinator_api_client, late_check_out):
    response = coordinator_api_client.post("/exceptions/accept", {"ids": [late_check_out.id]})

    assert response.data == {"accepted_ids": [], "skipped_ids": [late_check_out.id]}


@pytest.mark.usefixtures("late_check_out")
def test_late_check_out_does_not_affect_the_next_visit(post_event, job):
    next_job = create_offset_job(job, DAY)

    assert (post_event(next_job).review, next_job.status) == ("none", "in_progress")


@pytest.mark.parametrize(("minutes", "expected_fields"), [(5, []), (6, ["corrected_end"])])
def test_end_over_5_minutes_in_the_future_is_invalid(
    post_correction, job, minutes, expected_fields
):
    response = post_correction(corrected_end=job.scheduled_end + minutes * MINUTE)

    assert list(response.json().get("details", [])) == expected_fields
