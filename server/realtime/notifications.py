"""Tells connected devices what to read again. A notification carries a topic and no content."""

import logging
from collections.abc import Iterable
from enum import StrEnum
from functools import partial
from uuid import UUID

from django.db import transaction
from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError

from realtime.tasks import send_topic

# Each recipient is one round trip to Redis, so a worker sends to a larger audience.
MAX_INLINE_RECIPIENT_COUNT = 10

logger = logging.getLogger(__name__)


class Topic(StrEnum):
    READY = "ready"
    OWN_CONTENT = "ownContent"
    FRIEND_CONTENT = "friendContent"
    FRIENDSHIPS = "friendships"


def notify_users(user_ids: Iterable[UUID], topic: Topic) -> None:
    """Send `topic` to every socket of `user_ids` after the current transaction commits."""
    transaction.on_commit(partial(_publish_topic, list(user_ids), topic))


def _publish_topic(user_ids: list[UUID], topic: Topic) -> None:
    try:
        if len(user_ids) <= MAX_INLINE_RECIPIENT_COUNT:
            send_topic(user_ids, topic.value)
        else:
            send_topic.apply_async((user_ids, topic.value), retry=False)
    except (BrokerError, OSError, RedisError) as error:
        # The write is committed, and each device also reads on reconnection and in the foreground.
        logger.warning("Topic %s was not sent to %d users: %r", topic, len(user_ids), error)
