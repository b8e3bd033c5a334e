"""Tells connected devices what to read again. A notification carries a topic and no content."""

import asyncio
import logging
from collections.abc import Iterable
from enum import StrEnum
from functools import partial
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction
from redis import RedisError

SEND_TIMEOUT_SECONDS = 1

logger = logging.getLogger(__name__)


class Topic(StrEnum):
    READY = "ready"
    OWN_CONTENT = "ownContent"
    FRIEND_CONTENT = "friendContent"
    FRIENDSHIPS = "friendships"


def get_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def notify_users(user_ids: Iterable[UUID], topic: Topic) -> None:
    """Send `topic` to every socket of `user_ids` after the current transaction commits."""
    transaction.on_commit(partial(async_to_sync(_send_topic), list(user_ids), topic))


async def _send_topic(user_ids: list[UUID], topic: Topic) -> None:
    channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
    event = {"type": "forward.topic", "topic": topic.value}
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            for user_id in user_ids:
                await channel_layer.group_send(get_group_name(user_id), event)
    except (OSError, RedisError) as error:
        # The write is committed, and each device also reads on reconnection and in the foreground.
        logger.warning("Topic %s was not sent to %d users: %r", topic, len(user_ids), error)
