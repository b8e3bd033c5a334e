"""Logging to standard error, without tokens or coordinates."""

from config.settings.environment import env

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "common.log_formatting.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="INFO")},
    "loggers": {
        "django": {"handlers": [], "level": "ERROR"},
        # This logger writes whole URLs. RequestLogMiddleware replaces it.
        "uvicorn.access": {"level": "WARNING"},
    },
}

CELERY_WORKER_HIJACK_ROOT_LOGGER = False
