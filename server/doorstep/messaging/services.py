from datetime import datetime
from uuid import UUID

from django.db import transaction

from doorstep.accounts.models import Profile
from doorstep.accounts.selectors import get_visible_profiles
from doorstep.core.lookups import get_by_field_id, get_by_id
from doorstep.live.publishing import publish_change
from doorstep.messaging.models import Message, Thread
from doorstep.messaging.selectors import get_read_marker_field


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
    # The role is not checked: a promoted worker keeps the thread and its queued messages.
    worker = get_by_field_id(
        get_visible_profiles(sender), thread_worker_id, field_name="thread_worker_id"
    )
    # The row lock makes `sequence` gapless and equal to the commit order, so a read marker
    # never passes a message that is not yet visible.
    thread, _ = Thread.objects.select_for_update().get_or_create(worker=worker)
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
    worker = get_by_id(get_visible_profiles(reader), thread_worker_id)
    thread_messages = Message.objects.filter(thread_worker=worker)
    message = get_by_field_id(thread_messages, message_id, field_name="message_id")
    marker_field = get_read_marker_field(reader)
    updated_count = Thread.objects.filter(
        worker_id=thread_worker_id, **{f"{marker_field}__lt": message.sequence}
    ).update(**{marker_field: message.sequence})
    if updated_count and reader.is_coordinator:
        # The other coordinators' unread count for this worker changed too. The topic is not
        # "message", because the app notifies its user of each message in such a frame.
        publish_change(topic="worker", ids=[thread_worker_id], org_id=reader.org_id)
