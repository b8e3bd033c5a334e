import pytest

from common.text import normalize_text, split_folded_words


def test_normalized_text_is_trimmed_and_composed():
    assert normalize_text("  Cafe\u0301 ") == "Caf\u00e9"


@pytest.mark.parametrize(
    ("text", "expected_words"),
    [
        ("Mia’s Diner", ["mias", "diner"]),
        ("Bœuf Doré", ["boeuf", "dore"]),
        ("İskender ıslak", ["iskender", "islak"]),
        ("Łódź-Straße", ["lodz", "strasse"]),
        ("ラーメン・ギョーザ", ["ラーメン", "ギョーザ"]),
        ("नई दिल्ली", ["नई", "दिल्ली"]),
    ],
)
def test_words_are_folded_for_comparison(text, expected_words):
    assert split_folded_words(text) == expected_words
