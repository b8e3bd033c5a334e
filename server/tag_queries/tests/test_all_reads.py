"""Rules that every read shares: filters, visibility and input validation."""

import pytest

from common.geometry import Coordinates, build_circle_bbox
from tag_queries.tests.helpers import (
    MILAN_BBOX,
    MILAN_POSITION,
    create_friend,
    create_public_tag,
    get_titles,
)

QUERY_BY_PATH = {
    "/tags": {"bbox": MILAN_BBOX},
    "/tags/near": MILAN_POSITION,
    "/tags/popular": {"bbox": MILAN_BBOX},
    "/tags/feed": {"segment": "nearby", **MILAN_POSITION},
    "/search": {"q": "tag", "bbox": MILAN_BBOX},
}

parametrize_path = pytest.mark.parametrize("path", QUERY_BY_PATH)


@parametrize_path
@pytest.mark.parametrize(
    ("filters", "expected_titles"),
    [
        ({"category": "restaurant"}, {"Italian tag", "Cafe tag"}),
        ({"category": "restaurant", "subcategory": "italian"}, {"Italian tag"}),
        ({"visitStatus": "planned"}, {"Museum tag"}),
    ],
)
def test_field_filters_keep_only_matching_tags(user_client, path, filters, expected_titles):
    create_public_tag(title="Italian tag", category="restaurant", subcategory="italian")
    create_public_tag(title="Cafe tag", category="restaurant", subcategory="cafe")
    create_public_tag(title="Museum tag", category="historical", visit_status="planned")

    response = user_client.get(path, QUERY_BY_PATH[path] | filters)

    assert set(get_titles(response)) == expected_titles


@parametrize_path
@pytest.mark.parametrize(
    ("filters", "expected_titles"),
    [
        ({}, ["Friend tag", "Own tag", "Stranger tag"]),
        ({"ownerScope": "mine"}, ["Own tag"]),
        ({"ownerScope": "friends"}, ["Friend tag"]),
        ({"ownerScope": "others"}, ["Friend tag", "Stranger tag"]),
    ],
)
def test_owner_scope_selects_owners(user, user_client, path, filters, expected_titles):
    create_public_tag(title="Own tag", owner=user)
    create_public_tag(title="Friend tag", owner=create_friend(user))
    create_public_tag(title="Stranger tag")

    response = user_client.get(path, QUERY_BY_PATH[path] | filters)

    assert sorted(get_titles(response)) == expected_titles


@pytest.mark.parametrize("path", ["/tags", "/tags/popular", "/search"])
class TestViewport:
    def test_bbox_crosses_the_antimeridian(self, user_client, path):
        create_public_tag(title="East tag", lat=-17, lng=179.9)
        create_public_tag(title="West tag", lat=-17, lng=-179.9)
        create_public_tag(title="Greenwich tag", lat=-17, lng=0)

        response = user_client.get(path, QUERY_BY_PATH[path] | {"bbox": "179,-18,-179,-16"})

        assert set(get_titles(response)) == {"East tag", "West tag"}

    @pytest.mark.parametrize("radius_meters", [10, 10_000, 100_000, 1_000_000])
    @pytest.mark.parametrize("position", [(0, 0), (-33.9, -70.6), (22.5, 180), (90, -180)])
    def test_tag_is_found_at_any_zoom(self, user_client, path, position, radius_meters):
        center = Coordinates(*position)
        create_public_tag(title="Center tag", **center._asdict())
        bbox = ",".join(map(str, build_circle_bbox(center, radius_meters)))

        response = user_client.get(path, QUERY_BY_PATH[path] | {"bbox": bbox})

        assert get_titles(response) == ["Center tag"]

    def test_world_bbox_includes_the_poles(self, user_client, path):
        create_public_tag(title="North tag", lat=90, lng=180)
        create_public_tag(title="South tag", lat=-90, lng=-180)

        response = user_client.get(path, QUERY_BY_PATH[path] | {"bbox": "-180,-90,180,90"})

        assert set(get_titles(response)) == {"North tag", "South tag"}

    @pytest.mark.parametrize("bbox", ["100,10,100.1,11", "100.1,10.5,100.1,10.5"])
    def test_bbox_edge_is_exact(self, user_client, path, bbox):
        create_public_tag(title="Edge tag", lat=10.5, lng=100.1)
        create_public_tag(title="Outside tag", lat=10.5, lng=100.1000001)

        response = user_client.get(path, QUERY_BY_PATH[path] | {"bbox": bbox})

        assert get_titles(response) == ["Edge tag"]

    @pytest.mark.parametrize(
        "bbox", ["1,2,3", "a,b,c,d", "nan,0,1,1", "0,0,inf,1", "0,2,1,1", "0,0,181,1", "0,0,1,\0"]
    )
    def test_invalid_bbox_is_rejected(self, user_client, path, bbox):
        response = user_client.get(path, QUERY_BY_PATH[path] | {"bbox": bbox})

        assert (response.status_code, list(response.json()["fieldErrors"])) == (400, ["bbox"])


@pytest.mark.parametrize(
    ("path", "parameter_name", "value"),
    [
        ("/tags", "category", "shop"),
        ("/tags", "subcategory", "martian"),
        ("/tags", "subcategory", "\0"),
        ("/tags", "visitStatus", "never"),
        ("/tags", "ownerScope", "all"),
        ("/tags/near", "lat", "nan"),
        ("/tags/near", "lng", "181"),
        ("/tags/near", "cursor", "first"),
        ("/tags/near", "cursor", f"5000_nan_{'0' * 32}"),
        ("/tags/near", "cursor", f"9000000_1_{'0' * 32}"),
        ("/tags/feed", "segment", "all"),
        ("/tags/feed", "ownerId", "me"),
        ("/tags/feed", "cursor", "first"),
        ("/search", "q", " "),
        ("/search", "q", "pizza\0"),
        ("/search", "q", "a" * 201),
        ("/search", "cursor", "-1"),
    ],
)
def test_invalid_parameter_is_rejected(user_client, path, parameter_name, value):
    response = user_client.get(path, QUERY_BY_PATH[path] | {parameter_name: value})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, [parameter_name])
