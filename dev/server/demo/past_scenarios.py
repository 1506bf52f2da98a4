"""The last six days' exceptions, corrections and concerns, oldest first."""

from uuid import uuid4

from dev.server.demo.care_plans import DOMESTIC_ASSISTANCE, MEAL_PREPARATION, SOCIAL_SUPPORT
from dev.server.demo.job_script import JobScript
from dev.server.demo.lookups import get_local_time, get_profile
from doorstep.jobs.services.booking import reassign_jobs
from doorstep.visits.choices import Concern, CorrectionReason, ExceptionReason, Review
from doorstep.visits.services.notes import resolve_concern


def seed_past_scenarios() -> None:
    _seed_poor_accuracy()
    _seed_clock_skew()
    _seed_repeated_check_in()
    _seed_voided_visit()
    _seed_visit_after_reassignment()
    _seed_resolved_concern()
    _seed_corrected_check_out()
    _seed_unconfirmed_address()
    _seed_queried_check_out()
    _seed_forgotten_check_out()
    _seed_wrong_address()
    _seed_denied_permission()


def _seed_poor_accuracy() -> None:
    script = JobScript("Jo", "Hassan Warsame", get_local_time(-6, "15:45"), SOCIAL_SUPPORT)
    event_id = script.check_in(
        distance_m=180, accuracy_m=340, exception_reason=ExceptionReason.GPS_POOR
    )
    script.check_out()
    script.review_event(
        70, event_id, Review.ACCEPTED, "The signal is always weak in that building."
    )


def _seed_clock_skew() -> None:
    script = JobScript("Ali", "Nora Whelan", get_local_time(-5, "09:00"))
    event_id = script.check_in(14, upload_minute=2, device_sent_at=script.get_time(14))
    script.check_out()
    script.review_event(90, event_id, Review.ACCEPTED)


def _seed_repeated_check_in() -> None:
    script = JobScript("Bea", "Stan Kowalski", get_local_time(-5, "09:15"))
    script.check_in()
    event_id = script.check_in(9)
    script.check_out()
    script.review_event(80, event_id, Review.ACCEPTED, "Bea checked in again on the spare phone.")


def _seed_voided_visit() -> None:
    script = JobScript("Dan", "Colin Webb", get_local_time(-4, "15:15"), SOCIAL_SUPPORT)
    event_id = script.check_in(is_mock_location=True)
    script.record_tasks(6, not_done_reason="Practice visit")
    script.check_out(6)
    body = "Recorded by mistake on the training phone. Colin was at his daughter's."
    script.add_correction(75, CorrectionReason.VISIT_DID_NOT_HAPPEN, body)
    script.review_event(76, event_id, Review.ACCEPTED)


def _seed_visit_after_reassignment() -> None:
    script = JobScript("Sam", "Dorothy Keane", get_local_time(-4, "17:30"), DOMESTIC_ASSISTANCE)
    with script.set_clock(-40):
        reassign_jobs([script.job], worker_id=get_profile("Ali").id, coordinator=script.coordinator)
    for event_id in (script.check_in(upload_minute=65), script.check_out(upload_minute=66)):
        script.review_event(80, event_id, Review.ACCEPTED, "Sam had no signal, so both attended.")


def _seed_resolved_concern() -> None:
    script = JobScript("Maya", "Irene Castellano", get_local_time(-3, "07:30"))
    script.check_in()
    script.record_tasks(58, task_count=3)
    script.record_tasks(58, not_done_reason="Client declined")
    script.add_note(
        58, "Irene felt dizzy when she stood up, twice. She did not fall.", Concern.GENERAL
    )
    script.check_out()
    with script.set_clock(95):
        resolve_concern(
            coordinator=script.coordinator,
            concern_id=script.job.notes.get().id,
            id=uuid4(),
            body="Spoke to her son. The GP will review her blood pressure tablets today.",
        )


def _seed_corrected_check_out() -> None:
    client_name = "Konstantina Papadopoulos-Whitfield"
    script = JobScript("Maya", client_name, get_local_time(-3, "15:00"), SOCIAL_SUPPORT)
    script.check_in()
    event_id = script.check_out(145)
    script.add_correction(
        160, CorrectionReason.FORGOT_CHECK_OUT, "Reception saw Maya leave at 4 pm."
    )
    script.review_event(161, event_id, Review.ACCEPTED)


def _seed_unconfirmed_address() -> None:
    script = JobScript("Dan", "Beryl Ashworth", get_local_time(-2, "10:45"), DOMESTIC_ASSISTANCE)
    for event_id in (script.check_in(distance_m=420), script.check_out(distance_m=420)):
        script.review_event(120, event_id, Review.ACCEPTED)


def _seed_queried_check_out() -> None:
    script = JobScript("Maya", "Tuan Pham", get_local_time(-2, "12:30"), MEAL_PREPARATION, 90)
    script.check_in()
    event_id = script.check_out(
        92, distance_m=650, exception_reason=ExceptionReason.OTHER, exception_text="At the library."
    )
    script.review_event(130, event_id, Review.QUERIED, "Was Tuan with you when you checked out?")
    script.add_note(225, "Yes. I walked him to his chess group at the library after lunch.")


def _seed_forgotten_check_out() -> None:
    script = JobScript("Ali", "Anjali Rao", get_local_time(-2, "15:00"), SOCIAL_SUPPORT)
    script.check_in()
    script.check_out(215)


def _seed_wrong_address() -> None:
    script = JobScript("Jo", "Peter Nguyen", get_local_time(-1, "11:15"), DOMESTIC_ASSISTANCE)
    script.check_in(
        distance_m=280,
        exception_reason=ExceptionReason.WRONG_ADDRESS,
        exception_text="His unit is at the far end of the estate.",
    )
    script.check_out()


def _seed_denied_permission() -> None:
    script = JobScript("Hal", "Ida Berg", get_local_time(-1, "15:30"), SOCIAL_SUPPORT)
    script.check_in()
    script.check_out(62, has_fix=False, exception_reason=ExceptionReason.NO_PERMISSION)
