from rest_framework import serializers

from accounts.models import Visibility
from accounts.serializers import UserSummarySerializer
from common.pagination import PageSerializer
from tags.serializers import TagRepresentationsField, TagSerializer


class TagListSerializer(serializers.Serializer):
    """A list whose tags, count and cover are those that the caller may read."""

    id = serializers.UUIDField(source="tag_list.id")
    owner_id = serializers.UUIDField(source="tag_list.owner_id")
    owner = UserSummarySerializer(source="tag_list.owner")
    name = serializers.CharField(source="tag_list.name")
    description = serializers.CharField(source="tag_list.description", allow_null=True)
    visibility = serializers.ChoiceField(Visibility.choices, source="tag_list.visibility")
    tag_ids = serializers.ListField(child=serializers.UUIDField())
    tag_count = serializers.IntegerField()
    unavailable_tag_count = serializers.IntegerField()
    cover_photo_url = serializers.CharField(allow_null=True)
    created_at = serializers.DateTimeField(source="tag_list.created_at")
    updated_at = serializers.DateTimeField(source="tag_list.updated_at")


class TagListDetailSerializer(TagListSerializer):
    tags = TagRepresentationsField()


class TagListPageSerializer(PageSerializer):
    results = TagListSerializer(many=True)


class SaveSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    user_id = serializers.UUIDField(source="tag_list.owner_id")
    list_id = serializers.UUIDField(source="tag_list_id")
    tag_id = serializers.UUIDField()
    saved_at = serializers.DateTimeField(source="created_at")
    tag = TagSerializer()


class SavePageSerializer(PageSerializer):
    results = SaveSerializer(many=True)
