from typing import Any

from rest_framework import serializers

from doorstep.core.fields import LatitudeField, LongitudeField


class CoordinatesSerializer(serializers.Serializer[Any]):
    lat = LatitudeField()
    lng = LongitudeField()


class RouteSerializer(serializers.Serializer[Any]):
    distance_m = serializers.FloatField()
    duration_s = serializers.FloatField()
    polyline = CoordinatesSerializer(many=True)
