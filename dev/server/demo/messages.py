from datetime import timedelta
from typing import NamedTuple
from uuid import uuid4

import time_machine
from django.utils import timezone

from dev.server.demo.lookups import get_coordinator, get_profile
from doorstep.messaging.services import mark_thread_read, send_message


class DemoMessage(NamedTuple):
    sender_name: str
    age_min: int
    body: str
    is_read: bool = True


MESSAGES_BY_WORKER = {
    "Maya": [
        DemoMessage(
            "Priya", 56, "Tuan's visit is half an hour longer today. Does that still work?"
        ),
        DemoMessage("Maya", 53, "Yes, that's fine."),
        DemoMessage("Maya", 12, "Margaret is nearly out of gloves."),
        DemoMessage("Priya", 6, "Thanks, Maya. I'll drop a box off tomorrow.", is_read=False),
    ],
    "Dan": [
        DemoMessage("Dan", 14, "Stuck behind a broken-down tram on Sydney Road.", is_read=False),
        DemoMessage("Dan", 4, "Could you let Walter know I'm ten minutes away?", is_read=False),
    ],
    "Bea": [DemoMessage("Bea", 45, "Any news of Frank? I can go back later.", is_read=False)],
    "Jo": [
        DemoMessage(
            "Jo", 210, "There's no signal at Agnes's, so my check-in may come through late."
        ),
        DemoMessage("Priya", 95, "No problem. It keeps the time you arrived."),
    ],
    "Hal": [DemoMessage("Priya", 18, "Are you still with Maurice?", is_read=False)],
}


def seed_messages() -> None:
    for worker_name, demo_messages in MESSAGES_BY_WORKER.items():
        worker = get_profile(worker_name)
        for sender_name, age_min, body, is_read in demo_messages:
            with time_machine.travel(timezone.now() - timedelta(minutes=age_min)):
                message, _ = send_message(
                    sender=get_profile(sender_name),
                    thread_worker_id=worker.id,
                    body=body,
                    client_msg_id=uuid4(),
                    sent_at=timezone.now(),
                )
            if is_read:
                reader = get_coordinator() if sender_name == worker_name else worker
                mark_thread_read(reader=reader, thread_worker_id=worker.id, message_id=message.id)
