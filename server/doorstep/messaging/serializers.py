from typing import Any

from rest_framework import serializers

from doorstep.accounts.models import MAX_NAME_LENGTH
from doorstep.core.fields import CommaSeparatedIdsField, OffsetDateTimeField
from doorstep.core.validation import require_exactly_one
from doorstep.messaging.models import MAX_MESSAGE_LENGTH

MAX_CURSOR = 2**31 - 1


class MessageSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    org_id = serializers.UUIDField()
    thread_worker_id = serializers.UUIDField()
    sender_id = serializers.UUIDField()
    sender_name = serializers.CharField(source="sender.display_name")
    body = serializers.CharField()
    sent_at = serializers.DateTimeField()
    recorded_at = serializers.DateTimeField()
    client_msg_id = serializers.UUIDField()
    job_id = serializers.UUIDField(allow_null=True)


class MessageWriteSerializer(serializers.Serializer[Any]):
    client_msg_id = serializers.UUIDField()
    thread_worker_id = serializers.UUIDField()
    body = serializers.CharField(max_length=MAX_MESSAGE_LENGTH)
    sent_at = OffsetDateTimeField()


class MessageQuerySerializer(serializers.Serializer[Any]):
    thread_worker_id = serializers.UUIDField(required=False)
    ids = CommaSeparatedIdsField(required=False)
    cursor = serializers.IntegerField(required=False, min_value=1, max_value=MAX_CURSOR)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        require_exactly_one(attrs, "thread_worker_id", "ids")
        return attrs


class ThreadSerializer(serializers.Serializer[Any]):
    worker_id = serializers.UUIDField(source="id")
    worker_name = serializers.CharField(source="display_name")
    worker_phone = serializers.CharField(source="phone", allow_null=True)
    worker_active = serializers.BooleanField(source="active")
    last_message = MessageSerializer(source="thread.last_message", allow_null=True)
    unread_count = serializers.IntegerField()


class ThreadQuerySerializer(serializers.Serializer[Any]):
    search = serializers.CharField(max_length=MAX_NAME_LENGTH, allow_blank=True, default="")


class UnreadCountSerializer(serializers.Serializer[Any]):
    unread_count = serializers.IntegerField()


class ReadMarkerSerializer(serializers.Serializer[Any]):
    message_id = serializers.UUIDField()
