"""Settings that production, development and the tests share."""

from typing import Any

from config.settings.accounts import *  # noqa: F403
from config.settings.api import *  # noqa: F403
from config.settings.environment import SERVER_DIRECTORY, env
from config.settings.logs import *  # noqa: F403
from config.settings.tasks import *  # noqa: F403

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.gis",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "allauth",
    "allauth.account",
    "drf_spectacular",
    "rest_framework",
    "account_deletion",
    "accounts",
    "app_links",
    "common",
    "friendships",
    "geocoding",
    "import_export",
    "lists",
    "moderation",
    "realtime",
    "search",
    "sync",
    "tag_queries",
    "tags",
]

MIDDLEWARE = [
    "common.middleware.RequestLogMiddleware",
    "django.middleware.security.SecurityMiddleware",
    "common.middleware.JsonGZipMiddleware",
    "common.middleware.NoStoreMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "allauth.account.middleware.AccountMiddleware",
    "djangorestframework_camel_case.middleware.CamelCaseMiddleWare",
]

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
                "django.template.context_processors.request",
            ],
        },
    },
]

ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False

MAX_BODY_MEGABYTES = 1
MAX_BODY_MEGABYTES_BY_PATH = {"/imports": 50, "/me/avatar": 20, "/photos": 20}

STORAGES: dict[str, dict[str, Any]] = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(SERVER_DIRECTORY / "media"))
STATIC_ROOT = SERVER_DIRECTORY / "staticfiles"
STATIC_URL = "static/"

# gis.W001 concerns untrusted spatial references. The API accepts coordinates as numbers only.
SILENCED_SYSTEM_CHECKS = ["gis.W001"]
