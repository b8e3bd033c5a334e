import gc
import os
from importlib import import_module

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
os.environ.setdefault("STATEMENT_TIMEOUT_SECONDS", "10")
http_application = get_asgi_application()

# These modules need the settings and the app registry, which get_asgi_application loads.
from common.body_limit import BodyLimitMiddleware  # noqa: E402
from realtime.routing import websocket_application  # noqa: E402

application = ProtocolTypeRouter(
    {"http": BodyLimitMiddleware(http_application), "websocket": websocket_application}
)

# A full garbage collection pauses a request for tens of milliseconds, mostly to traverse modules.
# Loading the views now and freezing what exists excludes those objects from every collection.
import_module("config.urls")
gc.freeze()
