from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from django.utils import timezone

from dev.server.demo.lookups import get_profile
from dev.server.demo.seeding import seed_demo_data
from doorstep.clients.models import Client, GeocodeStatus
from doorstep.jobs.models import Job, JobStatus
from doorstep.visits.choices import Review, ReviewFlag, VisitState
from doorstep.visits.models import Visit, VisitEvent

TIME_ZONE = ZoneInfo("Australia/Melbourne")


@pytest.fixture
def seed_at(db, settings, tmp_path, time_machine):
    settings.MEDIA_ROOT = tmp_path

    def seed_at_local_time(local_time):
        time_machine.move_to(
            datetime.fromisoformat(local_time).replace(tzinfo=TIME_ZONE).timestamp()
        )
        with timezone.override(TIME_ZONE):
            seed_demo_data()

    return seed_at_local_time


def get_distinct_values(model, field):
    return set(model.objects.values_list(field, flat=True))


# Daylight saving starts on this date.
@pytest.mark.parametrize("local_time", ["2027-10-03 00:05", "2027-10-03 23:55"])
def test_every_state_appears(seed_at, local_time):
    seed_at(local_time)

    flags = {flag for event in VisitEvent.objects.all() for flag in event.review_flags}
    assert flags == set(ReviewFlag)
    assert get_distinct_values(VisitEvent, "review") == set(Review)
    assert get_distinct_values(Job, "status") == set(JobStatus)
    assert get_distinct_values(Visit, "state") == set(VisitState)
    assert get_distinct_values(Client, "geocode_status") == set(GeocodeStatus)


def test_second_run_on_the_same_day_changes_no_job(seed_at):
    seed_at("2027-01-08 09:37")
    expected_jobs = set(Job.objects.values_list("id", "updated_at"))

    seed_at("2027-01-08 21:00")

    assert set(Job.objects.values_list("id", "updated_at")) == expected_jobs


def test_run_on_a_later_day_moves_the_demo_to_that_day(seed_at):
    seed_at("2027-01-08 09:37")

    seed_at("2027-01-09 17:20")

    now = timezone.now()
    open_job = Job.objects.get(worker=get_profile("Maya"), status=JobStatus.IN_PROGRESS)
    assert open_job.scheduled_start < now < open_job.scheduled_end
    assert Job.objects.filter(series=None, scheduled_start__gt=now + timedelta(days=6)).exists()
    assert not VisitEvent.objects.filter(recorded_at__gt=now).exists()
