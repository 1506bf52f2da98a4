import uuid

import pgtrigger
from django.db import models


class DomainModel(models.Model):
    """A row that PostgreSQL refuses to delete. A subclass's `Meta` must extend this `Meta`."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)

    class Meta:
        abstract = True
        triggers: list[pgtrigger.Trigger] = [
            pgtrigger.Protect(name="protect_delete", operation=pgtrigger.Delete)
        ]


class AppendOnlyModel(DomainModel):
    """A row that PostgreSQL refuses to update or delete."""

    class Meta(DomainModel.Meta):
        abstract = True
        triggers = [
            *DomainModel.Meta.triggers,
            pgtrigger.Protect(name="protect_update", operation=pgtrigger.Update),
        ]
