import re
import secrets

import pytest
from werkzeug import Response

from doorstep.attachments.tests.builders import build_photo_payload
from doorstep.jobs.tests.factories import JobFactory


@pytest.fixture
def s3_objects(httpserver, settings):
    """Points django-storages at a fake bucket, and returns its objects by path."""
    objects = {}

    def handle_request(request):
        if request.method == "PUT":
            objects[request.path] = request.get_data()
            return Response()
        return Response(objects[request.path]) if request.path in objects else Response(status=404)

    httpserver.expect_request(re.compile("/bucket/")).respond_with_handler(handle_request)
    settings.STORAGES = {
        "default": {
            "BACKEND": "storages.backends.s3.S3Storage",
            "OPTIONS": {
                "bucket_name": "bucket",
                "endpoint_url": httpserver.url_for("/"),
                "access_key": secrets.token_hex(),
                "secret_key": secrets.token_hex(),
                "region_name": "us-east-1",
                "file_overwrite": False,
            },
        }
    }
    return objects


def test_photo_is_stored_in_and_served_from_the_bucket(worker_api_client, worker, s3_objects):
    payload = build_photo_payload(JobFactory(worker=worker))
    worker_api_client.post("/photos", payload)

    response = worker_api_client.get(f"/attachments/{payload['id']}")

    assert list(s3_objects.values()) == [response.content]
