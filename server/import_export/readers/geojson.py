"""Reads GeoJSON, including that of Google Takeout, Mapstr and Pinfolio."""

import json
from collections.abc import Iterator
from typing import Any

from import_export.errors import MalformedFileError, UnsupportedFormatError
from import_export.parsed_file import NoticeCode, ParsedFile, ParsedList, check_place_count
from import_export.readers.places import (
    NamedValues,
    build_place,
    find_list_names,
    parse_exported_id,
    parse_visibility,
    split_labels,
)


def read_geojson(text: str, default_list_name: str) -> ParsedFile:
    try:
        # Numbers stay text, which is what `build_place` takes.
        document = json.loads(text, parse_int=str, parse_float=str, strict=False)
    except json.JSONDecodeError as error:
        raise MalformedFileError(f"Invalid JSON: {error}.") from error
    features = _get_features(document)
    check_place_count(len(features))

    parsed_file = ParsedFile()
    exported_lists = _to_object(document).get("lists")
    default_list_names = [default_list_name] if exported_lists is None else []
    for feature in features:
        _read_feature(_to_object(feature), parsed_file, default_list_names)
    _read_exported_lists(_to_array(exported_lists), parsed_file)
    return parsed_file


def _get_features(document: Any) -> list[Any]:
    match document:
        case {"features": list(features)}:
            return features
        case {"type": "Feature"}:
            return [document]
        case {"type": "Point" | "MultiPoint"}:
            return [{"geometry": document}]
        case [{"type": "Feature"}, *_]:
            return document
        case _:
            raise UnsupportedFormatError("Expected a GeoJSON Feature or FeatureCollection.")


def _read_feature(
    feature: dict[str, Any], parsed_file: ParsedFile, default_list_names: list[str]
) -> None:
    properties = _to_object(feature.get("properties"))
    if "google_maps_url" in properties:
        # Takeout writes its own error message there.
        properties.pop("Comment", None)
    named_values = list(_flatten_properties(properties))
    list_names = find_list_names(named_values) or default_list_names
    points = list(_read_points(feature.get("geometry")))
    check_place_count(len(points))
    for point in points:
        parsed_file.add_place(build_place(point + named_values), *list_names)
    if not points:
        parsed_file.add_notice(NoticeCode.NOT_A_POINT, build_place(named_values).title)


def _read_points(geometry: Any) -> Iterator[NamedValues]:
    """Yield the coordinates of each point, [] for an absent point, and nothing for a shape."""
    geometry_type = _to_text(_to_object(geometry).get("type")).strip().lower()
    match geometry_type, geometry:
        case "point", {"coordinates": [lng, lat, *_]}:
            yield [("lat", _to_text(lat)), ("lng", _to_text(lng))]
        case ("point", _) | (_, None):
            yield []
        case "multipoint", {"coordinates": list(positions)}:
            for position in positions:
                yield from _read_points({"type": "Point", "coordinates": position})
        case "geometrycollection", {"geometries": list(members)}:
            for member in members:
                yield from _read_points(member)


def _flatten_properties(properties: dict[str, Any]) -> Iterator[tuple[str, str]]:
    """Yield the outer values first, so that they take precedence over nested ones."""
    for name, value in properties.items():
        if isinstance(value, list):
            # Mapstr's labels are objects with a name and a color.
            yield from ((name, _to_text(_to_object(item).get("name", item))) for item in value)
        elif not isinstance(value, dict):
            yield from split_labels([(name, _to_text(value))])
    for value in properties.values():
        if isinstance(value, dict):
            yield from _flatten_properties(value)


def _read_exported_lists(exported_lists: list[Any], parsed_file: ParsedFile) -> None:
    check_place_count(len(exported_lists))
    places_by_id = {place.exported_id: place for place in parsed_file.places}
    for exported_list in map(_to_object, exported_lists):
        tag_ids = map(_to_text, _to_array(exported_list.get("tagIds")))
        parsed_list = ParsedList(
            name=_to_text(exported_list.get("name")),
            description=_to_text(exported_list.get("description")),
            exported_id=parse_exported_id(_to_text(exported_list.get("id"))),
            max_visibility=parse_visibility(_to_text(exported_list.get("visibility"))),
            places=[places_by_id[tag_id] for tag_id in tag_ids if tag_id in places_by_id],
        )
        parsed_file.lists[parsed_list.exported_id or parsed_list.name] = parsed_list


def _to_object(value: Any) -> dict[str, Any]:
    return value if isinstance(value, dict) else {}


def _to_array(value: Any) -> list[Any]:
    return value if isinstance(value, list) else []


def _to_text(value: Any) -> str:
    if value is None:
        return ""
    return value if isinstance(value, str) else json.dumps(value, ensure_ascii=False)
