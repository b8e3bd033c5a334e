"""Merges the records of one upload that describe the same place."""

from common.geometry import Coordinates
from common.text import fold_text
from import_export.parsed_file import ParsedFile, ParsedPlace
from tags.models import MAX_NOTE_LENGTH


def build_fingerprint(title: str, position: Coordinates) -> str:
    """Identify a place by its title and its position, to about one meter."""
    return f"{position.lat:.5f},{position.lng:.5f},{fold_text(title)}"


def build_identity(place: ParsedPlace) -> str:
    """Return text that is equal for `place` in every import that contains it."""
    if place.exported_id:
        return place.exported_id
    if place.google_cid:
        return f"cid:{place.google_cid}"
    if place.position:
        return build_fingerprint(place.title, place.position)
    return f"{place.title}\n{place.address}\n{place.note}"


def merge_repeated_places(parsed_file: ParsedFile) -> list[ParsedPlace]:
    """Keep the first record of each place, in all of its lists. Return the removed records."""
    places_by_identity: dict[str, ParsedPlace] = {}
    replacements = {}
    for place in parsed_file.places:
        identities = [build_identity(place)]
        if place.position and not place.exported_id:
            identities.append(build_fingerprint(place.title, place.position))
        first_place = next(filter(None, map(places_by_identity.get, identities)), place)
        places_by_identity.update(dict.fromkeys(identities, first_place))
        if first_place is not place:
            replacements[place] = first_place
    for place, first_place in replacements.items():
        merge_place(source=place, target=first_place)
    parsed_file.places = [place for place in parsed_file.places if place not in replacements]
    for parsed_list in parsed_file.lists.values():
        parsed_list.places = [replacements.get(place, place) for place in parsed_list.places]
    return list(replacements)


def merge_place(*, source: ParsedPlace, target: ParsedPlace) -> None:
    """Add to `target` what only `source` has."""
    target.title = target.title or source.title
    target.position = target.position or source.position
    target.address = target.address or source.address
    target.rating = target.rating or source.rating
    target.visit_status = target.visit_status or source.visit_status
    target.created_at = target.created_at or source.created_at
    if target.category is None:
        target.category, target.subcategory = source.category, source.subcategory
    if len(target.note) <= MAX_NOTE_LENGTH and source.note not in target.note:
        target.note = f"{target.note}\n{source.note}".strip()
    target.labels += source.labels
    target.notice_codes += source.notice_codes
