import logging
import time
from typing import Any

from django.conf import settings
from django.core.cache import cache
from redis import RedisError
from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

WINDOW_SECONDS = 60 * 60

logger = logging.getLogger(__name__)


class WriteThrottle(BaseThrottle):
    """Limits each user to MAX_WRITES_PER_HOUR.

    This keeps one counter. DRF's UserRateThrottle would transfer one timestamp per earlier request.
    """

    def allow_request(self, request: Request, view: Any) -> bool:
        if request.method in SAFE_METHODS or not request.user.is_authenticated:
            return True
        cache_key = f"write_count_{request.user.pk}_{int(time.time()) // WINDOW_SECONDS}"
        try:
            cache.add(cache_key, 0, WINDOW_SECONDS)
            return cache.incr(cache_key) <= settings.MAX_WRITES_PER_HOUR
        except RedisError as error:
            logger.warning("A write was not counted because Redis is unavailable: %r", error)
            return True

    def wait(self) -> float:
        return WINDOW_SECONDS - time.time() % WINDOW_SECONDS
