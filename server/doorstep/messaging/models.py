from django.conf import settings
from django.db import models
from django.utils import timezone

from doorstep.accounts.models import Organisation
from doorstep.core.models import AppendOnlyModel, DomainModel

MAX_MESSAGE_LENGTH = 1000


class Message(AppendOnlyModel):
    """`sent_at` is device time, so a thread is ordered by `sequence`: 1, 2, 3 in arrival order."""

    org = models.ForeignKey(Organisation, models.PROTECT, related_name="+", db_index=False)
    thread_worker = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, related_name="+", db_index=False
    )
    sender = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, related_name="+", db_index=False
    )
    sequence = models.PositiveIntegerField()
    body = models.CharField(max_length=MAX_MESSAGE_LENGTH)
    sent_at = models.DateTimeField()
    recorded_at = models.DateTimeField(default=timezone.now)
    client_msg_id = models.UUIDField()
    # The job that the message is about. Jobs are never deleted, so the id stays valid.
    job_id = models.UUIDField(null=True)

    class Meta(AppendOnlyModel.Meta):
        constraints = [
            models.UniqueConstraint(
                name="message_unique_sequence", fields=["thread_worker", "sequence"]
            ),
            models.UniqueConstraint(
                name="message_unique_client_msg_id", fields=["sender", "client_msg_id"]
            ),
        ]


class Thread(DomainModel):
    """The state of one worker's conversation, created with its first message.

    The coordinators answer as one office, so they share one read marker.
    """

    worker = models.OneToOneField(settings.AUTH_USER_MODEL, models.PROTECT, related_name="thread")
    last_message = models.ForeignKey(
        Message, models.PROTECT, null=True, related_name="+", db_index=False
    )
    last_sequence = models.PositiveIntegerField(default=0)
    worker_read_sequence = models.PositiveIntegerField(default=0)
    office_read_sequence = models.PositiveIntegerField(default=0)
