from typing import Any
from uuid import uuid4

from rest_framework import serializers

from accounts.models import Visibility
from common.fields import DeviceTimeField, LatitudeField, LongitudeField, NormalizedCharField
from search.taxonomy import SUBCATEGORY_LABELS_BY_CATEGORY
from tags.labels import normalize_labels
from tags.models import (
    MAX_ADDRESS_LENGTH,
    MAX_LABEL_COUNT,
    MAX_LABEL_LENGTH,
    MAX_NOTE_LENGTH,
    MAX_PHOTO_COUNT,
    MAX_TITLE_LENGTH,
    Category,
    VisitStatus,
)

CATEGORY_BY_SUBCATEGORY = {
    subcategory: category
    for category, subcategories in SUBCATEGORY_LABELS_BY_CATEGORY.items()
    for subcategory in subcategories
}


class TagUpdateSerializer(serializers.Serializer):
    """`lat` and `lng` change together, as do `category` and `subcategory`."""

    title = NormalizedCharField(max_length=MAX_TITLE_LENGTH, required=False)
    lat = LatitudeField(required=False)
    lng = LongitudeField(required=False)
    address = NormalizedCharField(max_length=MAX_ADDRESS_LENGTH, allow_blank=True, required=False)
    category = serializers.ChoiceField(Category.choices, required=False)
    subcategory = serializers.CharField(allow_null=True, required=False)
    labels = serializers.ListField(child=NormalizedCharField(), required=False)
    rating = serializers.IntegerField(min_value=1, max_value=5, allow_null=True, required=False)
    note = NormalizedCharField(max_length=MAX_NOTE_LENGTH, allow_blank=True, required=False)
    visibility = serializers.ChoiceField(Visibility.choices, required=False)
    visit_status = serializers.ChoiceField(VisitStatus.choices, required=False)
    photo_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_PHOTO_COUNT, required=False
    )
    updated_at = DeviceTimeField()

    def validate_labels(self, labels: list[str]) -> list[str]:
        # The limits apply after normalization, which can lengthen a label and shorten the list.
        labels = normalize_labels(labels)
        if len(labels) > MAX_LABEL_COUNT:
            message = f"Expected at most {MAX_LABEL_COUNT} labels, got {len(labels)}."
            raise serializers.ValidationError(message, code="too_many_labels")
        if any(len(label) > MAX_LABEL_LENGTH for label in labels):
            message = f"Expected at most {MAX_LABEL_LENGTH} characters in each label."
            raise serializers.ValidationError(message, code="max_length")
        return labels

    def validate_subcategory(self, subcategory: str | None) -> str | None:
        if subcategory is not None and subcategory not in CATEGORY_BY_SUBCATEGORY:
            message = f"Expected one of: {', '.join(CATEGORY_BY_SUBCATEGORY)}."
            raise serializers.ValidationError(message, code="invalid_choice")
        return subcategory

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("lat" in attrs) != ("lng" in attrs):
            raise serializers.ValidationError("Expected both lat and lng, or neither.")
        if subcategory := attrs.get("subcategory"):
            parent_category = CATEGORY_BY_SUBCATEGORY[subcategory]
            if attrs.setdefault("category", parent_category) != parent_category:
                message = f"{subcategory} requires the category {parent_category}."
                raise serializers.ValidationError({"subcategory": message})
        elif "category" in attrs:
            attrs["subcategory"] = None
        return attrs


class TagCreateSerializer(TagUpdateSerializer):
    """Repeating an `id` returns the stored tag unchanged."""

    id = serializers.UUIDField(source="tag_id", default=uuid4)
    title = NormalizedCharField(max_length=MAX_TITLE_LENGTH)
    lat = LatitudeField()
    lng = LongitudeField()
    created_at = DeviceTimeField()


class PhotoUploadSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="photo_id", default=uuid4)
    file = serializers.FileField()
