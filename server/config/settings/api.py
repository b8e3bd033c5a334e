"""Settings of Django REST framework and of the OpenAPI schema."""

from typing import Any

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "common.negotiation.FirstRendererNegotiation",
    "DEFAULT_PARSER_CLASSES": ["djangorestframework_camel_case.parser.CamelCaseJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["common.renderers.CamelCaseJSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_THROTTLE_CLASSES": ["common.throttling.WriteThrottle"],
    "EXCEPTION_HANDLER": "common.errors.handle_api_exception",
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

# An offline queue of 2,000 tags with five photos each takes at most 22,000 writes.
MAX_WRITES_PER_HOUR = 30_000

SPECTACULAR_SETTINGS = {
    "TITLE": "Pinfolio API",
    "VERSION": "1.0.0",
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "ENUM_NAME_OVERRIDES": {
        "FriendshipStatus": "friendships.models.FriendshipStatus",
        "ImportNoticeCode": "import_export.parsed_file.NoticeCode",
        "ImportStatus": "import_export.models.ImportStatus",
        "ReportReason": "moderation.models.ReportReason",
        "ReportTargetType": "moderation.models.ReportTargetType",
        "ThemeName": "accounts.models.Theme",
        "Visibility": "accounts.models.Visibility",
    },
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "drf_spectacular.hooks.postprocess_schema_enums",
        "common.openapi.add_error_responses",
    ],
}
