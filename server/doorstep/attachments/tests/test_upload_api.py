import pytest
from django.db import DatabaseError, transaction
from django.utils import timezone

from doorstep.accounts.tests.api_clients import create_api_client
from doorstep.accounts.tests.factories import WorkerFactory
from doorstep.attachments.photos import MAX_PHOTO_BYTES
from doorstep.attachments.tests.builders import (
    build_photo_payload,
    build_signature_payload,
    encode_image,
)
from doorstep.jobs.models import JobStatus
from doorstep.jobs.tests.factories import JobFactory
from doorstep.visits.tests.factories import AttachmentFactory
from tests.concurrency import run_concurrently
from tests.responses import get_error, get_field_error_codes, get_invalid_fields


def test_photo_is_listed_in_the_returned_job(worker_api_client, job):
    payload = build_photo_payload(job)

    response = worker_api_client.post("/photos", payload)

    assert response.status_code == 201
    [attachment] = response.json()["attachments"]
    assert (attachment["id"], attachment["kind"]) == (str(payload["id"]), "photo")


def test_signature_is_listed_with_its_signer(worker_api_client, job):
    response = worker_api_client.post("/signatures", build_signature_payload(job))

    assert response.status_code == 201
    [attachment] = response.json()["attachments"]
    assert (attachment["kind"], attachment["signer_name"]) == ("signature", "Margaret Chen")


def test_upload_notifies_the_coordinator(worker_api_client, job, coordinator, capture_frames):
    with capture_frames(coordinator) as frames:
        worker_api_client.post("/photos", build_photo_payload(job))

    assert frames == [{"type": "job.changed", "ids": [str(job.id)]}]


def test_photo_from_a_former_assignee_is_stored(worker_api_client, worker):
    job = JobFactory(worker__org=worker.org, former_worker_ids=[worker.id])

    assert worker_api_client.post("/photos", build_photo_payload(job)).status_code == 201


def test_photo_restores_a_deleted_job_as_cancelled(worker_api_client, worker):
    job = JobFactory(worker=worker, deleted_at=timezone.now())

    response = worker_api_client.post("/photos", build_photo_payload(job))

    assert response.json()["status"] == JobStatus.CANCELLED


def test_photo_from_an_unassigned_worker_writes_no_file(job, settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path
    api_client = create_api_client(WorkerFactory(org=job.org))

    response = api_client.post("/photos", build_photo_payload(job))

    assert get_invalid_fields(response) == ["job_id"]
    assert list(tmp_path.iterdir()) == []


def test_fifth_photo_is_refused(worker_api_client, job):
    AttachmentFactory.create_batch(4, job=job)

    response = worker_api_client.post("/photos", build_photo_payload(job))

    assert get_field_error_codes(response) == {"job_id": "too_many_photos"}


def test_photo_limit_ignores_signatures_and_other_authors(worker_api_client, job):
    AttachmentFactory.create_batch(3, job=job)
    AttachmentFactory(job=job, kind="signature")
    AttachmentFactory(job=job, author=WorkerFactory(org=job.org))

    assert worker_api_client.post("/photos", build_photo_payload(job)).status_code == 201


def test_replay_of_the_fourth_photo_succeeds(worker_api_client, job):
    photo = AttachmentFactory.create_batch(4, job=job)[-1]

    response = worker_api_client.post("/photos", build_photo_payload(job, id=photo.id))

    assert (response.status_code, job.attachments.count()) == (200, 4)


def test_replay_with_other_content_keeps_the_original(worker_api_client, job):
    payload = build_signature_payload(job)
    worker_api_client.post("/signatures", payload)
    original_content = worker_api_client.get(f"/attachments/{payload['id']}").content

    worker_api_client.post("/signatures", {**payload, "strokes": [[{"x": 0, "y": 0}]]})

    assert worker_api_client.get(f"/attachments/{payload['id']}").content == original_content


@pytest.mark.django_db(transaction=True)
def test_concurrent_uploads_respect_the_photo_limit(worker, job):
    AttachmentFactory.create_batch(3, job=job)

    def upload_photo():
        return create_api_client(worker).post("/photos", build_photo_payload(job)).status_code

    assert sorted(run_concurrently(upload_photo, upload_photo)) == [201, 400]


@pytest.mark.django_db(transaction=True)
def test_concurrent_uploads_of_one_id_store_one_photo(worker, job):
    payload = build_photo_payload(job)

    def upload_photo():
        return create_api_client(worker).post("/photos", payload).status_code

    assert sorted(run_concurrently(upload_photo, upload_photo)) == [200, 201]


@pytest.mark.parametrize(
    ("byte_count", "expected_status", "expected_code"),
    [
        (MAX_PHOTO_BYTES, 201, None),
        (MAX_PHOTO_BYTES + 1, 400, "image_too_large"),
        (2 * MAX_PHOTO_BYTES, 413, "payload_too_large"),
    ],
)
def test_photo_is_refused_only_above_the_byte_limit(
    worker_api_client, job, byte_count, expected_status, expected_code
):
    payload = build_photo_payload(job, encode_image().ljust(byte_count))

    response = worker_api_client.post("/photos", payload)

    assert (response.status_code, response.json().get("code")) == (expected_status, expected_code)


def test_content_that_is_not_an_image_is_refused(worker_api_client, job):
    response = worker_api_client.post("/photos", build_photo_payload(job, b"%PDF-1.7"))

    assert get_error(response) == (400, "invalid_image")
    assert not job.attachments.exists()


@pytest.mark.parametrize("content_base64", ["abcde", "é", 12, ["AAAA"], None])
def test_malformed_base64_names_the_field(worker_api_client, job, content_base64):
    payload = build_photo_payload(job, content_base64=content_base64)

    assert get_invalid_fields(worker_api_client.post("/photos", payload)) == ["content_base64"]


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"signer_name": " "}, "signer_name"),
        ({"strokes": []}, "strokes"),
        ({"strokes": [[]]}, "strokes.0"),
        ({"strokes": [[{"x": 1.5, "y": 0}]]}, "strokes.0.0.x"),
    ],
)
def test_malformed_signature_names_the_field(worker_api_client, job, fields, expected_field):
    response = worker_api_client.post("/signatures", build_signature_payload(job, **fields))

    assert get_invalid_fields(response) == [expected_field]


def test_database_refuses_to_replace_a_file(job):
    AttachmentFactory(job=job)

    with pytest.raises(DatabaseError), transaction.atomic():
        job.attachments.update(file="other.jpeg")
