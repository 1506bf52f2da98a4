"""Sliding-window limits on password attempts and on requests that send mail."""

import math
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from doorstep.accounts.models import ThrottleEntry
from doorstep.core.errors import ThrottledError

THROTTLE_WINDOW = timedelta(minutes=15)
MAX_PASSWORD_FAILURES_PER_ACCOUNT = 10
MAX_MAILS_PER_ACCOUNT = 5
# A whole agency can share one IP address.
MAX_REQUESTS_PER_IP_ADDRESS = 100


@contextmanager
def throttle_password_attempt(request: Request, account_key: str) -> Iterator[None]:
    """Count the block as a failed attempt if it raises."""
    entry_ids = _count_request(
        {
            f"password:account:{account_key}": MAX_PASSWORD_FAILURES_PER_ACCOUNT,
            f"password:ip:{BaseThrottle().get_ident(request)}": MAX_REQUESTS_PER_IP_ADDRESS,
        }
    )
    yield
    ThrottleEntry.objects.filter(id__in=entry_ids).delete()


def throttle_magic_link_request(request: Request, email: str) -> None:
    _count_request(
        {
            f"magic-link:account:{email}": MAX_MAILS_PER_ACCOUNT,
            f"magic-link:ip:{BaseThrottle().get_ident(request)}": MAX_REQUESTS_PER_IP_ADDRESS,
        }
    )


def throttle_invitation(email: str) -> None:
    _count_request({f"invitation:account:{email}": MAX_MAILS_PER_ACCOUNT})


def _count_request(limits_by_key: dict[str, int]) -> list[int]:
    now = timezone.now()
    ThrottleEntry.objects.filter(expires_at__lte=now).delete()
    # Inserting before counting keeps concurrent requests from exceeding a limit together.
    entries = ThrottleEntry.objects.bulk_create(
        ThrottleEntry(key_hash=_hash_key(key), expires_at=now + THROTTLE_WINDOW)
        for key in limits_by_key
    )
    entry_ids = [entry.id for entry in entries]

    for entry, limit in zip(entries, limits_by_key.values(), strict=True):
        counted_entries = ThrottleEntry.objects.filter(key_hash=entry.key_hash)
        expiry_times = list(counted_entries.values_list("expires_at", flat=True))
        if len(expiry_times) > limit:
            ThrottleEntry.objects.filter(id__in=entry_ids).delete()
            retry_after_s = math.ceil((min(expiry_times) - now).total_seconds())
            raise ThrottledError("Too many requests.", {"retry_after_s": retry_after_s})
    return entry_ids


def _hash_key(key: str) -> str:
    return salted_hmac(__name__, key, algorithm="sha256").hexdigest()
