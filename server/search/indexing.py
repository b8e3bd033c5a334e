"""Makes a tag searchable. Every write of a tag's text calls all three public functions."""

from collections.abc import Iterable

from search.models import SearchTerm
from search.taxonomy import CATEGORY_LABELS, SUBCATEGORY_LABELS_BY_CATEGORY
from search.tokenizing import is_unspaced, tokenize_document
from search.vocabulary_lock import acquire_shared_vocabulary_lock


def extract_search_terms(
    *, title: str, note: str, labels: Iterable[str], category: str, subcategory: str | None
) -> set[str]:
    subcategory_label = SUBCATEGORY_LABELS_BY_CATEGORY[category].get(subcategory or "", "")
    return tokenize_document(
        " ".join([title, note, *labels, CATEGORY_LABELS[category], subcategory_label])
    )


def build_search_vector(terms: Iterable[str]) -> str:
    """Return the tsvector literal of `terms`, which hold only letters, marks and digits."""
    return " ".join(f"'{term}'" for term in sorted(terms))


def register_search_terms(terms: Iterable[str]) -> None:
    """Add `terms` to the vocabulary. Call this in the transaction that writes their tag."""
    words = {term for term in terms if not is_unspaced(term)}
    acquire_shared_vocabulary_lock()
    known_words = SearchTerm.objects.filter(text__in=words).values_list("text", flat=True)
    SearchTerm.objects.bulk_create(SearchTerm(text=word) for word in words.difference(known_words))
