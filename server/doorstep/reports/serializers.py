from typing import Any

from rest_framework import serializers

from doorstep.core.fields import TimeZoneField
from doorstep.core.serializers import RangeSerializer
from doorstep.visits.choices import VisitState


class TimesheetSerializer(serializers.Serializer[Any]):
    worker_id = serializers.UUIDField()
    worker_name = serializers.CharField()
    verified_minutes = serializers.IntegerField()
    unresolved_minutes = serializers.IntegerField()
    verified_count = serializers.IntegerField()
    unresolved_count = serializers.IntegerField()


class TimesheetVisitSerializer(serializers.Serializer[Any]):
    job_id = serializers.UUIDField()
    client_name = serializers.CharField()
    scheduled_start = serializers.DateTimeField(help_text="Decides the visit's day and range.")
    started_at = serializers.DateTimeField(allow_null=True)
    ended_at = serializers.DateTimeField(allow_null=True)
    minutes = serializers.IntegerField()
    state = serializers.ChoiceField(VisitState.choices)
    is_corrected = serializers.BooleanField()


class ExportWriteSerializer(RangeSerializer):
    time_zone = TimeZoneField()


class ExportSerializer(serializers.Serializer[Any]):
    url = serializers.CharField()
    expires_at = serializers.DateTimeField()


class ExportFileQuerySerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
