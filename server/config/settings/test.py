"""Settings for pytest, which creates the database `test_<name>` beside the one in DATABASE_URL."""

from config.settings.development import *  # noqa: F403

PUBLIC_URL = "https://pinfolio.example"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
