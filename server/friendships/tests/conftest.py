from collections import defaultdict

import pytest

from accounts.tests.factories import UserFactory


@pytest.fixture
def other_user(db):
    return UserFactory()


@pytest.fixture
def other_client(create_client, other_user):
    """A client that is authenticated as the `other_user` fixture."""
    return create_client(other_user)


@pytest.fixture
def topics_by_user_id(monkeypatch):
    """The live update topics that the friendship services have sent to each user."""
    sent_topics = defaultdict(set)

    def record_topic(user_ids, topic):
        for user_id in user_ids:
            sent_topics[user_id].add(topic)

    monkeypatch.setattr("friendships.services.notify_users", record_topic)
    return sent_topics
