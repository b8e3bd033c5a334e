import random

import pytest
from rapidfuzz.distance import OSA

from search.indexing import register_search_terms
from search.taxonomy import SYNONYMS_BY_WORD
from search.tokenizing import tokenize_query
from search.typos import find_corrections, get_edit_limit


@pytest.mark.parametrize(
    ("letter_count", "expected_limit", "expected_fallback_limit"),
    [(3, 0, 0), (4, 1, 2), (6, 1, 2), (7, 2, 2)],
)
def test_edit_limit_depends_on_length(letter_count, expected_limit, expected_fallback_limit):
    word = "a" * letter_count

    assert get_edit_limit(word) == expected_limit
    assert get_edit_limit(word, is_fallback=True) == expected_fallback_limit


def generate_variant(generator, word):
    """Replace two random substrings of up to two letters, by a letter or by their reverse."""
    for _ in range(2):
        start = generator.randint(0, len(word))
        end = start + generator.randint(0, 2)
        replacement = generator.choice(["", "x", "o", word[start:end][::-1]])
        word = word[:start] + replacement + word[end:]
    return word


@pytest.mark.parametrize("word", ["lago", "brera", "banana", "navigli", "couscous", "rijksmuseum"])
def test_corrections_equal_a_brute_force_computation(db, word):
    generator = random.Random(word)
    vocabulary = {generate_variant(generator, word) for _ in range(2_000)}
    register_search_terms(vocabulary)
    edit_limit = get_edit_limit(word)

    corrections = find_corrections(word, edit_limit)

    assert corrections == {term for term in vocabulary if OSA.distance(word, term) <= edit_limit}


def test_each_synonym_is_one_folded_term():
    assert [word for word in SYNONYMS_BY_WORD if tokenize_query(word) != [word]] == []


def test_synonym_groups_do_not_overlap():
    assert sum(len(group) for group in set(SYNONYMS_BY_WORD.values())) == len(SYNONYMS_BY_WORD)
