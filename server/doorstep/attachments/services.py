from collections.abc import Callable
from datetime import datetime
from uuid import UUID

from django.core.files.base import ContentFile
from django.db import transaction

from doorstep.accounts.models import Profile
from doorstep.attachments.photos import normalize_photo
from doorstep.attachments.signatures import Point, render_signature
from doorstep.core.errors import FieldValidationError
from doorstep.jobs.models import Job
from doorstep.visits.choices import AttachmentKind
from doorstep.visits.models import Attachment
from doorstep.visits.services.writes import (
    WriteResult,
    find_replay,
    finish_visit_write,
    lock_job_for_visit_write,
)

MAX_PHOTO_COUNT = 4
# Each value is both the file extension and the subtype of the `image/` media type.
IMAGE_FORMATS: dict[str, str] = {AttachmentKind.PHOTO: "jpeg", AttachmentKind.SIGNATURE: "png"}


def record_photo(
    *, sender: Profile, id: UUID, job_id: UUID, occurred_at: datetime, content: bytes
) -> WriteResult:
    attachment = Attachment(
        id=id, job_id=job_id, author=sender, kind=AttachmentKind.PHOTO, occurred_at=occurred_at
    )
    return _record_attachment(attachment, lambda: normalize_photo(content))


def record_signature(
    *,
    sender: Profile,
    id: UUID,
    job_id: UUID,
    occurred_at: datetime,
    signer_name: str,
    strokes: list[list[Point]],
) -> WriteResult:
    attachment = Attachment(
        id=id,
        job_id=job_id,
        author=sender,
        kind=AttachmentKind.SIGNATURE,
        occurred_at=occurred_at,
        signer_name=signer_name,
    )
    return _record_attachment(attachment, lambda: render_signature(strokes))


def _record_attachment(attachment: Attachment, encode_image: Callable[[], bytes]) -> WriteResult:
    with transaction.atomic():
        job, replay = _lock_and_validate(attachment)
    if replay:
        return replay

    # Encoding and storing are slow, so they run without the job's lock, which a check-out needs.
    # The file precedes its row: a failure can leave an unreferenced file, never a missing one.
    file_name = f"{job.org_id}/{job.id}/{attachment.id}.{IMAGE_FORMATS[attachment.kind]}"
    attachment.file.save(file_name, ContentFile(encode_image()), save=False)

    with transaction.atomic():
        job, replay = _lock_and_validate(attachment)
        if replay:
            return replay
        attachment.save(force_insert=True)
        return finish_visit_write(job, sender=attachment.author)


def _lock_and_validate(attachment: Attachment) -> tuple[Job, WriteResult | None]:
    """Return the locked job of the unsaved `attachment`, and the result if it is a replay."""
    sender = attachment.author
    job = lock_job_for_visit_write(job_id=attachment.job_id, sender=sender)
    replay = find_replay(Attachment.objects, record_id=attachment.id, sender=sender)
    if not replay and attachment.kind == AttachmentKind.PHOTO:
        photo_count = job.attachments.filter(author=sender, kind=AttachmentKind.PHOTO).count()
        if photo_count >= MAX_PHOTO_COUNT:
            message = f"The sender has already added {MAX_PHOTO_COUNT} photos to this job."
            raise FieldValidationError("job_id", message, "too_many_photos")
    return job, replay
