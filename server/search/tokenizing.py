"""Splits tags and queries into the terms that a search compares."""

import re

from common.text import split_folded_words

# PostgreSQL rejects a tsvector lexeme of 2 KB or more. Tags and queries are truncated alike.
MAX_TERM_LENGTH = 64
MAX_NGRAM_LENGTH = 3

# Scripts in which spaces do not delimit words. They are indexed as character n-grams.
_UNSPACED_RANGES = (
    "\u0e00-\u0eff"  # Thai, Lao
    "\u1000-\u109f"  # Myanmar
    "\u1780-\u17ff"  # Khmer
    "\u3005-\u30ff"  # Iteration marks, hiragana, katakana
    "\u3400-\u9fff\U00020000-\U000323af"  # Han
    "\uac00-\ud7af"  # Hangul
)
_UNSPACED_RUN = re.compile(f"([{_UNSPACED_RANGES}]+)")
_APOSTROPHE = re.compile("['’]")


def is_unspaced(text: str) -> bool:
    return _UNSPACED_RUN.match(text) is not None


def tokenize_document(text: str) -> set[str]:
    """Return every term by which a query can find `text`."""
    # Folding joins "dell'Arte" into "dellarte". The second pass adds "dell" and "arte".
    runs = {run for variant in {text, _APOSTROPHE.sub(" ", text)} for run in _split_runs(variant)}
    terms: set[str] = set()
    for run in runs:
        if is_unspaced(run):
            for ngram_length in range(1, MAX_NGRAM_LENGTH + 1):
                terms.update(_split_ngrams(run, ngram_length))
        else:
            terms.add(run[:MAX_TERM_LENGTH])
    return terms


def tokenize_query(text: str) -> list[str]:
    """Return the terms that a tag needs in order to match `text` exactly, in typing order."""
    terms: list[str] = []
    for run in _split_runs(text):
        if is_unspaced(run):
            terms.extend(_split_ngrams(run, min(len(run), MAX_NGRAM_LENGTH)))
        else:
            terms.append(run[:MAX_TERM_LENGTH])
    return terms


def _split_runs(text: str) -> list[str]:
    """Split `text` into folded words, and each word where an unspaced script starts or ends."""
    return [run for word in split_folded_words(text) for run in _UNSPACED_RUN.split(word) if run]


def _split_ngrams(run: str, ngram_length: int) -> list[str]:
    return [run[index : index + ngram_length] for index in range(len(run) - ngram_length + 1)]
