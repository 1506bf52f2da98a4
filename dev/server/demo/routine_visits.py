"""Uneventful visits. There are hundreds, so they are inserted in bulk and not by the services."""

from collections.abc import Iterator
from datetime import timedelta
from random import Random

from django.forms import model_to_dict
from django.utils import timezone

from dev.server.demo.accounts import DEMO_ORG_ID
from dev.server.demo.care_plans import CARE_PLANS
from dev.server.demo.fixes import build_fix
from dev.server.demo.routine_jobs import is_seeded_job
from doorstep.jobs.models import Job, JobStatus, Task, TaskOutcome
from doorstep.jobs.services.changes import save_job_changes
from doorstep.visits.choices import EventKind
from doorstep.visits.models import TaskResult, VisitEvent, VisitNote
from doorstep.visits.services.projection import refresh_visits
from doorstep.visits.verification import verify_event

MAX_TIME_DEVIATION = timedelta(minutes=4)


def complete_ended_jobs() -> None:
    """Give each seeded job that has ended, and is not final, a verified visit."""
    ended_jobs = Job.objects.filter_booked().filter(
        org_id=DEMO_ORG_ID, scheduled_end__lt=timezone.now() - MAX_TIME_DEVIATION
    )
    jobs = [
        job
        for job in ended_jobs.select_related("client").prefetch_related("events")
        if is_seeded_job(job)
    ]
    chained_jobs = _chain_adjacent_jobs(jobs)
    automatic_events = {(job.id, EventKind.CHECK_IN) for job in chained_jobs} | {
        (job.chained_from_id, EventKind.CHECK_OUT) for job in chained_jobs
    }
    events = []
    for job in jobs:
        job_events = [event for event in job.events.all() if event.worker_id == job.worker_id]
        for kind in EventKind:
            if all(event.kind != kind for event in job_events):
                event = _build_event(job, kind, is_automatic=(job.id, kind) in automatic_events)
                verify_event(event, job=job, stored_events=list(map(model_to_dict, job_events)))
                job_events.append(event)
                events.append(event)

    VisitEvent.objects.bulk_create(events)
    VisitNote.objects.bulk_create(_build_notes(jobs))
    _complete_tasks(jobs)
    refresh_visits([job.id for job in jobs])
    save_job_changes(jobs, status=JobStatus.COMPLETED)


def _chain_adjacent_jobs(jobs: list[Job]) -> list[Job]:
    jobs_by_end = {(job.worker_id, job.scheduled_end): job for job in jobs}
    chained_jobs = [job for job in jobs if (job.worker_id, job.scheduled_start) in jobs_by_end]
    for job in chained_jobs:
        job.chained_from = jobs_by_end[job.worker_id, job.scheduled_start]
    Job.objects.bulk_update(chained_jobs, ["chained_from"])
    return chained_jobs


def _build_event(job: Job, kind: EventKind, *, is_automatic: bool) -> VisitEvent:
    occurred_at = job.scheduled_start if kind == EventKind.CHECK_IN else job.scheduled_end
    # Both events of a back-to-back transition get the same seed, and so the same fix.
    random = Random(f"{job.worker_id} {occurred_at}")
    if not is_automatic:
        occurred_at += MAX_TIME_DEVIATION * random.uniform(-1, 1)
    return VisitEvent(
        org_id=job.org_id,
        job=job,
        worker_id=job.worker_id,
        kind=kind,
        occurred_at=occurred_at,
        recorded_at=occurred_at,
        auto=is_automatic,
        **build_fix(job.client, random),
    )


def _build_notes(jobs: list[Job]) -> Iterator[VisitNote]:
    bodies_by_service_type = {plan.service_type: plan.note_bodies for plan in CARE_PLANS}
    for job in jobs:
        if bodies := bodies_by_service_type.get(job.service_type):
            written_at = job.scheduled_end - MAX_TIME_DEVIATION
            yield VisitNote(
                org_id=job.org_id,
                job=job,
                client_id=job.client_id,
                author_id=job.worker_id,
                body=bodies[(job.client_id.int + written_at.toordinal()) % len(bodies)],
                occurred_at=written_at,
                created_at=written_at,
            )


def _complete_tasks(jobs: list[Job]) -> None:
    tasks = Task.objects.filter(job__in=jobs, result=TaskOutcome.PENDING, deleted_at=None)
    TaskResult.objects.bulk_create(
        TaskResult(
            job=task.job,
            task=task,
            author_id=task.job.worker_id,
            result=TaskOutcome.DONE,
            occurred_at=task.job.scheduled_end - MAX_TIME_DEVIATION,
            recorded_at=task.job.scheduled_end - MAX_TIME_DEVIATION,
        )
        for task in tasks.select_related("job")
    )
    tasks.update(result=TaskOutcome.DONE)
