"""The default settings. A missing required variable stops the process at start-up."""

from urllib.parse import urlsplit

from config.settings.base import *  # noqa: F403
from config.settings.environment import build_database_settings, build_redis_channel_layer, env

SECRET_KEY = env.str("SECRET_KEY")
PUBLIC_URL = env.str("PUBLIC_URL").rstrip("/")
REDIS_URL = env.str("REDIS_URL")

ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=[urlsplit(PUBLIC_URL).hostname])
DATABASES = {"default": build_database_settings(env.str("DATABASE_URL"))}
CHANNEL_LAYERS = {"default": build_redis_channel_layer(REDIS_URL)}
CELERY_BROKER_URL = REDIS_URL
vars().update(env.email_url("EMAIL_URL"))

CSRF_COOKIE_SECURE = True
SESSION_COOKIE_SECURE = True
SECURE_SSL_REDIRECT = True
