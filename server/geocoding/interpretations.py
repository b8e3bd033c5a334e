"""Splits a query into a name and its qualifiers, as in "Paris, TX" or "soho london uk"."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from functools import reduce
from operator import or_
from typing import NamedTuple

from django.db.models import Q

from geocoding.models import PROMINENT_RANK, PlaceName
from geocoding.name_keys import build_name_key
from geocoding.typos import build_single_edit_condition, compute_edit_limit

MAX_QUALIFIER_COUNT = 3
MAX_INEXACT_QUALIFIER_WORD_COUNT = 2


class Interpretation(NamedTuple):
    """One way to read a query. `scope` is the condition on PlaceName that its qualifiers set."""

    name_key: str
    scope: Q


def find_qualified_interpretations(words: Sequence[str]) -> list[Interpretation]:
    """Return each split of `words` whose trailing words are all exact names or codes of places."""
    qualifier_keys = {
        build_name_key(words[start_index:end_index])
        for start_index in range(1, len(words))
        for end_index in range(start_index + 1, len(words) + 1)
    }
    place_ids_by_key = defaultdict(list)
    qualifier_names = PlaceName.objects.filter(key__in=qualifier_keys)
    for key, place_id in qualifier_names.values_list("key", "place_id"):
        place_ids_by_key[key].append(place_id)

    interpretations = []
    for index in range(1, len(words)):
        if scopes := list(_build_scopes(words[index:], place_ids_by_key, MAX_QUALIFIER_COUNT)):
            any_scope = reduce(or_, scopes)
            interpretations.append(Interpretation(build_name_key(words[:index]), any_scope))
    return interpretations


def find_inexactly_qualified_interpretations(words: Sequence[str]) -> list[Interpretation]:
    """Return each split of `words` that ends in an unfinished or misspelled qualifier."""
    interpretations = []
    for index in range(max(1, len(words) - MAX_INEXACT_QUALIFIER_WORD_COUNT), len(words)):
        key = build_name_key(words[index:])
        if len(key) < 2:
            continue
        is_similar = Q(key__startswith=key)
        if compute_edit_limit(key) > 0:
            is_similar |= build_single_edit_condition(key)
        qualifier_names = PlaceName.objects.filter(is_similar, rank__gte=PROMINENT_RANK)
        if place_ids := list(qualifier_names.values_list("place_id", flat=True).distinct()):
            scope = Q(place__ancestor_ids__overlap=place_ids)
            interpretations.append(Interpretation(build_name_key(words[:index]), scope))
    return interpretations


def _build_scopes(
    words: Sequence[str], place_ids_by_key: dict[str, list[int]], max_qualifier_count: int
) -> Iterator[Q]:
    """Yield a condition for each way to divide all of `words` into known qualifiers."""
    if not words:
        yield Q()
    elif max_qualifier_count > 0:
        for index in range(1, len(words) + 1):
            if place_ids := place_ids_by_key.get(build_name_key(words[:index])):
                for scope in _build_scopes(
                    words[index:], place_ids_by_key, max_qualifier_count - 1
                ):
                    yield Q(place__ancestor_ids__overlap=place_ids) & scope
