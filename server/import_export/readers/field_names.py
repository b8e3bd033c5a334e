"""The names that CSV columns, GeoJSON properties and KML data fields have in users' files."""

import re
from enum import Enum, auto
from functools import lru_cache

from common.text import split_folded_words

MAX_FIELD_NAME_LENGTH = 60


class Field(Enum):
    TITLE = auto()
    LAT = auto()
    LNG = auto()
    POSITION = auto()
    URL = auto()
    ADDRESS = auto()
    NOTE = auto()
    LABELS = auto()
    RATING = auto()
    DATE = auto()
    CATEGORY = auto()
    ICON = auto()
    VISIT_STATUS = auto()
    VISIBILITY = auto()
    LISTS = auto()
    PHOTOS = auto()
    ID = auto()
    # Styling, bookkeeping, and values that the server derives from the coordinates.
    IGNORED = auto()


# Folded, and without spaces or punctuation.
_NAMES_BY_FIELD = {
    Field.TITLE: (
        "title name placename businessname locationname place titel titre titolo titulo nom nome "
        "nombre naam nazwa название 名前 名称 이름"
    ),
    Field.LAT: "lat latitude y breite breitengrad latitud latitudine широта 緯度 纬度 위도",
    Field.LNG: (
        "lng lon long longitude x lange langengrad longitud longitudine долгота 経度 经度 경도"
    ),
    Field.POSITION: "coordinates coords latlng latlon latlong gps wkt",
    Field.URL: "url link googlemapsurl googlemapslink",
    Field.ADDRESS: "address fulladdress streetaddress adresse adres indirizzo direccion endereco",
    Field.NOTE: (
        "note notes description desc comment comments cmt usercomment reviewtextpublished memo "
        "notiz notizen beschreibung kommentar commentaire nota notas descripcion descrizione"
    ),
    Field.LABELS: "labels label tags tag keywords",
    Field.RATING: "rating stars starrating fivestarratingpublished bewertung",
    Field.DATE: "createdat created date dateadded published time timestamp datum fecha",
    Field.CATEGORY: "subcategory category type kategorie categorie categoria",
    Field.ICON: "icon sym markersymbol",
    Field.VISIT_STATUS: "visitstatus",
    Field.VISIBILITY: "visibility",
    Field.LISTS: "lists list layer group folder",
    Field.PHOTOS: "photos photo gxmedialinks",
    Field.ID: "id",
    Field.IGNORED: "updated updatedat city country countrycode markercolor markersize styleurl",
}
_FIELD_BY_NAME = {name: field for field, names in _NAMES_BY_FIELD.items() for name in names.split()}


def find_field(name: str) -> Field | None:
    # The length check keeps long cells, which are never field names, out of the cache.
    return _find_field(name) if len(name) <= MAX_FIELD_NAME_LENGTH else None


@lru_cache(maxsize=1024)
def _find_field(name: str) -> Field | None:
    return _FIELD_BY_NAME.get(fold_field_name(name))


def fold_field_name(name: str) -> str:
    """Return "latitude" for "Latitude (deg)", and "usercomment" for "User Comment"."""
    return "".join(split_folded_words(re.sub(r"[(\[].*", "", name)))
