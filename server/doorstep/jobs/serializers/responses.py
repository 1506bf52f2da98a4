"""Reply shapes for the OpenAPI schema. Selectors build the replies, and tests compare the two."""

from typing import Any

from rest_framework import serializers

from doorstep.audit.models import AuditAction
from doorstep.jobs.models import JobStatus, TaskOutcome
from doorstep.jobs.selectors.history import JobHistoryField
from doorstep.visits.choices import AttendanceStatus
from doorstep.visits.serializers.responses import (
    AttachmentSerializer,
    HandoverNoteSerializer,
    VisitEventSerializer,
    VisitNoteSerializer,
)


class JobClientSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    address = serializers.CharField()
    suburb = serializers.CharField(allow_blank=True)
    lat = serializers.FloatField(allow_null=True)
    lng = serializers.FloatField(allow_null=True)
    geofence_m = serializers.IntegerField()
    has_confirmed_location = serializers.BooleanField()
    access_notes = serializers.CharField(allow_blank=True, help_text="Empty when withheld.")
    care_notes = serializers.CharField(allow_blank=True)


class TaskSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    job_id = serializers.UUIDField()
    label = serializers.CharField()  # type: ignore[assignment]
    position = serializers.IntegerField()
    result = serializers.ChoiceField(TaskOutcome.choices)
    not_done_reason = serializers.CharField(allow_null=True)


class JobBaseSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    client_id = serializers.UUIDField()
    worker_id = serializers.UUIDField()
    worker_name = serializers.CharField()
    scheduled_start = serializers.DateTimeField()
    scheduled_end = serializers.DateTimeField()
    status = serializers.ChoiceField(JobStatus.choices)
    attendance_status = serializers.ChoiceField(AttendanceStatus.choices)
    is_voided = serializers.BooleanField(help_text="The latest correction voids the visit.")
    series_id = serializers.UUIDField(allow_null=True)
    updated_at = serializers.DateTimeField()


class JobSerializer(JobBaseSerializer):
    org_id = serializers.UUIDField()
    chained_from = serializers.UUIDField(allow_null=True)
    created_by = serializers.UUIDField()
    cancellation_reason = serializers.CharField(allow_blank=True)
    service_type = serializers.CharField(allow_blank=True)
    client = JobClientSerializer()
    tasks = TaskSerializer(many=True)
    events = VisitEventSerializer(many=True)
    notes = VisitNoteSerializer(many=True)
    attachments = AttachmentSerializer(many=True)
    handover_notes = HandoverNoteSerializer(many=True)
    are_notes_withheld = serializers.BooleanField(
        help_text="The caller may not read the access notes and handover notes, so both are empty."
    )


class JobSummarySerializer(JobBaseSerializer):
    client_name = serializers.CharField()
    suburb = serializers.CharField(allow_blank=True)
    worker_phone = serializers.CharField(allow_null=True)
    checked_in_at = serializers.DateTimeField(allow_null=True)
    checked_out_at = serializers.DateTimeField(allow_null=True)
    is_flagged = serializers.BooleanField()


class UnfinishedJobsSerializer(serializers.Serializer[Any]):
    future_count = serializers.IntegerField()
    future_jobs = JobSummarySerializer(many=True)
    unrecorded_count = serializers.IntegerField()
    unrecorded_jobs = JobSummarySerializer(many=True)
    series_count = serializers.IntegerField()


class CancelledCountSerializer(serializers.Serializer[Any]):
    cancelled_count = serializers.IntegerField()


class AuditChangeSerializer(serializers.Serializer[Any]):
    field = serializers.ChoiceField(JobHistoryField.choices)
    old_value = serializers.CharField(allow_null=True)
    new_value = serializers.CharField(allow_null=True)


class AuditEntrySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    author_name = serializers.CharField(allow_null=True)
    created_at = serializers.DateTimeField()
    action = serializers.ChoiceField(AuditAction.choices)
    changes = AuditChangeSerializer(many=True)
