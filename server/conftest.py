import shutil
from contextlib import contextmanager

import pytest
from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.conf import settings
from rest_framework.test import APIClient

from doorstep.accounts.tests.api_clients import create_api_client
from doorstep.accounts.tests.factories import CoordinatorFactory, OrganisationFactory, WorkerFactory
from doorstep.jobs.tests.factories import JobFactory
from doorstep.live.groups import get_subscribed_groups


@pytest.fixture(scope="session", autouse=True)
def _remove_media_root():
    media_root = settings.MEDIA_ROOT
    yield
    shutil.rmtree(media_root, ignore_errors=True)


@pytest.fixture
def organisation(db):
    return OrganisationFactory()


@pytest.fixture
def coordinator(organisation):
    return CoordinatorFactory(org=organisation)


@pytest.fixture
def worker(organisation):
    return WorkerFactory(org=organisation)


@pytest.fixture
def other_worker(organisation):
    return WorkerFactory(org=organisation)


@pytest.fixture
def job(worker, coordinator):
    return JobFactory(worker=worker, created_by=coordinator, client__access_notes="Key safe 4821")


@pytest.fixture
def api_client(db):
    return APIClient()


@pytest.fixture
def coordinator_api_client(coordinator):
    return create_api_client(coordinator)


@pytest.fixture
def worker_api_client(worker):
    return create_api_client(worker)


@pytest.fixture
def capture_frames(django_capture_on_commit_callbacks):
    """`with capture_frames(profile) as frames` collects the live frames sent to `profile`."""
    layer = get_channel_layer()

    @contextmanager
    def capture_profile_frames(profile):
        channel = async_to_sync(layer.new_channel)()
        for group in get_subscribed_groups(profile):
            async_to_sync(layer.group_add)(group, channel)
        frames = []
        with django_capture_on_commit_callbacks(execute=True):
            yield frames
        async_to_sync(layer.send)(channel, {"type": "sentinel"})
        while (message := async_to_sync(layer.receive)(channel))["type"] != "sentinel":
            if "frame" in message:
                frames.append(message["frame"])

    return capture_profile_frames
