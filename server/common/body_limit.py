from http import HTTPStatus

from asgiref.typing import ASGIReceiveCallable, ASGISendCallable, HTTPScope
from django.conf import settings
from django.core.handlers.asgi import ASGIHandler
from django.http import JsonResponse

from common.errors import build_error_response

BYTES_PER_MEGABYTE = 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 64 * 1024


class BodyLimitMiddleware:
    """Refuses an oversized request by its headers.

    This wraps the ASGI handler, which reads the whole body before any Django middleware runs.
    """

    def __init__(self, handler: ASGIHandler) -> None:
        self.handler = handler

    async def __call__(
        self, scope: HTTPScope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        refusal = build_refusal(scope["path"], dict(scope["headers"]))
        if refusal is None:
            await self.handler(scope, receive, send)
        else:
            await self.handler.send_response(refusal, send)


def build_refusal(path: str, headers: dict[bytes, bytes]) -> JsonResponse | None:
    if b"transfer-encoding" in headers:
        message = "A request with a body needs a Content-Length header."
        return build_error_response(HTTPStatus.LENGTH_REQUIRED, "length_required", message)
    max_megabytes = settings.MAX_BODY_MEGABYTES_BY_PATH.get(path, settings.MAX_BODY_MEGABYTES)
    max_bytes = max_megabytes * BYTES_PER_MEGABYTE + MULTIPART_OVERHEAD_BYTES
    if int(headers.get(b"content-length", 0)) > max_bytes:
        message = f"The request body is larger than {max_megabytes} MB."
        return build_error_response(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "file_too_large", message)
    return None
