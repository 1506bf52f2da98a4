from datetime import timedelta
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller
from django.utils import timezone

from doorstep.accounts.codes import CODE_PATTERN
from doorstep.accounts.services.magic_links import request_sign_in_link, send_invitation
from doorstep.accounts.tasks import send_due_magic_links
from doorstep.accounts.tests.auth_requests import post_code
from doorstep.accounts.tests.factories import WorkerFactory
from tests.concurrency import run_concurrently
from tests.ports import find_free_port


class RecordingSmtpHandler:
    def __init__(self):
        self.messages = []
        self.rejection_count = 0

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.rejection_count:
            self.rejection_count -= 1
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_server(settings, db):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST = "127.0.0.1"
    settings.EMAIL_PORT = find_free_port()
    controller = Controller(RecordingSmtpHandler(), settings.EMAIL_HOST, settings.EMAIL_PORT)
    controller.start()
    yield controller.handler
    controller.stop()


@pytest.fixture
def send_after(time_machine):
    def send_due_links_after(**delay):
        time_machine.move_to(timezone.now() + timedelta(**delay))
        send_due_magic_links()

    return send_due_links_after


def get_body(message, subtype):
    return message.get_body([subtype]).get_content()


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_invitation_body_holds_valid_link(smtp_server, worker, subtype):
    send_invitation(worker)

    send_due_magic_links()

    body = get_body(smtp_server.messages[0], subtype)
    code = CODE_PATTERN.search(body).group()
    assert f"https://testserver/magic-link?code={code}" in body
    assert post_code(code).status_code == 200


@pytest.mark.parametrize(
    ("subtype", "expected_name"), [("plain", "Zoë <b>O'Neil"), ("html", "Zoë &lt;b&gt;O&#x27;Neil")]
)
def test_display_name_stays_text(smtp_server, subtype, expected_name):
    request_sign_in_link(WorkerFactory(display_name="Zoë <b>O'Neil").email)

    send_due_magic_links()

    assert expected_name in get_body(smtp_server.messages[0], subtype)


def test_organisation_name_cannot_add_header(smtp_server):
    send_invitation(WorkerFactory(org__name="A & B\r\nBcc: other@example.com"))

    send_due_magic_links()

    [message] = smtp_server.messages
    assert message["Subject"] == "A & B Bcc: other@example.com has invited you to Doorstep"


def test_delivered_mail_is_not_sent_again(smtp_server, worker, send_after):
    send_invitation(worker)
    send_due_magic_links()

    send_after(hours=2)

    assert len(smtp_server.messages) == 1


@pytest.mark.parametrize(("delay_s", "expected_count"), [(0, 0), (30, 1)])
def test_rejected_mail_is_retried_after_delay(
    smtp_server, worker, send_after, delay_s, expected_count
):
    smtp_server.rejection_count = 1
    send_invitation(worker)
    send_due_magic_links()

    send_after(seconds=delay_s)

    assert len(smtp_server.messages) == expected_count


def test_mail_is_retried_after_refused_connection(smtp_server, worker, send_after, settings):
    listening_port, settings.EMAIL_PORT = settings.EMAIL_PORT, find_free_port()
    send_invitation(worker)
    send_due_magic_links()
    settings.EMAIL_PORT = listening_port

    send_after(seconds=30)

    assert len(smtp_server.messages) == 1


def test_rejected_mail_does_not_block_the_next(smtp_server, worker, coordinator):
    smtp_server.rejection_count = 1
    send_invitation(worker)
    send_invitation(coordinator)

    send_due_magic_links()

    assert [message["To"] for message in smtp_server.messages] == [coordinator.email]


def test_expired_link_is_not_mailed(smtp_server, worker, send_after):
    request_sign_in_link(worker.email)

    send_after(minutes=15)

    assert smtp_server.messages == []


@pytest.mark.django_db(transaction=True)
def test_concurrent_tasks_send_one_mail(smtp_server, worker):
    worker.magic_links.create(is_invitation=True, expires_at=timezone.now() + timedelta(days=1))

    run_concurrently(*[send_due_magic_links] * 4)

    assert len(smtp_server.messages) == 1
