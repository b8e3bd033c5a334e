"""Settings of the server that the browser and sync tests start."""

from config.settings.development import *  # noqa: F403

# Argon2 would take most of the time that a test spends on creating its accounts.
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
