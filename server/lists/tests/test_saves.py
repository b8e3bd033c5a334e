from functools import partial
from uuid import uuid4

import pytest

from accounts.models import Visibility
from common.tests.concurrency import run_concurrently
from lists.models import MAX_LIST_TAG_COUNT
from lists.saves import append_own_tags
from lists.tests.factories import SaveFactory, TagListFactory
from tags.models import Tag
from tags.services import insert_tags
from tags.tests.factories import TagFactory

# Save counts change after the commit, and concurrent requests need committed rows.
pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def tag_list(user):
    return TagListFactory(owner=user)


@pytest.fixture
def public_tag():
    return TagFactory(visibility=Visibility.PUBLIC)


@pytest.fixture
def save_tag(create_client):
    def post_save(tag_list, tag, **values):
        client = create_client(tag_list.owner)
        return client.post("/saves", {"listId": tag_list.id, "tagId": tag.id, **values})

    return post_save


def get_save_count(tag):
    return Tag.objects.get(id=tag.id).save_count


def test_saves_append_each_tag_once(save_tag, tag_list, public_tag):
    own_tag = TagFactory(owner=tag_list.owner)
    save_tag(tag_list, public_tag)
    save_tag(tag_list, own_tag)

    response = save_tag(tag_list, public_tag)

    assert response.json()["tagIds"] == [str(public_tag.id), str(own_tag.id)]


def test_delayed_repeat_does_not_restore_a_removed_save(
    user_client, save_tag, tag_list, public_tag
):
    save_id = uuid4()
    save_tag(tag_list, public_tag, id=save_id)
    user_client.delete(f"/saves?listId={tag_list.id}&tagId={public_tag.id}")

    response = save_tag(tag_list, public_tag, id=save_id)

    assert response.status_code == 410


def test_create_that_arrives_after_the_removal_gets_410(
    user_client, save_tag, tag_list, public_tag
):
    save_id = uuid4()
    user_client.delete(f"/saves?listId={tag_list.id}&tagId={public_tag.id}&saveId={save_id}")

    response = save_tag(tag_list, public_tag, id=save_id)

    assert response.status_code == 410


def test_delayed_repeat_of_a_redundant_save_gets_410(user_client, save_tag, tag_list, public_tag):
    save_id = uuid4()
    save_tag(tag_list, public_tag)
    save_tag(tag_list, public_tag, id=save_id)
    user_client.delete(f"/saves?listId={tag_list.id}&tagId={public_tag.id}")

    response = save_tag(tag_list, public_tag, id=save_id)

    assert response.status_code == 410


def test_delayed_repeat_of_a_removal_keeps_a_later_save(
    user_client, save_tag, tag_list, public_tag
):
    removal_url = f"/saves?listId={tag_list.id}&tagId={public_tag.id}&saveId={uuid4()}"
    user_client.delete(removal_url)
    save_tag(tag_list, public_tag)

    user_client.delete(removal_url)

    assert tag_list.saves.count() == 1


def test_others_scope_leaves_out_saves_of_own_tags(user, user_client, tag_list, public_tag):
    SaveFactory(tag_list=tag_list, tag=public_tag)
    SaveFactory(tag_list=tag_list, tag__owner=user)

    response = user_client.get("/saves", {"ownerScope": "others"})

    assert [save["tag"]["title"] for save in response.json()["results"]] == [public_tag.title]


def test_save_count_counts_a_user_once(user, save_tag, public_tag):
    for tag_list in TagListFactory.create_batch(2, owner=user):
        save_tag(tag_list, public_tag)

    assert get_save_count(public_tag) == 1


def test_save_count_leaves_out_the_owner(save_tag, public_tag):
    save_tag(TagListFactory(owner=public_tag.owner), public_tag)

    assert get_save_count(public_tag) == 0


@pytest.mark.parametrize("url", ["/saves?listId={list_id}&tagId={tag_id}", "/lists/{list_id}"])
def test_removal_lowers_the_save_count(user_client, save_tag, tag_list, public_tag, url):
    save_tag(tag_list, public_tag)

    user_client.delete(url.format(list_id=tag_list.id, tag_id=public_tag.id))

    assert get_save_count(public_tag) == 0


def test_recount_advances_the_sync_version_but_not_updated_at(save_tag, tag_list, public_tag):
    save_tag(tag_list, public_tag)

    stored_tag = Tag.objects.get(id=public_tag.id)
    assert stored_tag.sync_version > public_tag.sync_version
    assert stored_tag.updated_at == public_tag.updated_at


def test_concurrent_saves_give_an_exact_count(save_tag, public_tag):
    tag_lists = TagListFactory.create_batch(8)

    run_concurrently([partial(save_tag, tag_list, public_tag) for tag_list in tag_lists])

    assert get_save_count(public_tag) == 8


def test_users_can_save_each_others_tags_concurrently(save_tag):
    first_tag, second_tag = TagFactory.create_batch(2, visibility=Visibility.PUBLIC)

    run_concurrently(
        [
            partial(save_tag, TagListFactory(owner=first_tag.owner), second_tag),
            partial(save_tag, TagListFactory(owner=second_tag.owner), first_tag),
        ]
    )

    assert (get_save_count(first_tag), get_save_count(second_tag)) == (1, 1)


def test_concurrent_saves_stop_at_the_list_limit(user, save_tag, tag_list):
    saved_tags = [Tag(title="Saved", lat=0, lng=0) for _ in range(MAX_LIST_TAG_COUNT - 1)]
    insert_tags(owner=user, tags=saved_tags)
    append_own_tags(owner=user, list_id=tag_list.id, tag_ids=[tag.id for tag in saved_tags])
    new_tags = TagFactory.create_batch(4, owner=user)

    responses = run_concurrently([partial(save_tag, tag_list, tag) for tag in new_tags])

    assert sorted(response.status_code for response in responses) == [201, 400, 400, 400]
    assert tag_list.saves.count() == MAX_LIST_TAG_COUNT
