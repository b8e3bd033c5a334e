"""Every viewer, every visibility and every path that returns a tag, a photo or a list."""

from collections.abc import Callable
from dataclasses import dataclass
from types import SimpleNamespace

import pytest
from rest_framework.test import APIClient

from account_deletion.services import delete_account
from accounts.tests.factories import UserFactory
from friendships.services import block_user, delete_friendship
from friendships.tests.factories import FriendshipFactory
from lists.models import TagList
from lists.tests.factories import SaveFactory, TagListFactory
from moderation.services import set_user_active
from tags.models import Tag
from tags.tests.factories import PhotoFactory, TagFactory

ALL_VISIBILITIES = ("public", "friends", "private")
FRIEND_ROLES = ("friend_who_asked", "friend_who_accepted")

READABLE_VISIBILITIES_BY_ROLE = {
    "owner": ALL_VISIBILITIES,
    "friend_who_asked": ("public", "friends"),
    "friend_who_accepted": ("public", "friends"),
    "sender_of_pending_request": ("public",),
    "recipient_of_pending_request": ("public",),
    "sender_of_declined_request": ("public",),
    "recipient_of_declined_request": ("public",),
    "removed_friend": ("public",),
    "friend_of_a_friend": ("public",),
    "stranger": ("public",),
    "blocked_by_owner": (),
    "blocker_of_owner": (),
    "friend_of_deleted_owner": (),
    "friend_of_deactivated_owner": (),
    "friend_after_staff_hid_content": (),
    "signed_out": (),
}


def create_relationship(role, viewer, owner):
    match role:
        case "friend_who_asked":
            FriendshipFactory(from_user=viewer, to_user=owner)
        case "friend_who_accepted":
            FriendshipFactory(from_user=owner, to_user=viewer)
        case "sender_of_pending_request":
            FriendshipFactory(from_user=viewer, to_user=owner, status="pending")
        case "recipient_of_pending_request":
            FriendshipFactory(from_user=owner, to_user=viewer, status="pending")
        case "sender_of_declined_request":
            FriendshipFactory(from_user=viewer, to_user=owner, status="declined")
        case "recipient_of_declined_request":
            FriendshipFactory(from_user=owner, to_user=viewer, status="declined")
        case "removed_friend":
            friendship = FriendshipFactory(from_user=viewer, to_user=owner)
            delete_friendship(user=owner, friendship_id=friendship.id)
        case "friend_of_a_friend":
            mutual_friend = FriendshipFactory(from_user=owner).to_user
            FriendshipFactory(from_user=viewer, to_user=mutual_friend)
        case "blocked_by_owner":
            FriendshipFactory(from_user=viewer, to_user=owner)
            block_user(blocker=owner, user_id=viewer.id)
        case "blocker_of_owner":
            FriendshipFactory(from_user=viewer, to_user=owner)
            block_user(blocker=viewer, user_id=owner.id)
        case "friend_of_deleted_owner":
            FriendshipFactory(from_user=viewer, to_user=owner)
            delete_account(user=owner)
        case "friend_of_deactivated_owner":
            FriendshipFactory(from_user=viewer, to_user=owner)
            set_user_active(user_id=owner.id, is_active=False)
        case "friend_after_staff_hid_content":
            FriendshipFactory(from_user=viewer, to_user=owner)
            Tag.objects.filter(owner=owner).update(is_hidden_by_staff=True)
            TagList.objects.filter(owner=owner).update(is_hidden_by_staff=True)


def reveals_tag(response, records):
    tag = records.tag
    values = [tag.id, tag.title, tag.address, tag.note, records.photo.id]
    return any(str(value).encode() in response.getvalue() for value in values)


def reveals_list(response, records):
    values = [records.tag_list.id, records.tag_list.name]
    return any(str(value).encode() in response.getvalue() for value in values)


def reveals_cover(response, records):
    return response.json().get("coverPhotoUrl") is not None


def reveals_count(response, records):
    body = response.json()
    return body.get("tagCount", 0) + body.get("unavailableTagCount", 0) > 0


def reveals_photo(response, records):
    return response["Content-Type"] == "image/jpeg"


