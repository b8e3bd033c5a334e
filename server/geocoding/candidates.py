"""Loads and scores the names that match a condition."""

import math
from collections.abc import Sequence
from functools import reduce
from operator import or_
from typing import NamedTuple

from django.db.models import Count, Q

from common.geometry import Coordinates, compute_distance_meters
from geocoding.models import Place, PlaceName, PlaceType
from geocoding.spatial_conditions import build_proximity_condition

MAX_CANDIDATE_COUNT = 40
# The rank of the primary name of a town of 10,000.
MIN_PLAUSIBLE_RANK = 5
NEARBY_DISTANCE_METERS = 50_000
# A place at the bias position outranks a distant one with 1,000 times its population.
MAX_PROXIMITY_BONUS = 3
# A place with ten times as many translated names counts as twice as populous.
NAME_COUNT_WEIGHT = 0.3


class Candidate(NamedTuple):
    place: Place
    matched_key: str
    score: float


def find_candidates(conditions: Sequence[Q], bias: Coordinates | None) -> list[Candidate]:
    """Return the places with a PlaceName that matches any of `conditions`, best first."""
    if not conditions:
        return []
    matching_names = PlaceName.objects.filter(reduce(or_, conditions)).order_by("-rank", "place_id")
    names = list(matching_names[:MAX_CANDIDATE_COUNT])
    if bias and len(names) == MAX_CANDIDATE_COUNT:
        names += matching_names.filter(build_nearby_condition(bias))[:MAX_CANDIDATE_COUNT]
    # A join would read the place of every name with a short prefix before applying the limit.
    places = Place.objects.defer("extent").annotate(name_count=Count("names__key"))
    places_by_id = places.in_bulk([name.place_id for name in names])

    candidates = []
    for name in names:
        place = places_by_id[name.place_id]
        bonus = NAME_COUNT_WEIGHT * math.log10(place.name_count) + _compute_proximity_bonus(
            place, bias
        )
        candidates.append(Candidate(place, name.key, name.rank + bonus))
    return sorted(candidates, key=lambda candidate: candidate.score, reverse=True)


def build_plausibility_condition(bias: Coordinates | None) -> Q:
    """Nearly any word resembles some village, so a loose match must be large or near `bias`."""
    return Q(rank__gte=MIN_PLAUSIBLE_RANK) | build_nearby_condition(bias)


def build_nearby_condition(bias: Coordinates | None) -> Q:
    """Return an empty condition when `bias` is None, which an OR ignores."""
    if bias is None:
        return Q()
    is_settlement = Q(place__place_type__in=[PlaceType.TOWN, PlaceType.NEIGHBOURHOOD])
    return is_settlement & build_proximity_condition(
        "place__extent", [bias], NEARBY_DISTANCE_METERS
    )


def _compute_proximity_bonus(place: Place, bias: Coordinates | None) -> float:
    if bias is None:
        return 0
    distance_meters = compute_distance_meters(bias, place.center)
    return MAX_PROXIMITY_BONUS / (1 + distance_meters / NEARBY_DISTANCE_METERS)
