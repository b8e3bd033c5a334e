"""Reads the waypoints of GPX, including that of OsmAnd and Organic Maps."""

from xml.etree.ElementTree import Element

from import_export.parsed_file import NoticeCode, ParsedFile, ParsedPlace
from import_export.readers.places import build_place
from import_export.readers.xml_elements import convert_html_to_text, find_text, read_description


def read_gpx(root: Element, default_list_name: str) -> ParsedFile:
    parsed_file = ParsedFile()
    file_list_name = (
        find_text(root, "metadata/name") or find_text(root, "name") or default_list_name
    )
    for element in root:
        if element.tag == "wpt":
            group_name = find_text(element, "type") or find_text(element, "category")
            parsed_file.add_place(_read_waypoint(element), group_name or file_list_name)
        elif element.tag in ("trk", "rte"):
            parsed_file.add_notice(NoticeCode.NOT_A_POINT, find_text(element, "name"))
    parsed_file.describe_list(
        file_list_name, convert_html_to_text(find_text(root, "metadata/desc"))
    )
    return parsed_file


def _read_waypoint(waypoint: Element) -> ParsedPlace:
    return build_place(
        [
            ("title", find_text(waypoint, "name")),
            ("lat", waypoint.get("lat", "")),
            ("lng", waypoint.get("lon", "")),
            ("date", find_text(waypoint, "time")),
            ("address", find_text(waypoint, "extensions/address")),
            ("icon", find_text(waypoint, "extensions/icon") or find_text(waypoint, "sym")),
            *read_description(find_text(waypoint, "desc")),
            *read_description(find_text(waypoint, "cmt")),
            *(("Link", link.get("href", "")) for link in waypoint.iterfind("link")),
        ]
    )