@dataclass(frozen=True)
class ReadPath:
    url_template: str
    reveals_content: Callable = reveals_tag
    # A path can return less than the viewer may read: only these visibilities, to these roles.
    visibilities: tuple = ALL_VISIBILITIES
    roles: tuple = tuple(READABLE_VISIBILITIES_BY_ROLE)


BBOX = "bbox=9.1,45.4,9.3,45.5"
POSITION = "lat=45.4642&lng=9.19"

READ_PATHS = {
    "detail": ReadPath("/tags/{tag.id}"),
    "map": ReadPath(f"/tags?{BBOX}"),
    "map_of_friends": ReadPath(f"/tags?{BBOX}&ownerScope=friends", roles=FRIEND_ROLES),
    "world_map": ReadPath("/tags?bbox=-180,-90,180,90"),
    "near": ReadPath(f"/tags/near?{POSITION}"),
    "popular": ReadPath(f"/tags/popular?{BBOX}", visibilities=("public",)),
    "own_feed": ReadPath("/tags/feed?segment=mine", roles=("owner",)),
    "friends_feed": ReadPath("/tags/feed?segment=friends", roles=FRIEND_ROLES),
    "nearby_feed": ReadPath(f"/tags/feed?segment=nearby&{POSITION}", visibilities=("public",)),
    "profile_feed": ReadPath("/tags/feed?ownerId={tag.owner_id}"),
    "search": ReadPath("/search?q=lanterna"),
    "search_with_typo": ReadPath("/search?q=lantenra"),
    "address_suggestions": ReadPath(f"/search?q=lanterna&{BBOX}"),
    "saves": ReadPath("/saves"),
    "own_list_tags": ReadPath("/lists/{viewer_list.id}"),
    "own_lists": ReadPath("/lists"),
    "pull": ReadPath("/sync"),
    "public_list_tags": ReadPath("/lists/{public_list.id}"),
    "public_list_cover": ReadPath("/lists/{public_list.id}", reveals_cover),
    "public_list_count": ReadPath("/lists/{public_list.id}", reveals_count),
    "public_list_summary": ReadPath("/lists?ownerId={public_list.owner_id}"),
    "full_photo": ReadPath("{photo.url}", reveals_photo),
    "feed_photo": ReadPath("{photo.feed_url}", reveals_photo),
    "thumbnail": ReadPath("{photo.thumbnail_url}", reveals_photo),
    "list_detail": ReadPath("/lists/{tag_list.id}", reveals_list),
    "profile_lists": ReadPath("/lists?ownerId={tag_list.owner_id}", reveals_list),
    "friends_lists": ReadPath("/lists?ownerScope=friends", reveals_list, roles=FRIEND_ROLES),
    "pulled_lists": ReadPath("/sync", reveals_list, roles=("owner",)),
}


def create_records(owner, viewer, visibility):
    """Create a tag and a list of `owner`. The viewer and a third user have saved the tag."""
    tag = TagFactory(
        owner=owner,
        visibility=visibility,
        title="Osteria Lanterna",
        address="Via Solferino 12",
        note="Ask for the table by the oven",
    )
    return SimpleNamespace(
        tag=tag,
        photo=PhotoFactory(tag=tag),
        tag_list=TagListFactory(owner=owner, visibility=visibility, name="Anniversary ideas"),
        viewer_list=SaveFactory(tag=tag, tag_list__owner=viewer).tag_list,
        public_list=SaveFactory(tag=tag, tag_list__visibility="public").tag_list,
    )


@pytest.mark.parametrize("path_name", READ_PATHS)
@pytest.mark.parametrize("visibility", ALL_VISIBILITIES)
@pytest.mark.parametrize("role", READABLE_VISIBILITIES_BY_ROLE)
def test_content_reaches_exactly_its_audience(create_client, role, visibility, path_name):
    path = READ_PATHS[path_name]
    owner = UserFactory()
    viewer = owner if role == "owner" else UserFactory()
    records = create_records(owner, viewer, visibility)
    create_relationship(role, viewer, owner)
    client = APIClient() if role == "signed_out" else create_client(viewer)
    is_readable = visibility in READABLE_VISIBILITIES_BY_ROLE[role]
    is_expected = is_readable and visibility in path.visibilities and role in path.roles

    response = client.get(path.url_template.format(**vars(records)))

    assert path.reveals_content(response, records) == is_expected
