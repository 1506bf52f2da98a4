import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from contextvars import ContextVar
from typing import Any, Literal
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.conf import settings
from django.db import transaction
from redis import RedisError

from doorstep.live.groups import get_coordinators_group, get_profile_group

logger = logging.getLogger(__name__)

Topic = Literal["job", "message", "exception", "client", "worker", "concern", "series"]
IdsByGroupAndTopic = defaultdict[tuple[str, Topic], list[str]]

_current_batch: ContextVar[IdsByGroupAndTopic | None] = ContextVar("current_batch", default=None)


def publish_change(
    *, topic: Topic, ids: Iterable[UUID], org_id: UUID, worker_ids: Iterable[UUID] = ()
) -> None:
    """On commit, send one `<topic>.changed` frame to the coordinators and to `worker_ids`."""
    changed_ids = [str(changed_id) for changed_id in ids]
    with batch_changes() as batch:
        for group in [get_coordinators_group(org_id), *map(get_profile_group, set(worker_ids))]:
            batch[group, topic] += changed_ids


@contextmanager
def batch_changes() -> Iterator[IdsByGroupAndTopic]:
    """Merge the block's `publish_change` calls into one frame per recipient and topic."""
    if (outer_batch := _current_batch.get()) is not None:
        yield outer_batch
        return

    batch: IdsByGroupAndTopic = defaultdict(list)
    context_token = _current_batch.set(batch)
    try:
        yield batch
    finally:
        _current_batch.reset(context_token)
    _send_on_commit(
        [(group, _build_frame_message(topic, ids)) for (group, topic), ids in batch.items() if ids]
    )


def publish_access_change(profile_id: UUID) -> None:
    """On commit, make each open socket of `profile_id` check its session and role again."""
    _send_on_commit([(get_profile_group(profile_id), {"type": "verify.access"})])


def _build_frame_message(topic: Topic, ids: list[str]) -> dict[str, Any]:
    frame = {"type": f"{topic}.changed", "ids": list(dict.fromkeys(ids))}
    return {"type": "forward.frame", "frame": frame}


def _send_on_commit(group_messages: list[tuple[str, dict[str, Any]]]) -> None:
    if group_messages:
        transaction.on_commit(lambda: async_to_sync(_send_messages)(group_messages), robust=True)


async def _send_messages(group_messages: list[tuple[str, dict[str, Any]]]) -> None:
    # A lost frame is recovered: a Redis outage closes the sockets, and the app then refetches.
    try:
        for group, message in group_messages:
            async with asyncio.timeout(settings.REDIS_TIMEOUT_S):
                await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group, message)
    except (RedisError, TimeoutError) as error:
        logger.warning("Could not publish to the channel layer: %s.", type(error).__name__)
