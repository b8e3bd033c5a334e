import pytest

from accounts.models import Visibility
from accounts.tests.factories import UserFactory
from search.indexing import build_search_vector
from search.queries import MAX_LISTED_COMPLETION_COUNT
from tag_queries.keyword_search import SEARCH_PAGE_SIZE
from tag_queries.tests.helpers import (
    MILAN_POSITION,
    bulk_create_tags,
    create_friend,
    create_public_tag,
    fetch_all_ids,
    get_titles,
)
from tags.tests.factories import TagFactory


def search_titles(client, text, **parameters):
    return get_titles(client.get("/search", {"q": text, **parameters}))


class TestMatching:
    @pytest.mark.parametrize(
        ("title", "text"),
        [
            ("Mia's Diner", "mia's"),
            ("Mia's Diner", "mia’s"),
            ("Mia's Diner", "mias"),
            ("Mia's Diner", "mia"),
            ("Bottega dell'Arte", "arte"),
            ("Bœuf Doré", "boeuf dore"),
            ("İskender Evi", "ISKENDER"),
            ("Hole in the Wall", "Hole in the Wall"),
            ("Fish & Chips", "chips' & (fish:*"),
            ("築地寿司本店", "寿司"),
            ("居酒屋", "酒"),
            ("一蘭ラーメン渋谷", "ﾗｰﾒﾝ"),
            ("Tokyo東京Tower", "tower 東京"),
            ("명동교자본점", "교자"),
            ("ร้านก๋วยเตี๋ยวเรือ", "ก๋วยเตี๋ยว"),
            ("Пельменная", "пельменая"),
            ("Trattoria Milanese", "trattoria mila"),
            ("Pizzeria Rossa", "pizza"),
            ("Pizza Rossa", "pizzeria"),
            ("Pizzeria Rossa", "piza"),
            ("Corner Cafe", "cfae"),
            ("Sushi Zen", "suhsi"),
            ("Rijksmuseum", "rjiksmuseun"),
        ],
    )
    def test_query_finds_title(self, user_client, title, text):
        create_public_tag(title=title)
        create_public_tag(title="Unrelated")

        assert search_titles(user_client, text) == [title]

    @pytest.mark.parametrize(
        ("title", "text"),
        [
            ("Car Museum", "bar"),
            ("City Park", "bar"),
            ("Barber", "bar"),
            ("Pizzeria Rossa", "pizzeria verde"),
            ("Rijksmuseum", "rjiksmozeun"),
            ("Expo 2015", "2016"),
            ("東京タワー", "京都"),
            ("Milanese Trattoria", "mila trattoria"),
            ("Any Title", "?!"),
        ],
    )
    def test_query_does_not_find_title(self, user_client, title, text):
        create_public_tag(title=title)

        assert search_titles(user_client, text) == []

    @pytest.mark.parametrize("text", ["terrace", "romantic", "restaurant", "middle eastern"])
    def test_query_finds_note_label_category_and_subcategory(self, user_client, text):
        create_public_tag(
            title="Layla",
            note="Ask for the terrace.",
            labels=["romantic"],
            category="restaurant",
            subcategory="middle_eastern",
        )

        assert search_titles(user_client, text) == ["Layla"]

    def test_prefix_finds_every_one_of_many_completions(self, user_client):
        titles = {f"Milano{index}" for index in range(MAX_LISTED_COMPLETION_COUNT + 2)}
        for title in titles:
            create_public_tag(title=title)

        assert set(search_titles(user_client, "mila")) == titles

    def test_created_tag_is_searchable_with_a_typo_at_once(self, user_client):
        user_client.post("/tags", {"title": "Marchesi", **MILAN_POSITION})

        assert search_titles(user_client, "marcesi") == ["Marchesi"]

    def test_edit_replaces_the_searchable_words(self, user, user_client):
        tag = TagFactory(owner=user, title="Marchesi")

        user_client.patch(f"/tags/{tag.id}", {"title": "Cucchi"})

        assert search_titles(user_client, "cuchi") == ["Cucchi"]
        assert search_titles(user_client, "marchesi") == []


class TestFallback:
    def test_short_word_allows_two_edits_when_nothing_matches(self, user_client):
        create_public_tag(title="Brera")

        assert search_titles(user_client, "brirra") == ["Brera"]

    def test_short_word_allows_one_edit_when_a_tag_matches(self, user_client):
        create_public_tag(title="Brera")
        create_public_tag(title="Birra")

        assert search_titles(user_client, "brirra") == ["Birra"]

    def test_match_outside_the_viewport_does_not_prevent_it(self, user_client):
        create_public_tag(title="Brera", lat=1, lng=1)
        create_public_tag(title="Birra", lat=3, lng=3)

        assert search_titles(user_client, "brirra", bbox="0,0,2,2") == ["Brera"]


class TestRanking:
    @pytest.mark.parametrize("is_friend", [True, False])
    def test_exact_match_precedes_synonym_and_correction(self, user, user_client, is_friend):
        owner = create_friend(user) if is_friend else UserFactory()
        create_public_tag(owner=owner, title="Toffee", save_count=9)
        create_public_tag(owner=owner, title="Espresso", save_count=5)
        create_public_tag(owner=owner, title="Coffee", save_count=1)

        assert search_titles(user_client, "coffee") == ["Coffee", "Espresso", "Toffee"]

    def test_equal_matches_are_ordered_by_score(self, user_client):
        create_public_tag(title="Rated coffee", rating=5)
        create_public_tag(title="Saved coffee", save_count=3)

        assert search_titles(user_client, "coffee") == ["Saved coffee", "Rated coffee"]

    def test_popular_strangers_do_not_displace_own_and_friend_matches(self, user, user_client):
        popular_fields = {"save_count": 9, "search_vector": build_search_vector(["pizza"])}
        bulk_create_tags(UserFactory(), [popular_fields] * SEARCH_PAGE_SIZE)
        TagFactory(title="Own pizza", owner=user)
        TagFactory(title="Pizzeria", owner=create_friend(user), visibility=Visibility.FRIENDS)

        assert search_titles(user_client, "pizza")[:2] == ["Own pizza", "Pizzeria"]

    def test_pages_list_each_match_once_in_rank_order(self, user, user_client):
        expected_tags = []
        for owner in (user, UserFactory()):
            for word in ("pizza", "pizzeria"):
                fields = {"search_vector": build_search_vector([word])}
                field_sets = [fields | {"save_count": count} for count in range(35, 0, -1)]
                expected_tags += bulk_create_tags(owner, field_sets)

        tag_ids = fetch_all_ids(user_client, "/search", {"q": "pizza"})

        assert tag_ids == [str(tag.id) for tag in expected_tags]


@pytest.mark.parametrize(
    ("public_title", "private_note", "text"),
    [
        pytest.param("Pizzeria", "pizza", "piza", id="correction with synonyms"),
        pytest.param("Marchesi", "marcesi", "marcesi", id="the typed word"),
        pytest.param("Brera", "birra", "brirra", id="closer than the fallback's match"),
        pytest.param(
            "Navigli",
            " ".join(f"navig{first}{last}" for first in "abcdefghij" for last in "abcdefghij"),
            "navigaa",
            id="100 closer words",
        ),
    ],
)
def test_private_word_does_not_change_the_results_of_a_friend(
    user, user_client, public_title, private_note, text
):
    create_public_tag(title=public_title)
    titles_before = search_titles(user_client, text)

    TagFactory(owner=create_friend(user), visibility=Visibility.PRIVATE, note=private_note)

    assert search_titles(user_client, text) == titles_before == [public_title]
