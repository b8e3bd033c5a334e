"""Administrative titles that users add to a name, as in "Washington State"."""

import re

from geocoding.models import PlaceType

_TOWN_TITLES = "cidade|citta|city|ciudad|comune|stadt|town|village|ville"
_AREA_TITLES = (
    "canton|commonwealth|comunidad|county|departement|district|estado|island|kingdom|prefecture"
    "|province|provincia|region|regione|republic|state"
)


def _compile_pattern(titles: str) -> re.Pattern[str]:
    leading_title = rf"(?:the )?(?:{titles}) (?:(?:\w+ )?(?:de|del|di|do|du|of) )?"
    return re.compile(rf"{leading_title}(.+)|(.+) (?:{titles})")


_PATTERNS = [
    (_compile_pattern(_TOWN_TITLES), [PlaceType.TOWN]),
    (_compile_pattern(_AREA_TITLES), [PlaceType.COUNTRY, PlaceType.REGION]),
]


def parse_titled_name(key: str) -> tuple[str, list[PlaceType]] | None:
    """Return `key` without its title, and the place types that the title applies to."""
    for pattern, place_types in _PATTERNS:
        if match := pattern.fullmatch(key):
            return match[1] or match[2], place_types
    return None
