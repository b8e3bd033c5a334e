"""Sends requests generated from openapi.yaml, valid and invalid, to every operation."""

from pathlib import Path

import pytest
import schemathesis
from django.core import signals
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections, transaction
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from accounts.models import Visibility
from accounts.sessions import create_session_token
from friendships.tests.factories import BlockFactory, FriendshipFactory
from geocoding.tests.factories import create_sample_places
from lists.tests.factories import SaveFactory
from tags.tests.factories import PhotoFactory, TagFactory

schema = schemathesis.openapi.from_path(Path(__file__).parents[1] / "openapi.yaml")
schema.app = get_wsgi_application()


@pytest.fixture(autouse=True)
def persistent_connection(db):
    """Keep the test's transaction open between requests, as Django's test client does."""
    for signal in (signals.request_started, signals.request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (signals.request_started, signals.request_finished):
        signal.connect(close_old_connections)


@pytest.fixture
def record_ids(user):
    """Stored records, by the name of the path parameter that takes their id."""
    create_sample_places()
    friendship = FriendshipFactory(to_user=user)
    TagFactory(owner=friendship.from_user, visibility=Visibility.PUBLIC)
    save = SaveFactory(tag_list__owner=user, tag__owner=user)
    return {
        "friendshipId": friendship.id,
        "listId": save.tag_list_id,
        "photoId": PhotoFactory(tag=save.tag).id,
        "tagId": save.tag_id,
        "userId": BlockFactory(blocker=user).blocked_user_id,
    }


@schema.parametrize()
@settings(max_examples=30, deadline=None, suppress_health_check=list(HealthCheck))
def test_response_matches_the_schema(case, user, record_ids):
    # A generated id would only ever reach the 404 branch.
    for name in record_ids.keys() & case.path_parameters.keys():
        case.path_parameters[name] = str(record_ids[name])

    with transaction.atomic():
        token = create_session_token(user)
        # The WSGI transport of Schemathesis does not decompress responses.
        response = case.call(headers={"Authorization": f"Bearer {token}", "Accept-Encoding": ""})
        transaction.set_rollback(True)

    case.validate_response(
        response, checks=[not_a_server_error, content_type_conformance, response_schema_conformance]
    )
