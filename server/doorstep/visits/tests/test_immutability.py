import pytest
from django.db import DatabaseError
from django.utils import timezone

from doorstep.jobs.tests.factories import JobFactory, JobSeriesFactory, TaskFactory
from doorstep.visits.models import Attachment, TaskResult, Visit, VisitEvent, VisitNote
from doorstep.visits.services.task_results import record_task_result
from doorstep.visits.tests.factories import (
    AttachmentFactory,
    VisitEventFactory,
    VisitNoteFactory,
    build_task_result_payload,
)

RECORD_MODELS = [VisitEvent, VisitNote, TaskResult, Attachment]


@pytest.fixture
def _create_records(job):
    VisitEventFactory(job=job)
    VisitNoteFactory(job=job)
    AttachmentFactory(job=job)
    record_task_result(sender=job.worker, **build_task_result_payload(TaskFactory(job=job)))


@pytest.mark.django_db
@pytest.mark.parametrize("factory", [JobFactory, JobSeriesFactory, TaskFactory])
def test_database_rejects_deleting_a_booking(factory):
    instance = factory()

    with pytest.raises(DatabaseError, match="Cannot delete"):
        instance.delete()


@pytest.mark.usefixtures("_create_records")
@pytest.mark.parametrize("model", [*RECORD_MODELS, Visit])
def test_database_rejects_deleting_a_record(model):
    with pytest.raises(DatabaseError, match="Cannot delete"):
        model.objects.all().delete()


@pytest.mark.usefixtures("_create_records")
@pytest.mark.parametrize("model", RECORD_MODELS)
def test_database_rejects_updating_a_record(model):
    with pytest.raises(DatabaseError, match="Cannot update"):
        model.objects.update(occurred_at=timezone.now())
