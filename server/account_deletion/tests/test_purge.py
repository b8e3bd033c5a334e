import uuid
from datetime import timedelta
from unittest.mock import patch

import pytest
from django.apps import apps
from django.contrib.admin.models import CHANGE, LogEntry
from django.core.files.storage import default_storage
from django.utils import timezone
from django.utils.module_loading import import_string

from account_deletion.services import delete_account
from account_deletion.tasks import purge_deleted_accounts
from accounts.avatars import replace_avatar
from accounts.models import User, Visibility
from accounts.sessions import create_session_token
from accounts.tests.factories import UserFactory
from accounts.tests.helpers import build_session_client, request_magic_token
from accounts.users import create_user
from common.tests.images import build_image_file
from friendships.models import RequestCooldown
from friendships.tests.factories import BlockFactory, FriendshipFactory
from import_export.tests.helpers import preview_file
from lists.tests.factories import SaveFactory, TagListFactory
from moderation.models import Report
from search.models import SearchTerm
from tags.models import PhotoSize
from tags.services import delete_tag
from tags.tests.factories import PhotoFactory, TagFactory

pytestmark = pytest.mark.django_db(transaction=True)

# Every text that the account's user wrote contains this word.
MARKER_WORD = "zanzibar"


@pytest.fixture
def account(monkeypatch):
    """An account with a row in each model that can refer to a user."""
    monkeypatch.setattr("account_deletion.purge.TAG_BATCH_SIZE", 2)
    account = create_user(email=f"{MARKER_WORD}@example.com", handle=MARKER_WORD)
    create_session_token(account)
    request_magic_token(account.email)
    replace_avatar(user=account, file=build_image_file())
    create_content(account)
    create_relationships(account)
    return account


def create_content(account):
    tag, *_ = TagFactory.create_batch(3, owner=account, title=MARKER_WORD)
    PhotoFactory(tag=tag)
    PhotoFactory(owner=account)
    delete_tag(owner=account, tag_id=uuid.uuid4())
    SaveFactory(tag_list=TagListFactory(owner=account, name=MARKER_WORD))
    SaveFactory(tag=tag)
    preview_file(account, f"name,lat,lng\n{MARKER_WORD},45,9")


def create_relationships(account):
    FriendshipFactory(from_user=account)
    FriendshipFactory(to_user=account)
    BlockFactory(blocker=account)
    BlockFactory(blocked_user=account)
    other_user = UserFactory()
    RequestCooldown.objects.create(from_user=account, to_user=other_user, expires_at=timezone.now())
    RequestCooldown.objects.create(from_user=other_user, to_user=account, expires_at=timezone.now())
    Report.objects.create(reporter=account, reported_user=other_user, target_id=other_user.id)
    report = Report.objects.create(reporter=other_user, reported_user=account, target_id=account.id)
    for edited_record in [account, report]:
        LogEntry.objects.log_actions(other_user.id, [edited_record], CHANGE)


def delete_account_yesterday(account):
    delete_account(user=account)
    User.objects.filter(id=account.id).update(deleted_at=timezone.now() - timedelta(days=1))


def find_references(account, media_directory):
    """Return each row of any model, and each stored path, that holds the account's id or text."""
    rows = [
        f"{model.__name__} {row}"
        for model in apps.get_models(include_auto_created=True)
        for row in model._base_manager.values()
    ]
    paths = [str(path) for path in media_directory.rglob("*")]
    return [text for text in rows + paths if str(account.id) in text or MARKER_WORD in text.lower()]


def test_fixture_covers_every_foreign_key_to_a_user(account):
    staff_model_names = {"LogEntry", "User_groups", "User_user_permissions"}
    foreign_keys = [
        field
        for model in apps.get_models(include_auto_created=True)
        for field in model._meta.fields
        if field.related_model is User and model.__name__ not in staff_model_names
    ]

    uncovered_keys = [
        field for field in foreign_keys if not field.model.objects.filter(**{field.name: account})
    ]

    assert uncovered_keys == []


def test_no_row_or_file_refers_to_a_purged_account(account, media_directory):
    delete_account_yesterday(account)
    assert find_references(account, media_directory) != []

    purge_deleted_accounts()

    assert find_references(account, media_directory) == []


@pytest.mark.parametrize(
    "failing_function", ["_delete_saves", "default_storage.delete", "_delete_tags"]
)
def test_next_run_completes_an_interrupted_purge(account, media_directory, failing_function):
    delete_account_yesterday(account)
    with (
        patch(f"account_deletion.purge.{failing_function}", side_effect=OSError("Interrupted")),
        pytest.raises(OSError, match="Interrupted"),
    ):
        purge_deleted_accounts()

    purge_deleted_accounts()

    assert find_references(account, media_directory) == []


def test_daily_tasks_delete_the_search_terms_that_an_interrupted_purge_left(
    account, media_directory, settings
):
    delete_account_yesterday(account)
    with patch("account_deletion.purge.delete_orphan_search_terms"):
        purge_deleted_accounts()

    for entry in settings.CELERY_BEAT_SCHEDULE.values():
        import_string(entry["task"]).delay()

    assert find_references(account, media_directory) == []


def test_purge_keeps_the_photos_of_other_users(account):
    photo = PhotoFactory(tag=SaveFactory(tag_list__owner=account).tag)
    delete_account_yesterday(account)

    purge_deleted_accounts()

    photo.refresh_from_db()
    assert default_storage.exists(photo.get_file_path(PhotoSize.FULL))


def test_purge_keeps_a_search_term_that_another_tag_contains(account):
    TagFactory(title=MARKER_WORD)
    delete_account_yesterday(account)

    purge_deleted_accounts()

    assert SearchTerm.objects.filter(text=MARKER_WORD).exists()


def test_list_that_held_a_purged_tag_syncs_without_it(account, user):
    client = build_session_client(user)
    own_save = SaveFactory(tag_list__owner=user, tag__owner=user)
    SaveFactory(tag_list=own_save.tag_list, tag__owner=account, tag__visibility=Visibility.PUBLIC)
    delete_account_yesterday(account)
    cursor = client.get("/sync").json()["nextCursor"]

    purge_deleted_accounts()

    [tag_list] = client.get("/sync", {"cursor": cursor}).json()["lists"]
    assert (tag_list["tagIds"], tag_list["unavailableTagCount"]) == ([str(own_save.tag_id)], 0)


def test_purge_corrects_a_save_count_that_the_deletion_request_did_not(account):
    tag = SaveFactory(tag_list__owner=account, tag__save_count=1).tag
    with patch("account_deletion.services.recount_saves_of_user_on_commit"):
        delete_account_yesterday(account)

    purge_deleted_accounts()

    tag.refresh_from_db()
    assert tag.save_count == 0


def test_account_that_staff_deactivated_is_not_purged():
    deactivated_user = UserFactory(is_active=False)

    purge_deleted_accounts()

    assert User.objects.filter(id=deactivated_user.id).exists()
