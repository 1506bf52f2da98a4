"""An SMTP listener that keeps every message in memory."""

from collections import defaultdict
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from django.conf import settings

mail_by_recipient: defaultdict[str, list[dict[str, str]]] = defaultdict(list)


class MailboxHandler:
    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        mail = {"subject": str(message["subject"])}
        for field, subtype in [("text", "plain"), ("html", "html")]:
            body = message.get_body([subtype])
            mail[field] = body.get_content() if body else ""
        for recipient in envelope.rcpt_tos:
            mail_by_recipient[recipient].append(mail)
        return "250 OK"


def start_smtp_server() -> None:
    Controller(
        MailboxHandler(),
        hostname=settings.EMAIL_HOST,
        port=settings.EMAIL_PORT,
        server_hostname="localhost",
        ready_timeout=60,
    ).start()
