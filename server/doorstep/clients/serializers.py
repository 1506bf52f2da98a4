from typing import Any

from rest_framework import serializers

from doorstep.accounts.models import MAX_NAME_LENGTH
from doorstep.clients.models import MAX_GEOFENCE_M, MIN_GEOFENCE_M, Client
from doorstep.core.fields import CommaSeparatedIdsField, LatitudeField, LongitudeField
from doorstep.core.validation import require_both_or_neither

WRITABLE_FIELDS = (
    "name",
    "address",
    "suburb",
    "lat",
    "lng",
    "geofence_m",
    "access_notes",
    "care_notes",
    "archived",
    "external_id",
)


class ClientSerializer(serializers.ModelSerializer[Client]):
    org_id = serializers.UUIDField()
    has_confirmed_location = serializers.BooleanField()

    class Meta:
        model = Client
        fields = ("id", "org_id", *WRITABLE_FIELDS, "geocode_status", "has_confirmed_location")


class ClientWriteSerializer(serializers.ModelSerializer[Client]):
    """`lat` and `lng` set or confirm the pin. A new `address` without them clears it."""

    lat = LatitudeField(required=False)
    lng = LongitudeField(required=False)
    geofence_m = serializers.IntegerField(
        required=False, min_value=MIN_GEOFENCE_M, max_value=MAX_GEOFENCE_M
    )

    class Meta:
        model = Client
        fields = WRITABLE_FIELDS

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        require_both_or_neither(attrs, "lat", "lng")
        return attrs


class ClientCreateSerializer(ClientWriteSerializer):
    id = serializers.UUIDField(
        required=False, help_text="A repeated id returns the stored client, unchanged."
    )

    class Meta:
        model = Client
        fields = ("id", *WRITABLE_FIELDS)


class ClientQuerySerializer(serializers.Serializer[Any]):
    search = serializers.CharField(max_length=MAX_NAME_LENGTH, allow_blank=True, default="")
    archived = serializers.BooleanField(default=False)
    ids = CommaSeparatedIdsField(required=False)
