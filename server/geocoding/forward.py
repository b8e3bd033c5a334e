"""Forward geocoding: from text to places. Exact names rank first, then prefixes, then typos."""

from collections.abc import Iterable, Sequence
from typing import NamedTuple

from django.db.models import Q

from common.geometry import Coordinates, compute_distance_meters
from geocoding.interpretations import (
    Interpretation,
    find_inexactly_qualified_interpretations,
    find_qualified_interpretations,
)
from geocoding.models import PROMINENT_RANK, Place, PlaceName, PlaceType
from geocoding.name_keys import build_name_key, split_name_words
from geocoding.spatial_conditions import build_proximity_condition
from geocoding.typos import build_single_edit_variants, compute_edit_limit, count_edits

MAX_RESULT_COUNT = 8
MAX_CANDIDATE_COUNT = 60
MAX_WORD_COUNT = 12
MIN_PREFIX_LENGTH = 2
# "the lake" is not a place in Lake County whose name starts with "the".
MIN_QUALIFIED_PREFIX_LENGTH = 4
# Nearly every word is one edit from some village, so a correction needs this rank, a qualifier
# or a nearby place. It is the rank of the primary name of a town of 10,000.
MIN_CORRECTION_RANK = 5
NEARBY_DISTANCE_METERS = 50_000
# A place at the bias position outranks a distant one with 1,000 times its population.
MAX_PROXIMITY_BONUS = 3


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
    if not exact_names and words[0] == "the":
        exact_names = _find_names_after_article(words[1:], bias)
    inexact_names = _find_completed_names(key, bias)
    if not exact_names and not inexact_names:
        inexact_names = _find_partly_exact_names(words, interpretations, bias)
        inexact_names = inexact_names or _find_corrected_names(key, interpretations, bias)

    matches_by_label: dict[str, PlaceMatch] = {}
    for names, is_exact_match in ((exact_names, True), (inexact_names, False)):
        for name in names:
            matches_by_label.setdefault(name.place.label, PlaceMatch(name.place, is_exact_match))
    return list(matches_by_label.values())[:MAX_RESULT_COUNT]


def _find_exact_names(
    key: str, interpretations: list[Interpretation], bias: Coordinates | None, *, can_be_code: bool
) -> list[PlaceName]:
    # Many codes are also words: "IT" is Italy, but "it" is not.
    conditions = [Q(key=key) if can_be_code else Q(key=key, is_code=False)]
    conditions += [Q(key=item.name_key) & item.scope for item in interpretations]
    return _find_names(conditions, bias)


def _find_names_after_article(words: Sequence[str], bias: Coordinates | None) -> list[PlaceName]:
    """Match "the Netherlands", "the Algarve" and a nearby "the Marais", but not "the Wall"."""
    is_country_or_state = Q(
        place__place_type__in=[PlaceType.COUNTRY, PlaceType.REGION], place__ancestor_ids__len__lte=1
    )
    scope = is_country_or_state | _build_nearby_condition(bias)
    return _find_names([Q(key=build_name_key(words)) & scope], bias)


def _find_completed_names(key: str, bias: Coordinates | None) -> list[PlaceName]:
    if len(key) < MIN_PREFIX_LENGTH:
        return []
    return _find_names([Q(key__startswith=key, is_code=False)], bias)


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
    is_plausible = Q(rank__gte=MIN_CORRECTION_RANK) | _build_nearby_condition(bias)
    edit_counts: dict[PlaceName, int] = {}
    for item in [Interpretation(key, is_plausible), *interpretations]:
        edit_limit = compute_edit_limit(item.name_key)
        if edit_limit == 0:
            continue
        is_similar = Q(key__in=build_single_edit_variants(item.name_key)) | Q(
            key__trigram_similar=item.name_key, rank__gte=PROMINENT_RANK
        )
        for name in _find_names([is_similar & item.scope & Q(is_code=False)], bias):
            edit_count = count_edits(item.name_key, name.key)
            if edit_count <= edit_limit:
                edit_counts.setdefault(name, edit_count)
    return sorted(edit_counts, key=lambda name: (edit_counts[name], -_compute_score(name, bias)))


def _find_names(conditions: Sequence[Q], bias: Coordinates | None) -> list[PlaceName]:
    """Return the best names that match any of `conditions`, best first."""
    if not conditions:
        return []
    matching_names = (
        PlaceName.objects.filter(Q(*conditions, _connector=Q.OR))
        .select_related("place")
        .defer("place__extent")
        .order_by("-rank", "place_id")
    )
    names = list(matching_names[:MAX_CANDIDATE_COUNT])
    if bias and len(names) == MAX_CANDIDATE_COUNT:
        names += matching_names.filter(_build_nearby_condition(bias))[:MAX_CANDIDATE_COUNT]
    return _sort_by_score(names, bias)


def _build_nearby_condition(bias: Coordinates | None) -> Q:
    """Return an empty condition when `bias` is None, which an OR ignores."""
    if bias is None:
        return Q()
    is_settlement = Q(place__place_type__in=[PlaceType.TOWN, PlaceType.NEIGHBOURHOOD])
    return is_settlement & build_proximity_condition(
        "place__extent", [bias], NEARBY_DISTANCE_METERS
    )


def _sort_by_score(names: Iterable[PlaceName], bias: Coordinates | None) -> list[PlaceName]:
    return sorted(names, key=lambda name: -_compute_score(name, bias))


def _compute_score(name: PlaceName, bias: Coordinates | None) -> float:
    if bias is None:
        return name.rank
    distance_meters = compute_distance_meters(bias, name.place.center)
    return name.rank + MAX_PROXIMITY_BONUS / (1 + distance_meters / NEARBY_DISTANCE_METERS)
