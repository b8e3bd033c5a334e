"""Turns a user's keywords into conditions on the vectors of `search.indexing`."""

import sys
from typing import NamedTuple

from django.db.models import BooleanField, Func, OuterRef, Q, Value

from search.models import SearchTerm
from search.taxonomy import SYNONYMS_BY_WORD
from search.tokenizing import tokenize_query
from search.typos import find_corrections, get_edit_limit

MIN_PREFIX_LENGTH = 4
MAX_LISTED_COMPLETION_COUNT = 20


class MatchesTsquery(Func):
    """`search_vector @@ tsquery`. SearchQuery would tokenize again, by PostgreSQL's rules."""

    arg_joiner = " @@ "
    template = "(%(expressions)s::tsquery)"
    output_field = BooleanField()

    def __init__(self, tsquery: str | OuterRef) -> None:
        super().__init__("search_vector", Value(tsquery) if isinstance(tsquery, str) else tsquery)


class Keyword(NamedTuple):
    term: str
    edit_limit: int
    is_prefix: bool


def parse_keywords(text: str, *, is_fallback: bool = False) -> list[Keyword]:
    terms = tokenize_query(text)
    return [
        Keyword(
            term=term,
            edit_limit=get_edit_limit(term, is_fallback=is_fallback),
            is_prefix=term == terms[-1] and len(term) >= MIN_PREFIX_LENGTH,
        )
        for term in dict.fromkeys(terms)
    ]


def build_match_conditions(keywords: list[Keyword]) -> list[Q]:
    """Return conditions that require all `keywords`, best first. Each includes the previous one."""
    tsqueries_by_rank = zip(*map(_build_ranked_tsqueries, keywords), strict=True)
    # With one operator per keyword, the index skips ahead to the next match of the rarest.
    return [Q(*map(MatchesTsquery, tsqueries)) for tsqueries in dict.fromkeys(tsqueries_by_rank)]


def _build_ranked_tsqueries(keyword: Keyword) -> list[str]:
    """Match `keyword` as typed, then with synonyms and completions, then with typos corrected."""
    exact_operands = {keyword.term}
    related_operands = _add_synonyms(exact_operands)
    if keyword.is_prefix:
        related_operands |= _find_prefix_operands(keyword.term)
    corrections = find_corrections(keyword.term, keyword.edit_limit)
    corrected_operands = related_operands | _add_synonyms(corrections)
    return [
        " | ".join(sorted(operands))
        for operands in (exact_operands, related_operands, corrected_operands)
    ]


def _add_synonyms(words: set[str]) -> set[str]:
    return words.union(*(SYNONYMS_BY_WORD.get(word, ()) for word in words))


def _find_prefix_operands(prefix: str) -> set[str]:
    """Return one of two equivalent forms. The index cannot skip ahead within `prefix:*`."""
    # With `startswith`, the planner would choose the trigram index, which is far slower here.
    terms = SearchTerm.objects.filter(text__range=(prefix, prefix + chr(sys.maxunicode)))
    completions = list(terms.values_list("text", flat=True)[: MAX_LISTED_COMPLETION_COUNT + 1])
    return {f"{prefix}:*"} if len(completions) > MAX_LISTED_COMPLETION_COUNT else set(completions)
