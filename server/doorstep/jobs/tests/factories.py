from datetime import time, timedelta

import factory
from django.utils import timezone

from doorstep.accounts.tests.factories import CoordinatorFactory, WorkerFactory
from doorstep.clients.tests.factories import ClientFactory
from doorstep.jobs.models import Job, JobSeries, Task


class BookingFactory(factory.django.DjangoModelFactory):
    """Creates the related rows in the organisation of `worker`."""

    class Meta:
        abstract = True

    worker = factory.SubFactory(WorkerFactory)
    org = factory.SelfAttribute("worker.org")
    client = factory.SubFactory(ClientFactory, org=factory.SelfAttribute("..org"))
    created_by = factory.SubFactory(CoordinatorFactory, org=factory.SelfAttribute("..org"))


class JobFactory(BookingFactory):
    """A one-hour job that starts now."""

    class Meta:
        model = Job

    scheduled_start = factory.LazyFunction(lambda: timezone.now().replace(microsecond=0))
    scheduled_end = factory.LazyAttribute(lambda job: job.scheduled_start + timedelta(hours=1))


class JobSeriesFactory(BookingFactory):
    class Meta:
        model = JobSeries

    time_zone = "Australia/Sydney"
    start_date = factory.LazyFunction(timezone.localdate)
    anchor_date = factory.SelfAttribute("start_date")
    generated_until = factory.SelfAttribute("start_date")
    start_time = time(9)
    end_time = time(10)
    interval_weeks = 1
    weekdays = factory.List([0])


class TaskFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Task

    job = factory.SubFactory(JobFactory)
    label = factory.Sequence(lambda index: f"Task {index}")
    position = factory.LazyAttribute(lambda task: task.job.tasks.count())
