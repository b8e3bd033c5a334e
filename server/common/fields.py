"""Serializer fields that several apps use."""

import math
from datetime import datetime
from typing import Any

from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from common.geometry import Bbox
from common.text import normalize_text


class NormalizedCharField(serializers.CharField):
    """Text whose length limits count code points after trimming and NFC normalization."""

    def to_internal_value(self, data: Any) -> str:
        return normalize_text(super().to_internal_value(data))


class DeviceTimeField(serializers.DateTimeField):
    """A time from a device's clock, capped at the server's time, which is also the default.

    Without the cap, one write from a fast clock would win over every later write.
    """

    def __init__(self) -> None:
        super().__init__(default=timezone.now)

    def to_internal_value(self, value: Any) -> datetime:
        return min(super().to_internal_value(value), timezone.now())


class FiniteFloatField(serializers.FloatField):
    """Rejects NaN, which passes `min_value` and `max_value` because it compares as false."""

    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        if not math.isfinite(value):
            self.fail("invalid")
        return value


class LatitudeField(FiniteFloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-90, max_value=90, **kwargs)


class LongitudeField(FiniteFloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-180, max_value=180, **kwargs)


@extend_schema_field(str)
class BboxField(serializers.Field):
    """The query parameter `minLng,minLat,maxLng,maxLat`."""

    default_error_messages = {
        "invalid": "Expected four numbers: minLng,minLat,maxLng,maxLat.",
        "out_of_range": "Expected longitudes in [-180, 180] and -90 <= minLat <= maxLat <= 90.",
    }

    def to_internal_value(self, data: str) -> Bbox:
        try:
            min_lng, min_lat, max_lng, max_lat = (float(part) for part in data.split(","))
        except ValueError:
            self.fail("invalid")
        has_valid_longitudes = -180 <= min_lng <= 180 and -180 <= max_lng <= 180
        if not (has_valid_longitudes and -90 <= min_lat <= max_lat <= 90):
            self.fail("out_of_range")
        return Bbox(min_lng, min_lat, max_lng, max_lat)
