from uuid import uuid4

from django.utils import timezone

from doorstep.messaging.services import send_message


def build_message_payload(thread_worker, **overrides):
    return {
        "client_msg_id": uuid4(),
        "thread_worker_id": thread_worker.id,
        "body": "The side gate is sticking again.",
        "sent_at": timezone.now(),
        **overrides,
    }


def create_message(thread_worker, *, sender=None, **overrides):
    payload = build_message_payload(thread_worker, **overrides)
    message, _ = send_message(sender=sender or thread_worker, **payload)
    return message
