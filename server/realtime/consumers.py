import asyncio
import json
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer

from accounts.sessions import find_session
from realtime.notifications import Topic
from realtime.tasks import get_group_name

AUTHENTICATION_TIMEOUT_SECONDS = 10
AUTHENTICATION_TIMEOUT_CLOSE_CODE = 4408
INVALID_TOKEN_CLOSE_CODE = 4401


class LiveUpdatesConsumer(AsyncWebsocketConsumer):
    """Forwards topics to one device.

    The first message is `{"token": ...}`, because a token in the URL would reach proxy logs.
    """

    token: str | None = None

    async def connect(self) -> None:
        self.timeout_task = asyncio.create_task(self.close_after_timeout())
        await self.accept()

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(AUTHENTICATION_TIMEOUT_CLOSE_CODE)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.token is not None:
            return
        self.timeout_task.cancel()
        self.token = parse_token(text_data or "")
        session = await database_sync_to_async(find_session)(self.token)
        if session is None:
            await self.close(INVALID_TOKEN_CLOSE_CODE)
            return
        group_name = get_group_name(session.user_id)
        # Channels leaves each group in `groups` on disconnection.
        self.groups = [group_name]
        await self.channel_layer.group_add(group_name, self.channel_name)
        await self.send_topic(Topic.READY)

    async def forward_topic(self, event: dict[str, Any]) -> None:
        # The session can be revoked while the socket is open.
        if await database_sync_to_async(find_session)(self.token or "") is None:
            await self.close(INVALID_TOKEN_CLOSE_CODE)
        else:
            await self.send_topic(event["topic"])

    async def send_topic(self, topic: str) -> None:
        await self.send(json.dumps({"topic": topic}))

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()


def parse_token(message: str) -> str:
    """Return the token in `message`, or an empty string if `message` has another shape."""
    try:
        return str(json.loads(message)["token"])
    except (KeyError, TypeError, ValueError):
        return ""
