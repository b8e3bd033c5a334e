import pytest

from accounts.models import Visibility
from accounts.tests.factories import UserFactory
from lists.tests.factories import TagListFactory
from moderation.models import MAX_REPORT_NOTE_LENGTH, Report
from tags.tests.factories import TagFactory

CONTENT_FACTORIES = [("tag", TagFactory), ("list", TagListFactory)]


def send_report(client, target_type, target, **fields):
    body = {"targetType": target_type, "targetId": target.id, "reason": "spam", **fields}
    return client.post("/reports", body)


@pytest.mark.parametrize(("target_type", "content_factory"), CONTENT_FACTORIES)
def test_content_report_names_the_owner(user_client, target_type, content_factory):
    content = content_factory(visibility=Visibility.PUBLIC)

    send_report(user_client, target_type, content)

    assert Report.objects.get(target_id=content.id).reported_user == content.owner


def test_user_report_stores_the_reason_and_the_note(user, user_client):
    reported_user = UserFactory()

    send_report(user_client, "user", reported_user, reason="offensive", note="Rude name")

    report = Report.objects.get(reporter=user, reported_user=reported_user)
    assert (report.reason, report.note) == ("offensive", "Rude name")


@pytest.mark.parametrize(("target_type", "content_factory"), CONTENT_FACTORIES)
def test_unreadable_content_cannot_be_reported(user_client, target_type, content_factory):
    content = content_factory(visibility=Visibility.PRIVATE)

    response = send_report(user_client, target_type, content)

    assert response.status_code == 404


def test_repeated_report_updates_the_open_one(user_client):
    tag = TagFactory(visibility=Visibility.PUBLIC)
    send_report(user_client, "tag", tag, reason="spam")

    send_report(user_client, "tag", tag, reason="wrongLocation")

    assert Report.objects.get().reason == "wrongLocation"


def test_target_of_a_closed_report_can_be_reported_again(user_client):
    tag = TagFactory(visibility=Visibility.PUBLIC)
    send_report(user_client, "tag", tag)
    Report.objects.update(is_open=False)

    send_report(user_client, "tag", tag)

    assert Report.objects.filter(is_open=True).count() == 1


def test_note_over_the_length_limit_is_refused(user_client):
    long_note = "a" * (MAX_REPORT_NOTE_LENGTH + 1)

    response = send_report(user_client, "user", UserFactory(), note=long_note)

    assert response.json()["fieldErrors"]["note"][0]["code"] == "max_length"
