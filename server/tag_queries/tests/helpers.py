from accounts.models import Visibility
from friendships.tests.factories import FriendshipFactory
from tags.models import Tag
from tags.tests.factories import TagFactory

MILAN_BBOX = "9.0,45.3,9.4,45.6"
MILAN_POSITION = {"lat": 45.4642, "lng": 9.19}
WORLD_BBOX = "-180,-90,180,90"


def create_friend(user):
    return FriendshipFactory(from_user=user).to_user


def create_public_tag(**fields):
    return TagFactory(visibility=Visibility.PUBLIC, **fields)


def bulk_create_tags(owner, field_sets):
    """Insert one tag for each dict of `field_sets`. They are Public unless the dict differs."""
    defaults = {"owner": owner, "title": "Tag", "visibility": Visibility.PUBLIC, **MILAN_POSITION}
    return Tag.objects.bulk_create(
        Tag(sync_version=0, **defaults | fields) for fields in field_sets
    )


def get_titles(response):
    assert response.status_code == 200, response.json()
    return [tag["title"] for tag in response.json()["results"]]


def fetch_all_ids(client, path, query):
    """Follow nextCursor to the last page, and return the ids of all pages."""
    page = client.get(path, query).json()
    tag_ids = [tag["id"] for tag in page["results"]]
    if page["nextCursor"] is None:
        return tag_ids
    return tag_ids + fetch_all_ids(client, path, query | {"cursor": page["nextCursor"]})
