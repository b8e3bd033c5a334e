from rest_framework import serializers

from accounts.serializers import CurrentUserSerializer
from lists.serializers import TagListSerializer
from tags.serializers import TagRepresentationsField


class PullQuerySerializer(serializers.Serializer):
    cursor = serializers.RegexField(
        r"^[0-9]{1,18}$", default="0", help_text="The nextCursor value of the previous pull."
    )


class ChangePageSerializer(serializers.Serializer):
    tags = TagRepresentationsField()
    lists = TagListSerializer(many=True)
    deleted_tag_ids = serializers.ListField(child=serializers.UUIDField())
    deleted_list_ids = serializers.ListField(child=serializers.UUIDField())
    user = CurrentUserSerializer()
    next_cursor = serializers.CharField()
    has_more = serializers.BooleanField()
