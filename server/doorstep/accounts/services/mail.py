"""Mails magic links. The queue is the table, so a broker or SMTP outage only delays a mail."""

import logging
from datetime import timedelta

from django.conf import settings
from django.core.mail import send_mail
from django.db import transaction
from django.template.loader import render_to_string
from django.utils import timezone

from doorstep.accounts.codes import generate_code, hash_code
from doorstep.accounts.models import MagicLink

logger = logging.getLogger(__name__)

RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (0.5, 1, 2, 5, 15, 60)]


def mail_due_links() -> None:
    while claim := _claim_due_link():
        link, code = claim
        try:
            _send_link_mail(link, code)
        except (OSError, ValueError) as error:
            # SMTP errors are OSErrors; an address that cannot be encoded is a ValueError.
            logger.warning("Could not mail magic link %s.", link.id, exc_info=error)
        else:
            MagicLink.objects.filter(id=link.id).update(next_send_at=None)


@transaction.atomic
def _claim_due_link() -> tuple[MagicLink, str] | None:
    """Give the oldest due link a new code, and schedule its retry in case this attempt fails."""
    now = timezone.now()
    link = (
        MagicLink.objects.filter(next_send_at__lte=now, expires_at__gt=now)
        .select_related("profile__org")
        .select_for_update(of=["self"], skip_locked=True)
        .order_by("next_send_at")
        .first()
    )
    if link is None:
        return None

    code = generate_code()
    link.code_hash = hash_code(code)
    link.next_send_at = now + RETRY_DELAYS[min(link.send_attempt_count, len(RETRY_DELAYS) - 1)]
    link.send_attempt_count += 1
    link.save(update_fields=["code_hash", "next_send_at", "send_attempt_count"])
    return link, code


def _send_link_mail(link: MagicLink, code: str) -> None:
    template = "accounts/mail/invitation" if link.is_invitation else "accounts/mail/sign_in"
    context = {
        "display_name": link.profile.display_name,
        "organisation_name": link.profile.org.name,
        "url": f"{settings.MAGIC_LINK_URL}?code={code}",
    }
    send_mail(
        subject=" ".join(render_to_string(f"{template}_subject.txt", context).split()),
        message=render_to_string(f"{template}.txt", context),
        html_message=render_to_string(f"{template}.html", context),
        from_email=None,
        recipient_list=[link.profile.email],
    )
