from functools import lru_cache
from typing import Any

import orjson
from djangorestframework_camel_case.util import camelize_re, underscore_to_camel
from rest_framework.renderers import JSONRenderer


class CamelCaseJSONRenderer(JSONRenderer):
    """Converts each distinct key once, where the library's renderer converts each occurrence."""

    def render(self, data: Any, *args: Any, **kwargs: Any) -> bytes:
        if data is None:
            return b""
        return orjson.dumps(_camelize_keys(data), option=orjson.OPT_UTC_Z)


def _camelize_keys(data: Any) -> Any:
    if isinstance(data, dict):
        return {_camelize(key): _camelize_keys(value) for key, value in data.items()}
    if isinstance(data, list):
        return [_camelize_keys(item) for item in data]
    return data


@lru_cache(maxsize=1024)
def _camelize(key: str) -> str:
    return camelize_re.sub(underscore_to_camel, key)
