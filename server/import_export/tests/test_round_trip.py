from collections import Counter
from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from accounts.models import Visibility
from accounts.tests.factories import UserFactory
from common.text import normalize_text
from import_export.exporters.responses import EXPORT_FORMATS
from import_export.tests.helpers import import_file
from lists.models import TagList
from lists.tests.factories import SaveFactory, TagListFactory
from tags.labels import normalize_labels
from tags.models import Category, Tag, VisitStatus
from tags.request_serializers import CATEGORY_BY_SUBCATEGORY
from tags.tests.factories import TagFactory

pytestmark = pytest.mark.django_db


def build_text_strategy(max_size):
    characters = st.characters(codec="utf-8", exclude_characters="\0")
    return st.text(characters, min_size=1, max_size=max_size).map(normalize_text).filter(bool)


TAG_STRATEGIES = {
    "title": st.just("Repeated title") | build_text_strategy(25),
    "lat": st.just(0) | st.floats(-90, 90),
    "lng": st.just(0) | st.floats(-180, 180),
    "address": build_text_strategy(40),
    "note": st.just("") | build_text_strategy(200),
    "labels": st.lists(build_text_strategy(8), max_size=10).map(normalize_labels),
    "rating": st.none() | st.integers(1, 5),
    "visit_status": st.sampled_from(VisitStatus.values),
    "visibility": st.sampled_from(Visibility.values),
    "created_at": st.timedeltas(timedelta(0), timedelta(days=9_000)).map(
        lambda offset: datetime(2000, 1, 1, tzinfo=UTC) + offset
    ),
}
CATEGORY_VALUES = [
    *({"category": category, "subcategory": None} for category in Category.values),
    *({"category": value, "subcategory": key} for key, value in CATEGORY_BY_SUBCATEGORY.items()),
]
TAG_VALUES = st.builds(
    dict.__or__, st.fixed_dictionaries(TAG_STRATEGIES), st.sampled_from(CATEGORY_VALUES)
)
LIST_VALUES = st.fixed_dictionaries(
    {
        "name": st.just("Repeated name") | build_text_strategy(20),
        "description": st.none() | build_text_strategy(100),
        "visibility": st.sampled_from(Visibility.values),
    }
)
TAG_INDEXES = st.lists(st.integers(0, 5), unique=True)


def describe_tag(tag):
    values = (getattr(tag, name) for name in [*TAG_STRATEGIES, "category", "subcategory"])
    return tuple(tuple(value) if isinstance(value, list) else value for value in values)


def describe_list(tag_list):
    tags = tuple(describe_tag(save.tag) for save in tag_list.saves.order_by("sort_index"))
    return tag_list.name, tag_list.description, tags


def describe_account(owner):
    tags = Counter(map(describe_tag, Tag.objects.filter(owner=owner)))
    return tags, Counter(map(describe_list, TagList.objects.filter(owner=owner)))


def copy_account(owner, format_name, recipient):
    content = b"".join(EXPORT_FORMATS[format_name].generate_chunks(owner))
    import_file(recipient, content, f"export.{format_name}", Visibility.PUBLIC)
    return recipient


@settings(max_examples=50, deadline=None, suppress_health_check=[HealthCheck.too_slow])
@given(st.lists(TAG_VALUES, max_size=6), st.lists(st.tuples(LIST_VALUES, TAG_INDEXES), max_size=3))
def test_geojson_export_imports_as_the_same_tags_and_ordered_lists(all_tag_values, all_lists):
    owner = UserFactory()
    tags = [TagFactory(owner=owner, **values) for values in all_tag_values]
    for list_values, tag_indexes in all_lists:
        tag_list = TagListFactory(owner=owner, **list_values)
        for tag in [tags[index] for index in tag_indexes if index < len(tags)]:
            SaveFactory(tag_list=tag_list, tag=tag)

    recipient = copy_account(owner, "geojson", UserFactory())

    assert describe_account(recipient) == describe_account(owner)


@pytest.fixture
def owner(user):
    tag = TagFactory(
        owner=user,
        title="Fish & Chips <3",
        address='1 "Quay" Side',
        note="=Cash only;-)\n<b>Queue</b> &amp; wait",
        labels=["late night", "c#"],
        rating=4,
        category="restaurant",
        subcategory="street_food",
        visit_status="planned",
    )
    SaveFactory(tag=tag, tag_list=TagListFactory(owner=user, name="Bars/Cafés: 2025"))
    SaveFactory(tag=tag, tag_list=TagListFactory(owner=user, name="Seaside"))
    TagFactory(owner=user, title="In no list", address="Milan")
    return user


@pytest.mark.parametrize("format_name", EXPORT_FORMATS)
def test_special_characters_survive_each_format(owner, format_name):
    recipient = copy_account(owner, format_name, UserFactory())

    assert describe_account(recipient) == describe_account(owner)


@pytest.mark.parametrize("format_name", EXPORT_FORMATS)
def test_importing_an_export_into_its_own_account_adds_nothing(owner, format_name):
    expected_description = describe_account(owner)

    copy_account(owner, format_name, recipient=owner)

    assert describe_account(owner) == expected_description


def test_private_list_stays_private_when_the_import_is_public(owner):
    recipient = copy_account(owner, "geojson", UserFactory())

    assert {tag_list.visibility for tag_list in TagList.objects.filter(owner=recipient)} == {
        "private"
    }
