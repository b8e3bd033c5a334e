import pytest

from accounts.tests.factories import UserFactory
from friendships.selectors import MAX_USER_RESULT_COUNT
from friendships.tests.factories import BlockFactory


def search_handles(client, query):
    response = client.get("/users", {"handle": query})
    return [result["handle"] for result in response.json()["results"]]


@pytest.mark.parametrize("query", ["nora", "NORA", "@nora", "  @Nora ", "no"])
def test_search_ignores_case_spaces_and_the_at_sign(user_client, query):
    UserFactory(handle="nora")

    assert search_handles(user_client, query) == ["nora"]


def test_exact_match_comes_first(user_client):
    for handle in ["nora_lind", "nora", "nora1"]:
        UserFactory(handle=handle)

    assert search_handles(user_client, "nora")[0] == "nora"


@pytest.mark.parametrize("query", ["n_ra", "%", "n%"])
def test_sql_wildcards_match_literally(user_client, query):
    UserFactory(handle="nora")

    assert search_handles(user_client, query) == []


def test_email_address_finds_nobody(user_client):
    UserFactory(handle="lind", email="nora@example.com")

    assert search_handles(user_client, "nora@example.com") == []


def test_result_holds_only_the_user_summary(user_client):
    UserFactory(handle="nora")

    response = user_client.get("/users", {"handle": "nora"})

    assert set(response.json()["results"][0]) == {"id", "handle", "displayName", "avatarUrl"}


def test_result_count_is_limited(user_client):
    UserFactory.create_batch(MAX_USER_RESULT_COUNT + 1)

    assert len(search_handles(user_client, "user")) == MAX_USER_RESULT_COUNT


def test_search_omits_the_requesting_user(user, user_client):
    assert search_handles(user_client, user.handle) == []


def test_search_omits_an_inactive_user(user_client):
    UserFactory(handle="nora", is_active=False)

    assert search_handles(user_client, "nora") == []


def test_search_omits_a_blocked_user(user, user_client):
    BlockFactory(blocker=user, blocked_user__handle="nora")

    assert search_handles(user_client, "nora") == []


def test_search_omits_a_user_who_blocked_the_requesting_user(user, user_client):
    BlockFactory(blocker__handle="nora", blocked_user=user)

    assert search_handles(user_client, "nora") == []


@pytest.mark.parametrize("query", ["", "@", "a" * 101, "a\x00"])
def test_invalid_handle_query_is_refused(user_client, query):
    response = user_client.get("/users", {"handle": query})

    assert list(response.json()["fieldErrors"]) == ["handle"]
