"""Jobs that are already booked stay: the coordinator cancels or reassigns them separately."""

from typing import Any

from django.dispatch import receiver
from django.utils import timezone

from doorstep.accounts.models import Profile
from doorstep.accounts.signals import profile_disabled
from doorstep.clients.models import Client
from doorstep.clients.signals import client_archived
from doorstep.live.publishing import batch_changes
from doorstep.roster.models import SeriesConflict
from doorstep.roster.services.conflicts import resolve_conflicts
from doorstep.roster.services.series import end_series


@receiver(client_archived)
@batch_changes()
def end_client_series(client: Client, coordinator: Profile, **kwargs: Any) -> None:
    end_series(client.job_series.all(), end_date=timezone.localdate(), coordinator=coordinator)
    resolve_conflicts(SeriesConflict.objects.filter(series__client=client))


@receiver(profile_disabled)
def end_worker_series(profile: Profile, coordinator: Profile, **kwargs: Any) -> None:
    # Unresolved conflicts stay listed, since their clients still expect a visit.
    end_series(profile.job_series.all(), end_date=timezone.localdate(), coordinator=coordinator)
