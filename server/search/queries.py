"""Turns a user's keywords into tsqueries over the vectors of `search.indexing`."""

from collections.abc import Iterable
from typing import NamedTuple

from django.db.models import BooleanField, Func, OuterRef, Value

from search.taxonomy import SYNONYMS_BY_WORD
from search.tokenizing import tokenize_query
from search.typos import find_corrections, get_edit_limit

MIN_PREFIX_LENGTH = 4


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


def build_ranked_tsqueries(keywords: list[Keyword]) -> list[str]:
    """Return tsqueries that require all `keywords`, best first. Each includes the previous one.

    The ranks are: the words as typed; with prefixes and synonyms; with typos corrected.
    """
    exact_operands = [f"'{keyword.term}'" for keyword in keywords]
    related_operands = [_build_alternatives(keyword, corrections=[]) for keyword in keywords]
    corrected_operands = [
        _build_alternatives(keyword, find_corrections(keyword.term, keyword.edit_limit))
        for keyword in keywords
    ]
    tsqueries = (
        " & ".join(f"({operand})" for operand in operands)
        for operands in (exact_operands, related_operands, corrected_operands)
    )
    return list(dict.fromkeys(tsqueries))


def _build_alternatives(keyword: Keyword, corrections: Iterable[str]) -> str:
    words = {
        synonym
        for word in [keyword.term, *corrections]
        for synonym in SYNONYMS_BY_WORD.get(word, [word])
    }
    return " | ".join(
        f"'{word}':*" if keyword.is_prefix and word == keyword.term else f"'{word}'"
        for word in sorted(words)
    )
