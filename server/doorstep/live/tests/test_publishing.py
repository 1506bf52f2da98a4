from uuid import uuid4

from django.db import transaction

from doorstep.accounts.tests.factories import CoordinatorFactory, WorkerFactory
from doorstep.live.publishing import batch_changes, publish_change

JOB_ID = uuid4()
JOB_FRAME = {"type": "job.changed", "ids": [str(JOB_ID)]}


def publish_job_change(worker):
    publish_change(topic="job", ids=[JOB_ID], org_id=worker.org_id, worker_ids=[worker.id])


def test_change_reaches_named_worker(worker, capture_frames):
    with capture_frames(worker) as frames:
        publish_job_change(worker)

    assert frames == [JOB_FRAME]


def test_change_reaches_coordinators(worker, coordinator, capture_frames):
    with capture_frames(coordinator) as frames:
        publish_job_change(worker)

    assert frames == [JOB_FRAME]


def test_change_skips_other_workers(worker, capture_frames):
    with capture_frames(WorkerFactory(org=worker.org)) as frames:
        publish_job_change(worker)

    assert frames == []


def test_change_skips_other_organisations(worker, capture_frames):
    with capture_frames(CoordinatorFactory()) as frames:
        publish_job_change(worker)

    assert frames == []


def test_rolled_back_change_is_not_published(worker, capture_frames):
    with capture_frames(worker) as frames, transaction.atomic():
        publish_job_change(worker)
        transaction.set_rollback(True)

    assert frames == []


def test_batch_sends_one_frame_with_the_recipients_ids(worker, capture_frames):
    second_id = uuid4()

    with capture_frames(worker) as frames, batch_changes():
        publish_job_change(worker)
        publish_change(topic="job", ids=[uuid4()], org_id=worker.org_id)
        publish_change(
            topic="job", ids=[JOB_ID, second_id], org_id=worker.org_id, worker_ids=[worker.id]
        )

    assert frames == [{"type": "job.changed", "ids": [str(JOB_ID), str(second_id)]}]
