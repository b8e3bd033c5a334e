from datetime import UTC, datetime

from common.renderers import CamelCaseJSONRenderer


def test_nested_keys_are_converted_and_values_are_not():
    body = CamelCaseJSONRenderer().render({"tag_list": [{"visit_status": "old_town"}]})

    assert body == b'{"tagList":[{"visitStatus":"old_town"}]}'


def test_datetime_has_the_format_of_a_serializer_field():
    body = CamelCaseJSONRenderer().render([datetime(2025, 4, 12, 9, 30, tzinfo=UTC)])

    assert body == b'["2025-04-12T09:30:00Z"]'
