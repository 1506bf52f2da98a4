import pytest

KIB = 1024
MIB = 1024 * KIB


@pytest.mark.parametrize(
    ("path", "max_byte_count"),
    [("/events", 256 * KIB), ("/signatures", MIB), ("/photos", 15 * MIB)],
)
def test_body_is_parsed_only_up_to_its_documented_limit(worker_api_client, path, max_byte_count):
    responses = [
        worker_api_client.post(path, b"{}".ljust(byte_count), content_type="application/json")
        for byte_count in (max_byte_count, max_byte_count + 1)
    ]

    assert [response.status_code for response in responses] == [400, 413]
