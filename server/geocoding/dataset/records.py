from dataclasses import dataclass, field

from common.geometry import Bbox, Coordinates
from geocoding.models import PlaceType

# `hierarchy` replaces both.
UNKNOWN_CENTER = Coordinates(0, 0)
UNKNOWN_BBOX = Bbox(0, 0, 0, 0)


@dataclass(eq=False)
class PlaceRecord:
    """A place while the dataset is being built."""

    place_type: PlaceType
    name: str
    # The country code, then the GeoNames admin-1 and admin-2 codes where they are known.
    area_codes: tuple[str, ...]
    # The GeoNames admin-3 and admin-4 codes.
    municipality_codes: tuple[str, ...] = ()
    alternate_names: list[str] = field(default_factory=list)
    iso_codes: list[str] = field(default_factory=list)
    # 0 when the sources do not give it.
    population: int = 0
    is_capital: bool = False
    center: Coordinates = UNKNOWN_CENTER
    bbox: Bbox = UNKNOWN_BBOX
    # The country and the regions that contain this place, outermost first.
    areas: list["PlaceRecord"] = field(default_factory=list)
    # The larger towns whose radius covers this place, most likely parent first.
    enclosing_towns: list["PlaceRecord"] = field(default_factory=list)

    @property
    def country_code(self) -> str:
        return self.area_codes[0]

    @property
    def parent_town(self) -> "PlaceRecord | None":
        is_neighbourhood = self.place_type == PlaceType.NEIGHBOURHOOD
        return self.enclosing_towns[0] if is_neighbourhood and self.enclosing_towns else None
