from datetime import datetime
from uuid import UUID

from django.db import transaction

from doorstep.accounts.models import Profile
from doorstep.core.errors import FieldValidationError
from doorstep.live.publishing import publish_change
from doorstep.messaging.models import Message, Thread
from doorstep.messaging.selectors import (
    check_thread_access,
    get_read_marker_field,
    get_thread_workers,
)


@transaction.atomic
def send_message(
    *,
    sender: Profile,
    thread_worker_id: UUID,
    body: str,
    client_msg_id: UUID,
    sent_at: datetime,
    job_id: UUID | None = None,
) -> tuple[Message, bool]:
    """Return the message and whether it is new. A repeated `client_msg_id` stores nothing."""
    if not get_thread_workers(sender).filter(id=thread_worker_id).exists():
        raise FieldValidationError(
            "thread_worker_id", f"Worker {thread_worker_id} has no thread.", "does_not_exist"
        )
    # The row lock makes `sequence` gapless and equal to the commit order, so a read marker
    # never passes a message that is not yet visible.
    thread, _ = Thread.objects.select_for_update().get_or_create(worker_id=thread_worker_id)
    message, is_created = Message.objects.get_or_create(
        sender=sender,
        client_msg_id=client_msg_id,
        defaults={
            "org_id": sender.org_id,
            "thread_worker_id": thread_worker_id,
            "sequence": thread.last_sequence + 1,
            "body": body,
            "sent_at": sent_at,
            "job_id": job_id,
        },
    )
    if is_created:
        thread.last_message = message
        thread.last_sequence = message.sequence
        thread.save(update_fields=["last_message", "last_sequence"])
        publish_change(
            topic="message", ids=[message.id], org_id=sender.org_id, worker_ids=[thread_worker_id]
        )
    return message, is_created


def mark_thread_read(*, reader: Profile, thread_worker_id: UUID, message_id: UUID) -> None:
    """Advance the read marker of `reader`'s side to `message_id`. It never moves back."""
    check_thread_access(profile=reader, thread_worker_id=thread_worker_id)
    message = Message.objects.filter(id=message_id, thread_worker_id=thread_worker_id).first()
    if message is None:
        raise FieldValidationError(
            "message_id", f"Message {message_id} is not in this thread.", "does_not_exist"
        )
    marker_field = get_read_marker_field(reader)
    updated_count = Thread.objects.filter(
        worker_id=thread_worker_id, **{f"{marker_field}__lt": message.sequence}
    ).update(**{marker_field: message.sequence})
    if updated_count and reader.is_coordinator:
        # The other coordinators' unread count for this worker changed too. The topic is not
        # "message", because the app notifies its user of each message in such a frame.
        publish_change(topic="worker", ids=[thread_worker_id], org_id=reader.org_id)
