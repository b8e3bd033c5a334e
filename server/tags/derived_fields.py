"""Computes the fields of a tag that follow from its other fields."""

from collections.abc import Sequence

from common.geometry import Coordinates
from geocoding.reverse import find_addresses
from search.indexing import build_search_vector, extract_search_terms, register_search_terms
from tags.models import Tag


def fill_addresses(tags: Sequence[Tag]) -> None:
    """Set `city`, `country` and an empty `address` of each tag from its coordinates."""
    addresses = find_addresses([Coordinates(tag.lat, tag.lng) for tag in tags])
    for tag, address in zip(tags, addresses, strict=True):
        tag.address = tag.address or address.address
        tag.city = address.city
        tag.country = address.country


def refill_address(tag: Tag, previous_position: Coordinates) -> None:
    """Like `fill_addresses`, but also replace an address that came from `previous_position`."""
    [previous_address] = find_addresses([previous_position])
    if tag.address == previous_address.address:
        tag.address = ""
    fill_addresses([tag])


def index_for_search(tags: Sequence[Tag]) -> None:
    """Set `search_vector` of each tag, and add its terms to the vocabulary."""
    all_terms: set[str] = set()
    for tag in tags:
        terms = extract_search_terms(
            title=tag.title,
            note=tag.note,
            labels=tag.labels,
            category=tag.category,
            subcategory=tag.subcategory,
        )
        tag.search_vector = build_search_vector(terms)
        all_terms |= terms
    register_search_terms(all_terms)
