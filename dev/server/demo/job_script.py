from datetime import datetime, timedelta
from random import Random
from typing import Any
from uuid import UUID, uuid4

import time_machine
from django.db.models import Q

from dev.server.demo.care_plans import PERSONAL_CARE, CarePlan
from dev.server.demo.fixes import build_fix
from dev.server.demo.ids import derive_id
from dev.server.demo.lookups import get_client, get_coordinator, get_profile
from dev.server.demo.routine_jobs import delete_seeded_jobs
from doorstep.audit.models import AuditAction
from doorstep.jobs.models import Job, JobStatus, TaskOutcome
from doorstep.jobs.services.availability import get_bookable_client, reserve_intervals
from doorstep.jobs.services.booking import create_jobs
from doorstep.jobs.services.changes import save_audited_job_changes
from doorstep.visits.choices import CorrectionReason, EventKind, Review
from doorstep.visits.services.events import record_visit_event
from doorstep.visits.services.notes import record_correction, record_note
from doorstep.visits.services.reviews import review_event
from doorstep.visits.services.task_results import record_task_result

TRAVEL_TIME = timedelta(minutes=15)
BOOKING_MINUTE = -3 * 24 * 60


class JobScript:
    """Books a job and acts on it through the real services, with the clock set back.

    Each `minute` parameter counts from the job's scheduled start.
    """

    def __init__(
        self,
        worker_name: str,
        client_name: str,
        start: datetime,
        care_plan: CarePlan = PERSONAL_CARE,
        duration_min: int = 60,
    ) -> None:
        self.worker = get_profile(worker_name)
        self.coordinator = get_coordinator()
        self.random = Random(client_name)
        org_id = self.worker.org_id
        client = get_bookable_client(org_id=org_id, client_id=get_client(client_name).id)
        end = start + timedelta(minutes=duration_min)
        delete_seeded_jobs(
            start - TRAVEL_TIME, end + TRAVEL_TIME, Q(worker=self.worker) | Q(client=client)
        )
        reserve_intervals(org_id=org_id, worker_id=self.worker.id, intervals=[(start, end)])
        self.job = Job(
            id=derive_id("scripted job", client_name, start.timestamp()),
            org_id=org_id,
            client=client,
            worker=self.worker,
            scheduled_start=start,
            scheduled_end=end,
            service_type=care_plan.service_type,
            created_by=self.coordinator,
        )
        with self.set_clock(BOOKING_MINUTE):
            create_jobs([self.job], task_labels=care_plan.task_labels, author=self.coordinator)

    def get_time(self, minute: int) -> datetime:
        return self.job.scheduled_start + timedelta(minutes=minute)

    def set_clock(self, minute: int) -> time_machine.travel:
        return time_machine.travel(self.get_time(minute))

    def build_write_arguments(self, minute: int) -> dict[str, Any]:
        return {
            "id": uuid4(),
            "job_id": self.job.id,
            "sender": self.worker,
            "occurred_at": self.get_time(minute),
        }

    def check_in(self, minute: int = 2, **options: Any) -> UUID:
        return self._record_event(EventKind.CHECK_IN, minute, **options)

    def check_out(self, minute: int = 58, **options: Any) -> UUID:
        self.record_tasks(minute)
        return self._record_event(EventKind.CHECK_OUT, minute, **options)

    def record_tasks(
        self, minute: int, *, task_count: int | None = None, not_done_reason: str | None = None
    ) -> None:
        """Record a result for the first `task_count` pending tasks, by default for all."""
        tasks = self.job.tasks.filter(result=TaskOutcome.PENDING).order_by("position")
        with self.set_clock(minute):
            for task in tasks[:task_count]:
                record_task_result(
                    sender=self.worker,
                    id=uuid4(),
                    task_id=task.id,
                    result=TaskOutcome.NOT_DONE if not_done_reason else TaskOutcome.DONE,
                    not_done_reason=not_done_reason,
                    occurred_at=self.get_time(minute),
                )

    def add_note(self, minute: int, body: str, concern: str | None = None) -> None:
        with self.set_clock(minute):
            record_note(body=body, concern=concern, **self.build_write_arguments(minute))

    def review_event(
        self, minute: int, event_id: UUID, review: Review, comment: str | None = None
    ) -> None:
        with self.set_clock(minute):
            review_event(
                coordinator=self.coordinator,
                event_id=event_id,
                review=review,
                review_comment=comment,
            )

    def add_correction(self, minute: int, reason: CorrectionReason, body: str) -> None:
        """Correct the visit to its scheduled times, unless `reason` voids it."""
        is_voided = reason == CorrectionReason.VISIT_DID_NOT_HAPPEN
        with self.set_clock(minute):
            record_correction(
                coordinator=self.coordinator,
                id=uuid4(),
                job_id=self.job.id,
                worker_id=self.worker.id,
                reason=reason,
                body=body,
                corrected_start=None if is_voided else self.job.scheduled_start,
                corrected_end=None if is_voided else self.job.scheduled_end,
            )

    def mark_missed(self, minute: int) -> None:
        # `mark_missed_jobs` would also change the jobs of other organisations.
        new_values = {"status": JobStatus.MISSED}
        with self.set_clock(minute):
            save_audited_job_changes([self.job], new_values, author=None, action=AuditAction.MISSED)

    def _record_event(
        self,
        kind: EventKind,
        minute: int,
        *,
        distance_m: float | None = None,
        has_fix: bool = True,
        upload_minute: int | None = None,
        **event_fields: Any,
    ) -> UUID:
        arguments = self.build_write_arguments(minute)
        if has_fix:
            arguments |= build_fix(self.job.client, self.random, distance_m)
        with self.set_clock(upload_minute or minute):
            record_visit_event(kind=kind, **(arguments | event_fields))
        event_id: UUID = arguments["id"]
        return event_id
