"""The hours around the current time. `base_time` is a quarter hour, 20 to 35 minutes ago."""

from contextlib import suppress
from datetime import datetime, timedelta

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from dev.server.demo import care_plans
from dev.server.demo.job_script import JobScript
from dev.server.demo.lookups import get_local_time, get_profile
from dev.server.demo.routine_jobs import delete_seeded_jobs
from dev.server.demo.routine_visits import complete_ended_jobs
from dev.server.demo.visit_files import attach_photos_and_signature
from doorstep.core.errors import ApiError
from doorstep.jobs.services.cancellation import cancel_job
from doorstep.visits.choices import Concern, ExceptionReason

HOUR = timedelta(hours=1)


def seed_current_scenarios() -> None:
    latest_start = timezone.now().replace(second=0, microsecond=0) - timedelta(minutes=20)
    base_time = latest_start - timedelta(minutes=latest_start.minute % 15)
    delete_seeded_jobs(base_time - 3 * HOUR, base_time + 2 * HOUR)
    delete_seeded_jobs(
        get_local_time(0, "00:00"), get_local_time(1, "00:00"), Q(worker=get_profile("Maya"))
    )
    complete_ended_jobs()
    for seed_scenario in (
        _seed_mayas_day,
        _seed_missed_and_sent_late_jobs,
        _seed_completed_visits,
        _seed_open_visits,
        _seed_visit_outside_fence,
        _seed_late_job,
        _seed_overdue_visit,
        _seed_unanswered_door,
        _seed_cancelled_job,
    ):
        # A scenario is skipped if a user has booked its time or disabled one of its people.
        with suppress(ApiError), transaction.atomic():
            seed_scenario(base_time)


def _seed_mayas_day(base_time: datetime) -> None:
    completed_script = JobScript("Maya", "Irene Castellano", base_time - 1.5 * HOUR)
    completed_script.check_in(-1)
    attach_photos_and_signature(completed_script, 58)
    completed_script.add_note(
        58, "Ate all her breakfast. The pill organiser is filled for the week."
    )
    completed_script.check_out(58)

    open_script = JobScript("Maya", "Margaret Hale", base_time)
    open_script.check_in(2, distance_m=40, accuracy_m=8)
    open_script.record_tasks(19, task_count=2)

    JobScript("Maya", "Ron Hale", base_time + HOUR, care_plans.MOBILITY_SUPPORT)
    JobScript("Maya", "Tuan Pham", base_time + 3.5 * HOUR, care_plans.MEAL_PREPARATION, 90)


def _seed_missed_and_sent_late_jobs(base_time: datetime) -> None:
    JobScript("Ali", "Vince Russo", base_time - 2.5 * HOUR, duration_min=45).mark_missed(107)
    offline_script = JobScript("Jo", "Agnes Molnar", base_time - 2.5 * HOUR)
    offline_script.mark_missed(122)
    offline_script.check_in(2, upload_minute=150)
    offline_script.check_out(58, upload_minute=151)


def _seed_completed_visits(base_time: datetime) -> None:
    for worker_name, client_name in (
        ("Dan", "Joyce Tran"),
        ("Sam", "George Stavros"),
        ("Ali", "Judith Adler"),
    ):
        script = JobScript(worker_name, client_name, base_time - 1.25 * HOUR)
        script.check_in(script.random.randint(-3, 4))
        script.check_out(script.random.randint(56, 62))


def _seed_open_visits(base_time: datetime) -> None:
    for worker_name, client_name, check_in_minute in (
        ("Jo", "Luis Ferreira", -2),
        ("Ali", "Nora Whelan", 0),
        ("Bea", "Stan Kowalski", 1),
    ):
        script = JobScript(worker_name, client_name, base_time + HOUR / 4, duration_min=90)
        script.check_in(check_in_minute)


def _seed_visit_outside_fence(base_time: datetime) -> None:
    JobScript("Sam", "Edith Moreau", base_time, care_plans.MOBILITY_SUPPORT, 90).check_in(
        10,
        distance_m=900,
        exception_reason=ExceptionReason.CLIENT_ELSEWHERE,
        exception_text="Met her at the pharmacy on High Street.",
    )


def _seed_late_job(base_time: datetime) -> None:
    JobScript("Dan", "Walter Brandt", base_time, duration_min=90)


def _seed_overdue_visit(base_time: datetime) -> None:
    JobScript("Hal", "Maurice Levy", base_time - 2 * HOUR).check_in()


def _seed_unanswered_door(base_time: datetime) -> None:
    script = JobScript("Bea", "Frank Doyle", base_time - HOUR)
    script.check_in(1)
    script.record_tasks(20, not_done_reason="Nobody was home")
    body = (
        "Knocked front and back and rang his phone. The blinds are down and the paper is outside."
    )
    script.add_note(20, body, Concern.NO_ANSWER)
    script.check_out(20)


def _seed_cancelled_job(base_time: datetime) -> None:
    script = JobScript("Bea", "Rosa Marino", base_time + 2.5 * HOUR, care_plans.MEAL_PREPARATION)
    with script.set_clock(-240):
        cancel_job(
            coordinator=script.coordinator,
            job_id=script.job.id,
            cancellation_reason="Rosa has a hospital appointment.",
        )
