from accounts.tests.factories import UserFactory
from search.indexing import build_search_vector, extract_search_terms, register_search_terms
from search.models import SearchTerm
from search.tokenizing import tokenize_document
from tags.models import Tag


def list_vocabulary():
    return list(SearchTerm.objects.order_by("text").values_list("text", flat=True))


def test_terms_come_from_every_searchable_field():
    terms = extract_search_terms(
        title="Rossa",
        note="Thin crust",
        labels=["date night"],
        category="restaurant",
        subcategory="street_food",
    )

    assert terms == {"rossa", "thin", "crust", "date", "night", "restaurant", "street", "food"}


def test_bulk_create_stores_the_vector_of_text_with_tsvector_syntax(db):
    search_vector = build_search_vector(tokenize_document("a\\b 'c':1 寿司 " + "𐐀" * 1000))
    owner = UserFactory()
    fields = {"owner": owner, "title": "Tag", "lat": 0, "lng": 0, "search_vector": search_vector}

    Tag.objects.bulk_create(Tag(sync_version=version, **fields) for version in (1, 2))

    assert list(Tag.objects.values_list("search_vector", flat=True)) == [search_vector] * 2


def test_known_term_is_not_registered_again(db):
    register_search_terms({"pizza"})

    register_search_terms({"pizza", "rossa"})

    assert list_vocabulary() == ["pizza", "rossa"]


def test_ngrams_stay_out_of_the_vocabulary(db):
    register_search_terms(tokenize_document("寿司 bar"))

    assert list_vocabulary() == ["bar"]
