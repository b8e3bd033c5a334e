import logging
import time
from collections.abc import Callable

from django.http import HttpRequest, HttpResponseBase
from django.middleware.gzip import GZipMiddleware

logger = logging.getLogger("pinfolio.requests")

GetResponse = Callable[[HttpRequest], HttpResponseBase]


class RequestLogMiddleware:
    """Logs the route pattern of each request. Its URL can hold a token or coordinates."""

    def __init__(self, get_response: GetResponse) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        start_time = time.perf_counter()
        response = self.get_response(request)
        duration_ms = (time.perf_counter() - start_time) * 1000
        route = f"/{request.resolver_match.route}" if request.resolver_match else "(no route)"
        logger.info("%s %s %d %.0f ms", request.method, route, response.status_code, duration_ms)
        return response


class NoStoreMiddleware:
    """Keeps responses out of HTTP caches.

    The disk caches of Android and iOS are keyed by URL alone and outlive a sign-out.
    """

    def __init__(self, get_response: GetResponse) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        response = self.get_response(request)
        response.setdefault("Cache-Control", "no-store")
        return response


class JsonGZipMiddleware(GZipMiddleware):
    """Compresses only JSON. Photos and ZIP exports are compressed already."""

    def process_response(
        self, request: HttpRequest, response: HttpResponseBase
    ) -> HttpResponseBase:
        if response.get("Content-Type") != "application/json":
            return response
        return super().process_response(request, response)
