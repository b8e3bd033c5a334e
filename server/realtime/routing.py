from channels.routing import URLRouter
from django.urls import path

from realtime.consumers import LiveUpdatesConsumer

websocket_application = URLRouter([path("live", LiveUpdatesConsumer.as_asgi())])
