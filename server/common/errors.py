"""The API's error format: `{code, message, fieldErrors}`."""

import logging
from typing import Any

from django.db import OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import status
from rest_framework.exceptions import APIException, NotFound, ValidationError
from rest_framework.response import Response
from rest_framework.serializers import as_serializer_error
from rest_framework.views import exception_handler

logger = logging.getLogger(__name__)


class DatabaseUnavailableError(APIException):
    """On 503 the app keeps a write pending. On 500 it would show the write as failed."""

    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "service_unavailable"
    default_detail = "The database is unavailable. Repeat the request later."


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, Http404):
        # One body for every 404, so that a hidden record is indistinguishable from an absent one.
        exception = NotFound()
    elif isinstance(exception, OperationalError):
        logger.error("A database operation failed: %s", exception)
        exception = DatabaseUnavailableError()
    response = exception_handler(exception, context)
    if response is None:
        return None
    if isinstance(exception, ValidationError):
        response.data = _build_validation_error_body(exception)
    else:
        detail = response.data["detail"]
        response.data = {"code": detail.code, "message": str(detail), "field_errors": {}}
    return response


def _build_validation_error_body(exception: ValidationError) -> dict[str, Any]:
    field_errors = {
        field_name: _flatten_error_details(details)
        for field_name, details in as_serializer_error(exception).items()
    }
    return {
        "code": "validation_error",
        "message": "The request has invalid values. See fieldErrors.",
        "field_errors": field_errors,
    }


def _flatten_error_details(details: Any) -> list[dict[str, str]]:
    """Flatten `details`, which DRF nests by item index for a list field."""
    if isinstance(details, dict):
        details = list(details.values())
    if isinstance(details, list):
        return [error for detail in details for error in _flatten_error_details(detail)]
    return [{"code": details.code, "message": str(details)}]


def render_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(400, "bad_request", "The request is malformed.")


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(404, NotFound.default_code, str(NotFound.default_detail))


def render_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(500, "server_error", "The server failed to handle the request.")


def build_error_response(status_code: int, code: str, message: str) -> JsonResponse:
    """Build an error response for code that runs outside a DRF view."""
    return JsonResponse({"code": code, "message": message, "fieldErrors": {}}, status=status_code)
