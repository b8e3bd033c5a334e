"""Reads KML, including that of Google My Maps and Organic Maps."""

from xml.etree.ElementTree import Element

from import_export.parsed_file import NoticeCode, ParsedFile
from import_export.readers.places import NamedValues, build_place, split_labels
from import_export.readers.xml_elements import convert_html_to_text, find_text, read_description

SHAPE_TAGS = {"LineString", "LinearRing", "Polygon", "Track", "Model"}


def read_kml(root: Element, default_list_name: str) -> ParsedFile:
    parsed_file = ParsedFile()
    _read_container(root, default_list_name, parsed_file)
    return parsed_file


def _read_container(container: Element, parent_name: str, parsed_file: ParsedFile) -> None:
    name = find_text(container, "name") or parent_name
    # A placemark beside the layers of a document belongs to none of them.
    is_list = container.tag == "Folder" or container.find("Folder") is None
    for child in container:
        match child.tag:
            case "Document" | "Folder":
                _read_container(child, name, parsed_file)
            case "Placemark":
                _read_placemark(child, [name] if is_list else [], parsed_file)
            case "NetworkLink":
                link_name = find_text(child, "Link/href") or find_text(child, "name")
                parsed_file.add_notice(NoticeCode.LINKED_FILE, link_name)
            case "GroundOverlay" | "PhotoOverlay":
                parsed_file.add_notice(NoticeCode.NOT_A_POINT, find_text(child, "name"))
    if description := find_text(container, "description"):
        parsed_file.describe_list(name, convert_html_to_text(description))


def _read_placemark(placemark: Element, list_names: list[str], parsed_file: ParsedFile) -> None:
    points = [_read_point(point) for point in placemark.iter("Point")]
    if not points and any(element.tag in SHAPE_TAGS for element in placemark.iter()):
        parsed_file.add_notice(NoticeCode.NOT_A_POINT, find_text(placemark, "name"))
        return
    title = find_text(placemark, "name") or find_text(placemark, "ExtendedData/name/lang")
    named_values = [
        ("title", title),
        ("address", find_text(placemark, "address")),
        ("date", find_text(placemark, "TimeStamp/when")),
        *read_description(find_text(placemark, "description")),
        *split_labels(_read_extended_data(placemark)),
    ]
    for point in points or [[]]:
        parsed_file.add_place(build_place(point + named_values), *list_names)


def _read_point(point: Element) -> NamedValues:
    coordinates = find_text(point, "coordinates")
    match coordinates.split(","):
        case [lng, lat] | [lng, lat, _]:
            return [("lat", lat), ("lng", lng)]
        case _:
            # A latitude without a longitude is reported as an invalid position.
            return [("lat", coordinates)]


def _read_extended_data(placemark: Element) -> NamedValues:
    data_elements = placemark.iterfind("ExtendedData/Data")
    schema_elements = placemark.iterfind("ExtendedData/SchemaData/SimpleData")
    feature_types = placemark.iterfind("ExtendedData/featureTypes/value")
    return [
        *((element.get("name", ""), find_text(element, "value")) for element in data_elements),
        *((element.get("name", ""), element.text or "") for element in schema_elements),
        *(("icon", element.text or "") for element in feature_types),
    ]
