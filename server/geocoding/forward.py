"""Forward geocoding: from text to places. Exact names rank first, then prefixes, then typos."""

from collections import defaultdict
from collections.abc import Sequence
from functools import reduce
from operator import or_
from typing import NamedTuple

from django.db.models import Prefetch, Q, prefetch_related_objects

from common.geometry import Coordinates, compute_distance_meters
from geocoding.interpretations import (
    Interpretation,
    find_inexactly_qualified_interpretations,
    find_qualified_interpretations,
)
from geocoding.models import Place, PlaceName, PlaceType
from geocoding.name_keys import build_name_key, split_name_words
from geocoding.spatial_conditions import build_proximity_condition
from geocoding.titles import parse_titled_name
from geocoding.typos import build_typo_condition, compute_edit_limit, count_edits

MAX_RESULT_COUNT = 8
MAX_CANDIDATE_COUNT = 40
MAX_WORD_COUNT = 12
MIN_PREFIX_LENGTH = 2
# "the lake" is not a place in Lake County whose name starts with "the".
MIN_QUALIFIED_PREFIX_LENGTH = 4
# The rank of the primary name of a town of 10,000.
MIN_PLAUSIBLE_RANK = 5
NEARBY_DISTANCE_METERS = 50_000
# A place at the bias position outranks a distant one with 1,000 times its population.
MAX_PROXIMITY_BONUS = 3
EXACT_MATCH_BONUS = 1.5
ARTICLE_PREFIX = "the "


class PlaceMatch(NamedTuple):
    place: Place
    is_exact_match: bool


def search_places(*, query: str, bias: Coordinates | None = None) -> list[PlaceMatch]:
    """Return the best matches for `query`. `bias` raises the rank of the places near it."""
    words = split_name_words(query)
    if not 0 < len(words) <= MAX_WORD_COUNT:
        return []
    key = build_name_key(words)
    interpretations = find_qualified_interpretations(words)

    exact_names = _find_exact_names(key, interpretations, bias, can_be_code=query.isupper())
    exact_names = exact_names or _find_names_without_titles(key, interpretations, bias)
    inexact_names = _find_completed_names(key, bias)
    if not exact_names and not inexact_names:
        inexact_names = _find_partly_exact_names(words, interpretations, bias)
        inexact_names = inexact_names or _find_corrected_names(key, interpretations, bias)

    return _merge_matches(exact_names, inexact_names, bias)


def _merge_matches(
    exact_names: list[PlaceName], inexact_names: list[PlaceName], bias: Coordinates | None
) -> list[PlaceMatch]:
    """Put the best exact name first. After it, "mil" suggests Milan before villages called Mil."""
    exact_place_ids = {name.place_id for name in exact_names}

    def compute_merged_score(name: PlaceName) -> float:
        return _compute_score(name, bias) + EXACT_MATCH_BONUS * (name in exact_names)

    names = exact_names[:1] + sorted(
        exact_names + inexact_names, key=compute_merged_score, reverse=True
    )
    matches_by_label: dict[str, PlaceMatch] = {}
    for name in names:
        match = PlaceMatch(name.place, is_exact_match=name.place_id in exact_place_ids)
        matches_by_label.setdefault(name.place.label, match)
    return list(matches_by_label.values())[:MAX_RESULT_COUNT]


def _find_exact_names(
    key: str, interpretations: list[Interpretation], bias: Coordinates | None, *, can_be_code: bool
) -> list[PlaceName]:
    # Many codes are also words: "IT" is Italy, but "it" is not.
    conditions = [Q(key=key) if can_be_code else Q(key=key, is_code=False)]
    conditions += [Q(key=item.name_key) & item.scope for item in interpretations]
    return _find_names(conditions, bias)


