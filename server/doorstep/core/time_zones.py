from functools import cache
from typing import Any
from zoneinfo import available_timezones

from rest_framework import serializers

# `available_timezones` reads the file system on every call.
get_time_zone_names = cache(available_timezones)


class TimeZoneField(serializers.CharField):
    default_error_messages = {"unknown_time_zone": "Expected an IANA time zone name."}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(help_text="An IANA name, such as Australia/Sydney.", **kwargs)

    def to_internal_value(self, data: Any) -> str:
        name = super().to_internal_value(data)
        if name not in get_time_zone_names():
            self.fail("unknown_time_zone")
        return name
