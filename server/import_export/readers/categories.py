"""Maps other apps' icon and type names, such as "amenity-cafe", to the taxonomy."""

from common.text import split_folded_words
from search.taxonomy import SYNONYMS_BY_WORD
from tags.models import Category
from tags.request_serializers import CATEGORY_BY_SUBCATEGORY


def _index_by_synonym(identifiers: list[str]) -> dict[str, str]:
    synonyms = {
        word: identifier
        for identifier in identifiers
        for word in SYNONYMS_BY_WORD.get(identifier, ())
    }
    return synonyms | {identifier: identifier for identifier in identifiers}


_SUBCATEGORY_BY_WORD = _index_by_synonym(list(CATEGORY_BY_SUBCATEGORY))
_CATEGORY_BY_WORD = _index_by_synonym(Category.values)


def find_category(*type_names: str) -> tuple[str | None, str | None]:
    """Return the category and the subcategory that `type_names` indicate."""
    words = []
    for type_name in filter(None, type_names):
        name_words = split_folded_words(type_name)
        words += ["_".join(name_words), *name_words]
    for word in words:
        if subcategory := _SUBCATEGORY_BY_WORD.get(word):
            return CATEGORY_BY_SUBCATEGORY[subcategory], subcategory
    return next(
        (_CATEGORY_BY_WORD[word] for word in words if word in _CATEGORY_BY_WORD), None
    ), None
