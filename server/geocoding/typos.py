import string

from django.db.models import Q
from rapidfuzz.distance import OSA

from geocoding.models import PROMINENT_RANK

MAX_EDIT_COUNT = 2
# Longer text is a sentence, not a misspelled name, and would have thousands of variants.
MAX_CORRECTED_KEY_LENGTH = 30


def compute_edit_limit(key: str) -> int:
    """Allow one edit for each word of 4 to 6 letters and two for a longer word, at most two."""
    if len(key) > MAX_CORRECTED_KEY_LENGTH:
        return 0
    edit_count = sum((len(word) >= 4) + (len(word) >= 7) for word in key.split())
    return min(edit_count, MAX_EDIT_COUNT)


def count_edits(first_key: str, second_key: str) -> int:
    """Count insertions, deletions, substitutions and transpositions."""
    return OSA.distance(first_key, second_key)


def build_typo_condition(key: str) -> Q:
    """Match every name one edit from `key`, and the prominent names with similar trigrams."""
    is_similar = Q(key__trigram_similar=key, rank__gte=PROMINENT_RANK)
    return (build_single_edit_condition(key) | is_similar) & Q(is_code=False)


def build_single_edit_condition(key: str) -> Q:
    """Enumerate the variants, because one typo in a short name changes most of its trigrams."""
    alphabet = {*string.ascii_lowercase, " ", *key}
    variants = set()
    for index in range(len(key) + 1):
        head, tail = key[:index], key[index:]
        variants.add(head + tail[1:])
        variants.add(head + tail[1:2] + tail[:1] + tail[2:])
        variants.update(head + letter + tail for letter in alphabet)
        variants.update(head + letter + tail[1:] for letter in alphabet)
    return Q(key__in=variants - {key})
