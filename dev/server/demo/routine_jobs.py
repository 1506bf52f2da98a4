"""Each worker's ordinary week."""

from datetime import datetime, timedelta

import time_machine
from django.db.models import Q
from django.utils import timezone

from dev.server.demo import care_plans
from dev.server.demo.accounts import DEMO_ORG_ID
from dev.server.demo.ids import derive_id
from dev.server.demo.lookups import get_coordinator, get_local_time, get_profile
from doorstep.accounts.models import Profile
from doorstep.clients.models import Client
from doorstep.jobs.models import Job, JobStatus
from doorstep.jobs.services.availability import find_conflicting_jobs
from doorstep.jobs.services.booking import create_jobs
from doorstep.jobs.services.cancellation import delete_jobs

DAY_OFFSETS = range(-6, 8)
# The start, duration in minutes and care plan of each job of a day.
SLOTS = [
    ("07:30", 60, care_plans.PERSONAL_CARE),
    ("09:00", 60, care_plans.PERSONAL_CARE),
    ("10:30", 75, care_plans.DOMESTIC_ASSISTANCE),
    ("12:30", 90, care_plans.MEAL_PREPARATION),
    ("15:00", 60, care_plans.SOCIAL_SUPPORT),
]
# Ron lives with Margaret, so their jobs are back to back.
SLOT_OVERRIDES = {"Ron Hale": ("10:00", 60, care_plans.MOBILITY_SUPPORT)}
CLIENT_NAMES_BY_WORKER = {
    "Maya": [
        "Irene Castellano",
        "Margaret Hale",
        "Ron Hale",
        "Tuan Pham",
        "Konstantina Papadopoulos-Whitfield",
    ],
    "Dan": ["Joyce Tran", "Walter Brandt", "Arthur Mills", "Fatima Haddad", "Colin Webb"],
    "Sam": ["George Stavros", "Edith Moreau", "Mei Lin Chow", "Dorothy Keane", "Bill Sutherland"],
    "Jo": ["Agnes Molnar", "Luis Ferreira", "Peter Nguyen", "Sheila Grant", "Hassan Warsame"],
    "Ali": ["Vince Russo", "Nora Whelan", "Judith Adler", "Kevin O'Rourke", "Anjali Rao"],
    "Bea": ["Frank Doyle", "Stan Kowalski", "Helen Dimitriou", "Rosa Marino", "Albert Singh"],
    "Hal": ["Maurice Levy", "Zoë Andersen", "Norma Fitch", "Samir Khoury", "Ida Berg"],
}
SUNDAY = 6


def seed_routine_jobs() -> None:
    """Book the jobs of DAY_OFFSETS that no earlier run has booked."""
    coordinator = get_coordinator()
    clients = Client.objects.filter(org_id=DEMO_ORG_ID, archived=False).in_bulk()
    for worker_index, (worker_name, client_names) in enumerate(CLIENT_NAMES_BY_WORKER.items()):
        worker = get_profile(worker_name)
        rest_weekday = (SUNDAY + worker_index) % 7
        day_offsets = [
            offset
            for offset in DAY_OFFSETS
            if (timezone.localdate().weekday() + offset) % 7 != rest_weekday
        ]
        start_delay = timedelta(minutes=15 * (worker_index % 4))
        for client_name, slot in zip(client_names, SLOTS, strict=True):
            client = clients.get(derive_id("client", client_name))
            if client is None or not worker.active:
                continue
            clock_time, duration_min, care_plan = SLOT_OVERRIDES.get(client_name, slot)
            starts = [get_local_time(offset, clock_time) + start_delay for offset in day_offsets]
            jobs = [
                Job(
                    id=derive_id("routine job", client_name, timezone.localdate(start)),
                    org_id=DEMO_ORG_ID,
                    client=client,
                    worker=worker,
                    scheduled_start=start,
                    scheduled_end=start + timedelta(minutes=duration_min),
                    service_type=care_plan.service_type,
                    created_by=coordinator,
                )
                for start in starts
            ]
            with time_machine.travel(get_local_time(DAY_OFFSETS.start - 1, "14:20")):
                new_jobs = _exclude_unbookable_jobs(jobs, worker)
                create_jobs(new_jobs, task_labels=care_plan.task_labels, author=coordinator)


def delete_seeded_jobs(start: datetime, end: datetime, *filters: Q) -> None:
    """Free the interval for a scenario. Jobs that a user booked or attended are kept."""
    jobs = (
        Job.objects.exclude_deleted()
        .filter_intersecting(start, end)
        .filter(*filters, org_id=DEMO_ORG_ID, status=JobStatus.SCHEDULED, visits=None)
    )
    if seeded_jobs := [job for job in jobs if is_seeded_job(job)]:
        delete_jobs(seeded_jobs, coordinator=get_coordinator())


def is_seeded_job(job: Job) -> bool:
    # The server's own ids, including those of the demo series' jobs, are version 4.
    return job.id.version == 5 or job.service_type == care_plans.EVENING_ROUTINE.service_type


def _exclude_unbookable_jobs(jobs: list[Job], worker: Profile) -> list[Job]:
    stored_jobs = Job.objects.in_bulk([job.id for job in jobs])
    conflicts = find_conflicting_jobs(
        worker_id=worker.id, intervals=[(job.scheduled_start, job.scheduled_end) for job in jobs]
    )
    return [
        job
        for job, conflict in zip(jobs, conflicts, strict=True)
        if job.id not in stored_jobs and conflict is None
    ]
