"""Forward geocoding: from text to places. Exact names rank before prefixes and typos."""

from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple

from django.db.models import Q

from common.geometry import Coordinates
from geocoding.candidates import (
    Candidate,
    build_nearby_condition,
    build_plausibility_condition,
    find_candidates,
)
from geocoding.interpretations import (
    Interpretation,
    find_inexactly_qualified_interpretations,
    find_qualified_interpretations,
)
from geocoding.models import PROMINENT_RANK, Place, PlaceType
from geocoding.name_keys import build_name_key, split_name_words
from geocoding.titles import parse_titled_name
from geocoding.typos import build_typo_condition, compute_edit_limit, count_edits

MAX_RESULT_COUNT = 8
MAX_WORD_COUNT = 12
MIN_PREFIX_LENGTH = 2
# "the lake" is not a place in Lake County whose name starts with "the".
MIN_QUALIFIED_PREFIX_LENGTH = 4
EXACT_MATCH_BONUS = 1.5
ARTICLE_PREFIX = "the "


class PlaceMatch(NamedTuple):
    place: Place
    is_exact_match: bool


class _Search(NamedTuple):
    words: Sequence[str]
    # The name key of all the words.
    key: str
    qualified_interpretations: list[Interpretation]
    bias: Coordinates | None


def search_places(*, query: str, bias: Coordinates | None = None) -> list[PlaceMatch]:
    """Return the best matches for `query`. `bias` raises the rank of the places near it."""
    words = split_name_words(query)
    if not 0 < len(words) <= MAX_WORD_COUNT:
        return []
    search = _Search(words, build_name_key(words), find_qualified_interpretations(words), bias)

    # Many codes are also words: "IT" is Italy, but "it" is not.
    exact_candidates = _match_exact_names(search, can_be_code=query.isupper())
    exact_candidates = exact_candidates or _match_titled_names(search)
    inexact_candidates = _match_prefixes(search)
    # "escara" is more likely a typo for Pescara than the start of a village's name.
    has_likely_prefix = any(item.score >= PROMINENT_RANK for item in inexact_candidates)
    if not exact_candidates and not has_likely_prefix:
        inexact_candidates += _match_partly_exact_names(search) or _match_typos(search)
    return _merge_candidates(exact_candidates, inexact_candidates)


def _match_exact_names(search: _Search, *, can_be_code: bool) -> list[Candidate]:
    conditions = [Q(key=search.key) if can_be_code else Q(key=search.key, is_code=False)]
    conditions += [Q(key=name_key) & scope for name_key, scope in search.qualified_interpretations]
    return find_candidates(conditions, search.bias)


def _match_titled_names(search: _Search) -> list[Candidate]:
    """Match "Kyoto Prefecture", "the Netherlands" and a nearby "the Marais", but not "the Wall"."""
    is_country_or_state = Q(
        place__place_type__in=[PlaceType.COUNTRY, PlaceType.REGION], place__ancestor_ids__len__lte=1
    )
    conditions = []
    for name_key, scope in [Interpretation(search.key, Q()), *search.qualified_interpretations]:
        if titled_name := parse_titled_name(name_key):
            bare_key, place_types = titled_name
            is_plausible = scope or build_plausibility_condition(search.bias)
            conditions.append(Q(key=bare_key, place__place_type__in=place_types) & is_plausible)
        elif name_key.startswith(ARTICLE_PREFIX):
            is_plausible = scope or (is_country_or_state | build_nearby_condition(search.bias))
            conditions.append(Q(key=name_key.removeprefix(ARTICLE_PREFIX)) & is_plausible)
    return find_candidates([condition & Q(is_code=False) for condition in conditions], search.bias)


def _match_prefixes(search: _Search) -> list[Candidate]:
    if len(search.key) < MIN_PREFIX_LENGTH:
        return []
    condition = Q(key__startswith=search.key, is_code=False)
    if search.key.startswith(ARTICLE_PREFIX):
        # "the city" is a phrase, not the start of a nickname such as "The City of Angels".
        condition &= Q(place__name__istartswith=ARTICLE_PREFIX)
        condition &= build_plausibility_condition(search.bias)
    return find_candidates([condition], search.bias)


def _match_partly_exact_names(search: _Search) -> list[Candidate]:
    """Match an unfinished name with exact qualifiers, or an exact name with an inexact one."""
    conditions = [
        Q(key__startswith=name_key) & scope
        for name_key, scope in search.qualified_interpretations
        if len(name_key) >= MIN_QUALIFIED_PREFIX_LENGTH
    ]
    conditions += [
        Q(key=name_key, is_code=False) & scope
        for name_key, scope in find_inexactly_qualified_interpretations(search.words)
    ]
    return find_candidates(conditions, search.bias)


def _match_typos(search: _Search) -> list[Candidate]:
    """Return the candidates that need the fewest edits."""
    whole_query = Interpretation(search.key, build_plausibility_condition(search.bias))
    candidates_by_edit_count = defaultdict(list)
    for name_key, scope in [whole_query, *search.qualified_interpretations]:
        if edit_limit := compute_edit_limit(name_key):
            for candidate in find_candidates([build_typo_condition(name_key) & scope], search.bias):
                if (edit_count := count_edits(name_key, candidate.matched_key)) <= edit_limit:
                    candidates_by_edit_count[edit_count].append(candidate)
    return candidates_by_edit_count[min(candidates_by_edit_count, default=0)]


def _merge_candidates(
    exact_candidates: list[Candidate], inexact_candidates: list[Candidate]
) -> list[PlaceMatch]:
    """Put the best exact name first. After it, "mil" suggests Milan before villages called Mil."""
    exact_places = {candidate.place for candidate in exact_candidates}
    ranked_candidates = sorted(
        exact_candidates + inexact_candidates,
        key=lambda candidate: candidate.score + EXACT_MATCH_BONUS * (candidate in exact_candidates),
        reverse=True,
    )
    matches_by_label: dict[str, PlaceMatch] = {}
    for place, *_ in exact_candidates[:1] + ranked_candidates:
        matches_by_label.setdefault(place.label, PlaceMatch(place, place in exact_places))
    return list(matches_by_label.values())[:MAX_RESULT_COUNT]
