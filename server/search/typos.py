"""Finds the vocabulary words that a typed word may be a misspelling of.

The vocabulary includes the words of private tags. A correction therefore never reaches a
response, and the number of corrections is never capped: a private word could displace another.
"""

from django.contrib.postgres.aggregates import ArrayAgg
from django.db import transaction
from django.db.models import Q
from django.db.models.functions import Length
from rapidfuzz import process
from rapidfuzz.distance import OSA

from search.database_settings import set_transaction_setting
from search.models import SearchTerm
from search.taxonomy import SYNONYMS_BY_WORD
from search.tokenizing import is_unspaced

MIN_ONE_EDIT_LENGTH = 4
MIN_TWO_EDIT_LENGTH = 7


def get_edit_limit(word: str, *, is_fallback: bool = False) -> int:
    """Return the number of typos that `word` may have. A transposition is one edit."""
    if len(word) < MIN_ONE_EDIT_LENGTH or word.isdigit() or is_unspaced(word):
        return 0
    return 2 if is_fallback or len(word) >= MIN_TWO_EDIT_LENGTH else 1


def find_corrections(word: str, edit_limit: int) -> set[str]:
    """Return the known words that are at most `edit_limit` edits from `word`."""
    if edit_limit == 0:
        return set()
    # A word with synonyms is always a candidate. Otherwise a private tag that added "pizza" to
    # the vocabulary would decide whether "piza" finds a public "Pizzeria".
    candidates = [*SYNONYMS_BY_WORD, *_find_trigram_candidates(word, edit_limit)]
    matches = process.extract(
        word, candidates, scorer=OSA.distance, score_cutoff=edit_limit, limit=None
    )
    return {candidate for candidate, _distance, _index in matches}


@transaction.atomic(savepoint=False)
def _find_trigram_candidates(word: str, edit_limit: int) -> list[str]:
    min_similarity = _compute_min_similarity(word, edit_limit)
    set_transaction_setting("pg_trgm.similarity_threshold", str(min_similarity))
    candidates = SearchTerm.objects.alias(length=Length("text")).filter(
        Q(length__range=(len(word) - edit_limit, len(word) + edit_limit)),
        Q(text__trigram_similar=word) | Q(text__in=_list_transpositions(word, edit_limit)),
    )
    return candidates.aggregate(texts=ArrayAgg("text", default=[]))["texts"]


def _compute_min_similarity(word: str, edit_limit: int) -> float:
    """Return a lower bound of the trigram similarity after `edit_limit` edits of `word`.

    A transposition replaces up to 4 trigrams and any other edit up to 3. Words that differ by
    transpositions alone are looked up directly, so at least one edit here replaces only 3.
    """
    padded_word = f"  {word} "
    trigram_count = len({padded_word[index : index + 3] for index in range(len(word) + 1)})
    replaced_count = 4 * edit_limit - 1
    shared_count = max(1, trigram_count - replaced_count)
    # The added 1 keeps the bound below the similarity after PostgreSQL rounds it to float4.
    return shared_count / (trigram_count + replaced_count + 1)


def _list_transpositions(word: str, edit_limit: int) -> set[str]:
    variants = {word}
    for _ in range(edit_limit):
        variants |= {
            variant[:index] + variant[index + 1] + variant[index] + variant[index + 2 :]
            for variant in variants
            for index in range(len(word) - 1)
        }
    return variants
