import secrets

import pytest
from kombu import Connection

from config import celery_app
from doorstep.accounts.tasks import send_due_magic_links
from doorstep.accounts.tests.auth_requests import deliver_mail, post_login
from doorstep.accounts.tests.factories import WorkerFactory
from tests.ports import find_free_port

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture(autouse=True)
def _use_unreachable_redis(settings, monkeypatch):
    url = f"redis://127.0.0.1:{find_free_port()}/0"
    settings.CELERY_TASK_ALWAYS_EAGER = False
    settings.CHANNEL_LAYERS = {
        "default": {"BACKEND": "channels_redis.core.RedisChannelLayer", "CONFIG": {"hosts": [url]}}
    }
    with Connection(url, transport_options=celery_app.conf.broker_transport_options) as broker:
        monkeypatch.setattr(
            send_due_magic_links,
            "delay",
            lambda: send_due_magic_links.apply_async(connection=broker),
        )
        yield


def test_sign_in_succeeds():
    password = secrets.token_urlsafe()

    assert post_login(WorkerFactory(password=password).email, password).status_code == 200


def test_write_succeeds_and_logs_the_outage(coordinator_api_client, caplog):
    payload = {"email": "mei@example.com", "display_name": "Mei"}

    assert coordinator_api_client.post("/workers", payload).status_code == 201
    assert "Could not publish" in caplog.text
    assert "Could not enqueue" in caplog.text


def test_invitation_is_mailed_by_the_next_scheduled_run(coordinator_api_client, worker):
    coordinator_api_client.post(f"/workers/{worker.id}/invitation")

    assert [message.to for message in deliver_mail()] == [[worker.email]]
