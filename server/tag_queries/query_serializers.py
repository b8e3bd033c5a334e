"""Query parameters of the reads."""

from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from common.fields import BboxField, LatitudeField, LongitudeField, NormalizedCharField
from common.pagination import CreationCursorField
from search.taxonomy import SUBCATEGORY_LABELS_BY_CATEGORY
from tag_queries.feed import FeedSegment
from tag_queries.keyword_search import MAX_SEARCH_RESULT_COUNT
from tag_queries.near import DEFAULT_RADIUS_METERS, WIDENED_RADIUS_METERS, NearCursor
from tag_queries.scope import OwnerScope
from tags.models import Category, VisitStatus

MAX_QUERY_LENGTH = 200


@extend_schema_field(str)
class NearCursorField(serializers.Field):
    default_error_messages = CreationCursorField.default_error_messages

    def to_internal_value(self, data: str) -> NearCursor:
        try:
            radius_text, distance_text, id_text = data.split("_")
            cursor = NearCursor(int(radius_text), float(distance_text), UUID(id_text))
        except ValueError:
            self.fail("invalid")
        has_valid_radius = cursor.radius_meters in (DEFAULT_RADIUS_METERS, WIDENED_RADIUS_METERS)
        if not (has_valid_radius and 0 <= cursor.distance_meters <= cursor.radius_meters):
            self.fail("invalid")
        return cursor


@extend_schema_field(str)
class SearchCursorField(serializers.Field):
    """The number of results to skip."""

    default_error_messages = CreationCursorField.default_error_messages

    def to_internal_value(self, data: str) -> int:
        try:
            offset = int(data)
        except ValueError:
            self.fail("invalid")
        if not 0 <= offset < MAX_SEARCH_RESULT_COUNT:
            self.fail("invalid")
        return offset


class TagFilterSerializer(serializers.Serializer):
    category = serializers.ChoiceField(Category.choices, required=False)
    subcategory = serializers.CharField(required=False)
    visit_status = serializers.ChoiceField(VisitStatus.choices, required=False)
    owner_scope = serializers.ChoiceField(
        OwnerScope.choices, required=False, help_text="`others` is everyone but the caller."
    )

    def validate_subcategory(self, subcategory: str) -> str:
        if not any(subcategory in labels for labels in SUBCATEGORY_LABELS_BY_CATEGORY.values()):
            raise serializers.ValidationError(
                "Expected a subcategory id of the taxonomy.", code="invalid_choice"
            )
        return subcategory


class ViewportQuerySerializer(TagFilterSerializer):
    bbox = BboxField()


class NearQuerySerializer(TagFilterSerializer):
    lat = LatitudeField()
    lng = LongitudeField()
    cursor = NearCursorField(required=False)


class FeedQuerySerializer(TagFilterSerializer):
    segment = serializers.ChoiceField(FeedSegment.choices, required=False)
    owner_id = serializers.UUIDField(required=False)
    lat = LatitudeField(required=False)
    lng = LongitudeField(required=False)
    cursor = CreationCursorField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "segment" not in attrs and "owner_id" not in attrs:
            raise serializers.ValidationError(
                {"segment": "Required when ownerId is absent."}, code="required"
            )
        missing_names = [name for name in ("lat", "lng") if name not in attrs]
        if attrs.get("segment") == FeedSegment.NEARBY and missing_names:
            raise serializers.ValidationError(
                dict.fromkeys(missing_names, "Required when segment is nearby."), code="required"
            )
        return attrs


class SearchQuerySerializer(TagFilterSerializer):
    q = NormalizedCharField(max_length=MAX_QUERY_LENGTH, help_text="Keywords, without the place.")
    bbox = BboxField(required=False)
    cursor = SearchCursorField(required=False)
