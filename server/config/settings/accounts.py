"""Settings of users, passwords, sessions and the links that open the app."""

from datetime import timedelta

from config.settings.environment import env

AUTH_USER_MODEL = "accounts.User"
AUTHENTICATION_BACKENDS = ["allauth.account.auth_backends.AuthenticationBackend"]
PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator"},
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]

ACCOUNT_EMAIL_SUBJECT_PREFIX = ""
ACCOUNT_LOGIN_METHODS = {"email"}
ACCOUNT_SIGNUP_FIELDS = ["email*", "password1*"]
ACCOUNT_USER_MODEL_USERNAME_FIELD = None

SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(days=180)}

# A magic link is sent during its request, which the app abandons after 15 seconds.
EMAIL_TIMEOUT = 10

# A mobile carrier puts many phones behind one IP address, so the limits by client are higher.
AUTH_THROTTLE_RATES = {
    "login_by_address": "20/hour",
    "login_by_client": "200/hour",
    "magic_link_by_address": "6/hour",
    "magic_link_by_client": "40/hour",
    "password_change_by_address": "20/hour",
    "password_change_by_client": "200/hour",
    "sign_up_by_address": "20/hour",
    "sign_up_by_client": "40/hour",
}

APP_IDENTIFIER = "app.pinfolio"
APP_URL_SCHEME = "pinfolio"
ANDROID_CERTIFICATE_FINGERPRINTS = env.list("ANDROID_CERTIFICATE_FINGERPRINTS", default=[])
APPLE_TEAM_ID = env.str("APPLE_TEAM_ID", default="")