def _find_names_without_titles(
    key: str, interpretations: list[Interpretation], bias: Coordinates | None
) -> list[PlaceName]:
    """Match "Kyoto Prefecture", "the Netherlands" and a nearby "the Marais", but not "the Wall"."""
    is_country_or_state = Q(
        place__place_type__in=[PlaceType.COUNTRY, PlaceType.REGION], place__ancestor_ids__len__lte=1
    )
    conditions = []
    for item in [Interpretation(key, Q()), *interpretations]:
        if titled_name := parse_titled_name(item.name_key):
            name_key, place_types = titled_name
            scope = Q(place__place_type__in=place_types) & (
                item.scope or _build_plausibility_condition(bias)
            )
        elif item.name_key.startswith(ARTICLE_PREFIX):
            name_key = item.name_key.removeprefix(ARTICLE_PREFIX)
            scope = item.scope or is_country_or_state | _build_nearby_condition(bias)
        else:
            continue
        conditions.append(Q(key=name_key, is_code=False) & scope)
    return _find_names(conditions, bias)


def _find_completed_names(key: str, bias: Coordinates | None) -> list[PlaceName]:
    if len(key) < MIN_PREFIX_LENGTH:
        return []
    condition = Q(key__startswith=key, is_code=False)
    if key.startswith(ARTICLE_PREFIX):
        # "the city" is a phrase, not the start of a nickname such as "The City of Angels".
        condition &= Q(place__name__istartswith=ARTICLE_PREFIX)
        condition &= _build_plausibility_condition(bias)
    return _find_names([condition], bias)


def _find_partly_exact_names(
    words: Sequence[str], interpretations: list[Interpretation], bias: Coordinates | None
) -> list[PlaceName]:
    """Match an unfinished name with exact qualifiers, or an exact name with an inexact one."""
    conditions = [
        Q(key__startswith=item.name_key) & item.scope
        for item in interpretations
        if len(item.name_key) >= MIN_QUALIFIED_PREFIX_LENGTH
    ]
    conditions += [
        Q(key=item.name_key, is_code=False) & item.scope
        for item in find_inexactly_qualified_interpretations(words)
    ]
    return _find_names(conditions, bias)


def _find_corrected_names(
    key: str, interpretations: list[Interpretation], bias: Coordinates | None
) -> list[PlaceName]:
    """Return the names with the fewest edits from `key` or from a qualified name."""
    names_by_edit_count = defaultdict(list)
    for item in [Interpretation(key, _build_plausibility_condition(bias)), *interpretations]:
        if edit_limit := compute_edit_limit(item.name_key):
            for name in _find_names([build_typo_condition(item.name_key) & item.scope], bias):
                if (edit_count := count_edits(item.name_key, name.key)) <= edit_limit:
                    names_by_edit_count[edit_count].append(name)
    return names_by_edit_count[min(names_by_edit_count, default=0)]


def _find_names(conditions: Sequence[Q], bias: Coordinates | None) -> list[PlaceName]:
    """Return the best names that match any of `conditions`, best first."""
    if not conditions:
        return []
    matching_names = PlaceName.objects.filter(reduce(or_, conditions)).order_by("-rank", "place_id")
    names = list(matching_names[:MAX_CANDIDATE_COUNT])
    if bias and len(names) == MAX_CANDIDATE_COUNT:
        names += matching_names.filter(_build_nearby_condition(bias))[:MAX_CANDIDATE_COUNT]
    # A join would read the place of every name with a short prefix before applying the limit.
    prefetch_related_objects(names, Prefetch("place", Place.objects.defer("extent")))
    return sorted(names, key=lambda name: _compute_score(name, bias), reverse=True)


def _build_plausibility_condition(bias: Coordinates | None) -> Q:
    """Nearly any word resembles some village, so a loose match must be large or near `bias`."""
    return Q(rank__gte=MIN_PLAUSIBLE_RANK) | _build_nearby_condition(bias)


def _build_nearby_condition(bias: Coordinates | None) -> Q:
    """Return an empty condition when `bias` is None, which an OR ignores."""
    if bias is None:
        return Q()
    is_settlement = Q(place__place_type__in=[PlaceType.TOWN, PlaceType.NEIGHBOURHOOD])
    return is_settlement & build_proximity_condition(
        "place__extent", [bias], NEARBY_DISTANCE_METERS
    )


def _compute_score(name: PlaceName, bias: Coordinates | None) -> float:
    if bias is None:
        return name.rank
    distance_meters = compute_distance_meters(bias, name.place.center)
    return name.rank + MAX_PROXIMITY_BONUS / (1 + distance_meters / NEARBY_DISTANCE_METERS)
