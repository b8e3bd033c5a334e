"""The reads build their results without the serializers, and must not drift from them."""

import pytest

from accounts.models import Visibility
from accounts.tests.factories import UserFactory
from friendships.visibility import load_viewer
from tag_queries.results import load_pins, load_tags
from tag_queries.tests.helpers import MILAN_BBOX, create_public_tag
from tag_queries.views import WORLD_BBOX
from tags.serializers import TagPinSerializer
from tags.tests.factories import PhotoFactory, TagFactory


def load_world_pins(viewer, tag_ids):
    return load_pins(viewer, tag_ids, WORLD_BBOX)


def test_result_equals_the_tag_detail_response(user_client):
    tag = create_public_tag(
        owner=UserFactory(avatar="avatars/1.jpg"), labels=["old_town"], rating=4
    )
    PhotoFactory(tag=tag, sort_index=1)
    PhotoFactory(tag=tag, sort_index=0)

    response = user_client.get("/tags/popular", {"bbox": MILAN_BBOX})

    assert response.json()["results"] == [user_client.get(f"/tags/{tag.id}").json()]


def test_pin_has_the_fields_of_its_serializer(user):
    [pin] = load_world_pins(load_viewer(user.id), [create_public_tag().id])

    assert set(pin) == set(TagPinSerializer().fields)


def test_pin_shows_the_first_photo(user_client):
    tag = create_public_tag()
    PhotoFactory(tag=tag, sort_index=1)
    first_photo = PhotoFactory(tag=tag, sort_index=0)

    [pin] = user_client.get("/tags", {"bbox": MILAN_BBOX}).json()["results"]

    assert pin["thumbnailUrl"] == first_photo.thumbnail_url


def test_pin_has_the_same_values_as_the_full_tag(user_client):
    tag = create_public_tag(labels=["view"], rating=4)
    full_tag = user_client.get(f"/tags/{tag.id}").json()

    [pin] = user_client.get("/tags", {"bbox": MILAN_BBOX}).json()["results"]

    assert pin.items() <= (full_tag | {"thumbnailUrl": None}).items()


@pytest.mark.parametrize("load_results", [load_world_pins, load_tags])
def test_tag_that_turned_private_after_its_selection_is_left_out(user, load_results):
    tag = TagFactory(visibility=Visibility.PRIVATE)

    assert load_results(load_viewer(user.id), [tag.id]) == []
