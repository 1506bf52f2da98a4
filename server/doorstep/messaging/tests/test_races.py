from functools import partial
from uuid import uuid4

import pytest

from doorstep.messaging.tests.factories import create_message
from tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)


def test_concurrent_first_messages_get_consecutive_sequence_numbers(worker):
    messages = run_concurrently(*[partial(create_message, worker)] * 4)

    assert sorted(message.sequence for message in messages) == [1, 2, 3, 4]


def test_concurrent_replays_store_one_message(worker):
    messages = run_concurrently(*[partial(create_message, worker, client_msg_id=uuid4())] * 4)

    assert len({message.id for message in messages}) == 1
