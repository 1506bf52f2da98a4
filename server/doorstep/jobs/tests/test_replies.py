"""Replies are built without their serializers, so these tests compare the two."""

import pytest

from doorstep.jobs.serializers.responses import (
    AuditEntrySerializer,
    JobSerializer,
    JobSummarySerializer,
    UnfinishedJobsSerializer,
)
from doorstep.jobs.tests.factories import TaskFactory
from doorstep.jobs.tests.helpers import DAY, HOUR, build_range_query, create_offset_job
from doorstep.visits.serializers.responses import FlaggedEventSerializer, OpenConcernSerializer
from doorstep.visits.services.reviews import review_event
from doorstep.visits.tests.factories import (
    AttachmentFactory,
    CorrectionFactory,
    VisitEventFactory,
    VisitNoteFactory,
)

SERIALIZERS_BY_PATH = {
    "/jobs": JobSerializer,
    "/jobs/{id}": JobSerializer,
    "/jobs/{id}/history": AuditEntrySerializer,
    "/job-summaries": JobSummarySerializer,
    "/unfinished-jobs": UnfinishedJobsSerializer,
    "/exceptions": FlaggedEventSerializer,
    "/concerns": OpenConcernSerializer,
}


def add_every_record_kind(job):
    TaskFactory(job=job)
    event = VisitEventFactory(job=job, review="pending", review_flags=["mock_location"])
    review_event(
        coordinator=job.created_by, event_id=event.id, review="queried", review_comment="Why?"
    )
    VisitNoteFactory(job=job, concern="general")
    CorrectionFactory(job=job)
    AttachmentFactory(job=job)


def fetch_reply(api_client, path, job):
    query = build_range_query(job.scheduled_start, job.scheduled_start + DAY)
    response = api_client.get(path.format(id=job.id), {**query, "worker_id": job.worker_id})
    assert response.status_code == 200
    return response.json()


@pytest.mark.parametrize(("path", "serializer_class"), SERIALIZERS_BY_PATH.items())
def test_reply_round_trips_through_its_serializer(
    coordinator_api_client, job, path, serializer_class
):
    add_every_record_kind(job)
    create_offset_job(job, HOUR)

    reply = fetch_reply(coordinator_api_client, path, job)

    rows = reply.get("results", [reply])
    serializer = serializer_class(data=rows, many=True, allow_empty=False)
    assert serializer.is_valid(), serializer.errors
    assert serializer.data == rows
