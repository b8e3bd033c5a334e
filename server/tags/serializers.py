"""Response serializers. They declare no limits, so the app accepts whatever the server stored."""

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from accounts.models import Visibility
from accounts.serializers import UserSummarySerializer
from tags.models import Category, VisitStatus


class PhotoSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    url = serializers.CharField()
    thumbnail_url = serializers.CharField()
    feed_url = serializers.CharField()
    width = serializers.IntegerField()
    height = serializers.IntegerField()


class TagCardFieldsSerializer(serializers.Serializer):
    """The fields that the map read and the full tag have in common."""

    id = serializers.UUIDField()
    owner_id = serializers.UUIDField()
    title = serializers.CharField()
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    address = serializers.CharField()
    city = serializers.CharField(allow_null=True)
    category = serializers.ChoiceField(Category.choices)
    subcategory = serializers.CharField(allow_null=True)
    labels = serializers.ListField(child=serializers.CharField())
    rating = serializers.IntegerField(allow_null=True)
    visibility = serializers.ChoiceField(Visibility.choices)
    visit_status = serializers.ChoiceField(VisitStatus.choices)
    save_count = serializers.IntegerField()


class TagSerializer(TagCardFieldsSerializer):
    owner = UserSummarySerializer()
    country = serializers.CharField(allow_null=True)
    note = serializers.CharField()
    photos = PhotoSerializer(many=True)
    created_at = serializers.DateTimeField()
    updated_at = serializers.DateTimeField()


class TagPinSerializer(TagCardFieldsSerializer):
    thumbnail_url = serializers.CharField(allow_null=True)


@extend_schema_field(TagSerializer(many=True))
class TagRepresentationsField(serializers.Field):
    """Passes the result of `load_tag_representations` through unchanged."""

    def to_representation(self, value: list[dict[str, Any]]) -> list[dict[str, Any]]:
        return value
