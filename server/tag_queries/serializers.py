from rest_framework import serializers

from common.pagination import PageSerializer
from tags.serializers import TagPinSerializer, TagSerializer


class TagPinPageSerializer(PageSerializer):
    results = TagPinSerializer(many=True)
    is_truncated = serializers.BooleanField(
        help_text="True when results is a sample, so that cluster counts are lower bounds."
    )


class TagPageSerializer(PageSerializer):
    results = TagSerializer(many=True)


class NearTagPageSerializer(TagPageSerializer):
    radius_meters = serializers.IntegerField()
