from uuid import uuid4

from rest_framework import serializers

from accounts.models import Visibility
from common.fields import DeviceTimeField, NormalizedCharField
from common.pagination import CreationCursorField
from lists.models import MAX_LIST_DESCRIPTION_LENGTH, MAX_LIST_NAME_LENGTH, MAX_LIST_TAG_COUNT


class ListFieldsSerializer(serializers.Serializer):
    description = NormalizedCharField(
        max_length=MAX_LIST_DESCRIPTION_LENGTH, allow_blank=True, allow_null=True, required=False
    )
    visibility = serializers.ChoiceField(Visibility.choices, required=False)
    updated_at = DeviceTimeField()


class ListCreateSerializer(ListFieldsSerializer):
    """Repeating an `id` returns the stored list unchanged."""

    id = serializers.UUIDField(source="list_id", default=uuid4)
    name = NormalizedCharField(max_length=MAX_LIST_NAME_LENGTH)
    created_at = DeviceTimeField()


class ListUpdateSerializer(ListFieldsSerializer):
    """`tagIds` only orders the list. Saves add and remove tags."""

    name = NormalizedCharField(max_length=MAX_LIST_NAME_LENGTH, required=False)
    tag_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_LIST_TAG_COUNT, required=False
    )


class ListQuerySerializer(serializers.Serializer):
    owner_scope = serializers.ChoiceField(["mine", "friends"], default="mine")
    owner_id = serializers.UUIDField(default=None, help_text="Takes precedence over ownerScope.")
    cursor = CreationCursorField()


class SaveKeySerializer(serializers.Serializer):
    list_id = serializers.UUIDField()
    tag_id = serializers.UUIDField()


class SaveCreateSerializer(SaveKeySerializer):
    """With an `id`, a delayed repeat of the request cannot restore a removed save."""

    id = serializers.UUIDField(source="save_id", default=uuid4)


class SaveDeleteSerializer(SaveKeySerializer):
    save_id = serializers.UUIDField(
        default=None, help_text="A later create or removal with this id has no effect."
    )


class SaveQuerySerializer(serializers.Serializer):
    owner_scope = serializers.ChoiceField(
        ["others"], default=None, help_text="Leaves out the saves of the caller's own tags."
    )
    list_id = serializers.UUIDField(default=None)
    tag_id = serializers.UUIDField(default=None)
    cursor = CreationCursorField()
