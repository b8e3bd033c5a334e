"""Rate limits on the requests that check a password, create an account or send mail."""

import hashlib
import logging
from typing import Any

from django.conf import settings
from django.core.cache.backends.locmem import LocMemCache
from redis.exceptions import RedisError
from rest_framework.exceptions import Throttled
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle, SimpleRateThrottle

logger = logging.getLogger(__name__)

fallback_cache = LocMemCache("throttle-fallback", {})


class IdentityThrottle(SimpleRateThrottle):
    """Counts the requests of one client or one address against AUTH_THROTTLE_RATES[scope]."""

    def __init__(self, scope: str, identity: str) -> None:
        self.configured_rate = settings.AUTH_THROTTLE_RATES.get(scope)
        self.cache_key = f"throttle_{scope}_{hashlib.sha256(identity.encode()).hexdigest()}"
        super().__init__()

    def get_rate(self) -> str | None:
        return self.configured_rate

    def get_cache_key(self, request: Request, view: Any) -> str:
        return self.cache_key

    def allow_request(self, request: Request, view: Any = None) -> bool:
        try:
            return super().allow_request(request, view)
        except RedisError:
            logger.exception("Redis is unavailable, so this process counts requests by itself.")
            self.cache = fallback_cache
            return super().allow_request(request, view)


def enforce_rate_limits(request: Request, *, action: str, email: str) -> None:
    """Raise Throttled if the client of `request`, or `email`, has exceeded the rate of `action`.

    The client is checked first, so that a throttled client cannot exhaust the limit of `email`.
    """
    # A request through a Unix socket has no IP address.
    if client_ip := BaseThrottle().get_ident(request):
        _enforce_rate_limit(request, scope=f"{action}_by_client", identity=client_ip)
    _enforce_rate_limit(request, scope=f"{action}_by_address", identity=email)


def _enforce_rate_limit(request: Request, *, scope: str, identity: str) -> None:
    throttle = IdentityThrottle(scope, identity)
    if not throttle.allow_request(request):
        raise Throttled(wait=throttle.wait())
