from channels.routing import URLRouter
from django.urls import path

from realtime.consumers import LiveUpdatesConsumer

# The stubs of `path` accept only Django views, but Channels routes with the same function.
websocket_application = URLRouter(
    [path("live", LiveUpdatesConsumer.as_asgi())]  # type: ignore[arg-type, list-item]
)
