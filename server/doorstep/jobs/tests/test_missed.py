import pytest

from doorstep.jobs.models import Job
from doorstep.jobs.tasks import mark_missed_jobs
from doorstep.jobs.tests.factories import JobFactory
from doorstep.jobs.tests.helpers import DAY, HOUR, SECOND, update_row


@pytest.mark.parametrize(
    ("delay", "expected_status"), [(HOUR - SECOND, "scheduled"), (HOUR, "missed")]
)
def test_job_is_missed_one_hour_after_its_end(job, time_machine, delay, expected_status):
    time_machine.move_to(job.scheduled_end + delay, tick=False)

    mark_missed_jobs()

    assert Job.objects.get().status == expected_status


@pytest.mark.parametrize(
    "field_values",
    [{"status": "in_progress"}, {"status": "cancelled"}, {"deleted_at": "2027-01-01T00:00Z"}],
)
def test_started_cancelled_or_deleted_job_is_not_missed(job, time_machine, field_values):
    update_row(job, **field_values)
    time_machine.move_to(job.scheduled_end + DAY)

    mark_missed_jobs()

    assert Job.objects.get().status == job.status


def test_each_organisation_is_notified_of_its_own_missed_jobs(
    job, coordinator, time_machine, capture_frames
):
    JobFactory()
    time_machine.move_to(job.scheduled_end + DAY)

    with capture_frames(coordinator) as frames:
        mark_missed_jobs()

    assert Job.objects.filter(status="missed").count() == 2
    assert frames == [{"type": "job.changed", "ids": [str(job.id)]}]
