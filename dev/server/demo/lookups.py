from datetime import UTC, datetime, time, timedelta

from django.utils import timezone

from dev.server.demo.ids import derive_id
from doorstep.accounts.models import Profile
from doorstep.clients.models import Client


def get_profile(first_name: str) -> Profile:
    return Profile.objects.get(id=derive_id("profile", f"{first_name.lower()}@example.com"))


def get_coordinator() -> Profile:
    return get_profile("Priya")


def get_client(name: str) -> Client:
    return Client.objects.get(id=derive_id("client", name))


def get_local_time(day_offset: int, clock_time: str) -> datetime:
    """Return `clock_time` ("HH:MM") in the active time zone, `day_offset` days from today."""
    day = timezone.localdate() + timedelta(days=day_offset)
    local_time = timezone.make_aware(datetime.combine(day, time.fromisoformat(clock_time)))
    return local_time.astimezone(UTC)
