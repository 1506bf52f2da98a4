from django.conf import settings
from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.utils import timezone

from doorstep.core.models import AppendOnlyModel


class AuditAction(models.TextChoices):
    CREATED = "created"
    UPDATED = "updated"
    CANCELLED = "cancelled"
    DELETED = "deleted"
    RESTORED = "restored"
    MISSED = "missed"
    REVIEWED = "reviewed"


class AuditEntry(AppendOnlyModel):
    """One change to the job, client or profile `subject_id`. The server's own have no `author`."""

    org = models.ForeignKey("accounts.Organisation", models.PROTECT, related_name="+")
    author = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, null=True, related_name="+"
    )
    subject_id = models.UUIDField(db_index=True)
    action = models.CharField(max_length=20, choices=AuditAction.choices)
    old_values = models.JSONField(default=dict, encoder=DjangoJSONEncoder)
    new_values = models.JSONField(default=dict, encoder=DjangoJSONEncoder)
    created_at = models.DateTimeField(default=timezone.now)
