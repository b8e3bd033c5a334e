"""The default settings. A missing required variable stops the process at start-up."""

from urllib.parse import urlsplit

from config.settings.base import *  # noqa: F403
from config.settings.base import MIDDLEWARE, REST_FRAMEWORK, STORAGES
from config.settings.environment import build_database_settings, build_redis_channel_layer, env

SECRET_KEY = env.str("SECRET_KEY")
PUBLIC_URL = env.str("PUBLIC_URL").rstrip("/")
REDIS_URL = env.str("REDIS_URL")
public_host = urlsplit(PUBLIC_URL).hostname

ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=[public_host])
DATABASES = {"default": build_database_settings(env.str("DATABASE_URL"))}
CHANNEL_LAYERS = {"default": build_redis_channel_layer(REDIS_URL)}
CELERY_BROKER_URL = REDIS_URL
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": {"socket_connect_timeout": 1, "socket_timeout": 1},
    }
}

vars().update(env.email_url("EMAIL_URL"))
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", default=f"Pinfolio <no-reply@{public_host}>")

if bucket_name := env.str("AWS_STORAGE_BUCKET_NAME", default=""):
    # boto3 reads the endpoint and the credentials from its own environment variables.
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {"bucket_name": bucket_name},
    }

# WhiteNoise serves the static files of Django admin.
MIDDLEWARE.insert(
    MIDDLEWARE.index("django.middleware.security.SecurityMiddleware") + 1,
    "whitenoise.middleware.WhiteNoiseMiddleware",
)

# A reverse proxy terminates TLS and sets X-Forwarded-For and X-Forwarded-Proto.
REST_FRAMEWORK["NUM_PROXIES"] = env.int("PROXY_COUNT", default=1)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True
SESSION_COOKIE_SECURE = True
