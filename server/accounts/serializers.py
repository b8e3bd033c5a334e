from rest_framework import serializers


class UserSummarySerializer(serializers.Serializer):
    """Everything that one user may know about another."""

    id = serializers.UUIDField()
    handle = serializers.CharField()
    display_name = serializers.CharField()
    avatar_url = serializers.CharField(allow_null=True)
