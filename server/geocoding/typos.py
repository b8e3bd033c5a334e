import string

from rapidfuzz.distance import OSA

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


def build_single_edit_variants(key: str) -> set[str]:
    """Return the keys one edit from `key`. Trigrams miss most of these in a short name."""
    if compute_edit_limit(key) == 0:
        return set()
    alphabet = {*string.ascii_lowercase, " ", *key}
    variants = set()
    for index in range(len(key) + 1):
        head, tail = key[:index], key[index:]
        variants.add(head + tail[1:])
        variants.add(head + tail[1:2] + tail[:1] + tail[2:])
        variants.update(head + letter + tail for letter in alphabet)
        variants.update(head + letter + tail[1:] for letter in alphabet)
    return variants - {key}
