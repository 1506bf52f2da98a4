import pytest

from doorstep.accounts.tests.api_clients import create_api_client
from doorstep.accounts.tests.factories import CoordinatorFactory
from doorstep.attachments.tests.builders import (
    build_photo_payload,
    build_signature_payload,
    decode_image,
)
from doorstep.jobs.tests.factories import JobFactory
from doorstep.visits.tests.factories import AttachmentFactory


@pytest.fixture
def attachment_url(worker):
    return f"/attachments/{AttachmentFactory(job__worker=worker).id}"


@pytest.mark.parametrize(
    ("path", "build_payload", "expected_type"),
    [
        ("/photos", build_photo_payload, "image/jpeg"),
        ("/signatures", build_signature_payload, "image/png"),
    ],
)
def test_coordinator_gets_the_image(
    coordinator_api_client, worker_api_client, worker, path, build_payload, expected_type
):
    payload = build_payload(JobFactory(worker=worker))
    worker_api_client.post(path, payload)

    response = coordinator_api_client.get(
        f"/attachments/{payload['id']}", headers={"Accept": "image/*"}
    )

    assert response["Content-Type"] == expected_type
    assert decode_image(response.content).get_format_mimetype() == expected_type


def test_assigned_worker_gets_an_uncacheable_image(worker_api_client, attachment_url):
    response = worker_api_client.get(attachment_url)

    assert (response.status_code, response["Cache-Control"]) == (200, "no-store")


def test_signed_out_caller_is_refused(api_client, attachment_url):
    assert api_client.get(attachment_url).status_code == 401


def test_other_worker_gets_not_found(other_worker, attachment_url):
    assert create_api_client(other_worker).get(attachment_url).status_code == 404


def test_other_organisation_gets_not_found(attachment_url):
    assert create_api_client(CoordinatorFactory()).get(attachment_url).status_code == 404
