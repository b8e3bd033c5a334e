"""Settings for a developer's machine. Only PostgreSQL is required."""

from config.settings.base import *  # noqa: F403
from config.settings.environment import build_database_settings, build_redis_channel_layer, env

DEBUG = env.bool("DEBUG", default=True)
SECRET_KEY = env.str("SECRET_KEY", default="insecure-key-for-development-settings-only")
PUBLIC_URL = env.str("PUBLIC_URL", default="http://localhost:8000").rstrip("/")
REDIS_URL = env.str("REDIS_URL", default="")

# A phone or an emulator reaches this server by an address that is not known in advance.
ALLOWED_HOSTS = ["*"]
DATABASES = {
    "default": build_database_settings(env.str("DATABASE_URL", default="postgres:///pinfolio"))
}
vars().update(env.email_url("EMAIL_URL", default="consolemail://"))
DEFAULT_FROM_EMAIL = "Pinfolio <no-reply@localhost>"
AUTH_THROTTLE_RATES = {}

if REDIS_URL:
    CHANNEL_LAYERS = {"default": build_redis_channel_layer(REDIS_URL)}
    CELERY_BROKER_URL = REDIS_URL
else:
    CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
    CELERY_TASK_ALWAYS_EAGER = True
