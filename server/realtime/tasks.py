import asyncio
from uuid import UUID

from asgiref.sync import async_to_sync
from celery import shared_task
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers

SEND_TIMEOUT_SECONDS = 1


def get_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


@shared_task
def send_topic(user_ids: list[UUID], topic: str) -> None:
    async_to_sync(_send_to_groups)(user_ids, topic)


async def _send_to_groups(user_ids: list[UUID], topic: str) -> None:
    channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
    event = {"type": "forward.topic", "topic": topic}
    for user_id in user_ids:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await channel_layer.group_send(get_group_name(user_id), event)
