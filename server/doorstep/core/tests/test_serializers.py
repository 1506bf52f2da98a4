from datetime import UTC, datetime
from uuid import uuid4

import pytest

from doorstep.core.fields import MAX_ID_COUNT
from doorstep.core.serializers import RangeOrIdsSerializer

START = "2027-03-01T00:00:00+11:00"


@pytest.mark.parametrize(
    ("query", "expected_field", "expected_code"),
    [
        ({}, "from", "invalid"),
        ({"from": START}, "to", "required"),
        ({"from": START, "to": START}, "to", "invalid_range"),
        ({"from": START, "to": "2027-06-03T00:00:00+10:00"}, "to", "range_too_long"),
        ({"from": START, "to": "2027-03-02T00:00:00"}, "to", "offset_required"),
        ({"from": START, "to": "9999-01-01T00:00:00Z"}, "to", "out_of_range"),
        ({"from": "0001-01-01T00:00:00+11:00", "to": START}, "from", "overflow"),
        ({"ids": "1,2"}, "ids", "invalid"),
        ({"ids": ",".join([str(uuid4())] * (MAX_ID_COUNT + 1))}, "ids", "max_length"),
    ],
)
def test_invalid_query_names_its_field(query, expected_field, expected_code):
    serializer = RangeOrIdsSerializer(data=query)

    assert not serializer.is_valid()
    assert serializer.errors[expected_field][0].code == expected_code


def test_93_local_days_across_the_end_of_daylight_saving_are_accepted():
    serializer = RangeOrIdsSerializer(data={"from": START, "to": "2027-06-02T00:00:00+10:00"})

    assert serializer.is_valid()
    assert serializer.validated_data["to"] == datetime(2027, 6, 1, 14, tzinfo=UTC)
