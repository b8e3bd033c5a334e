from rest_framework import serializers

from accounts.serializers import UserSummarySerializer
from common.pagination import PageSerializer
from friendships.models import FriendshipStatus


class FriendshipSerializer(serializers.Serializer):
    """A friendship or a friend request, as the requesting user sees it."""

    id = serializers.UUIDField()
    from_id = serializers.UUIDField()
    to_id = serializers.UUIDField()
    status = serializers.ChoiceField(FriendshipStatus.choices)
    other_user = UserSummarySerializer()
    created_at = serializers.DateTimeField()


class FriendshipPageSerializer(PageSerializer):
    results = FriendshipSerializer(many=True)


class FriendshipCreateSerializer(serializers.Serializer):
    to_id = serializers.UUIDField()


class FriendshipUpdateSerializer(serializers.Serializer):
    status = serializers.ChoiceField(FriendshipStatus.choices)

    def validate_status(self, status: str) -> str:
        if status == FriendshipStatus.PENDING:
            raise serializers.ValidationError(
                'Expected "accepted" or "declined".', code="invalid_choice"
            )
        return status


class UserSearchSerializer(serializers.Serializer):
    handle = serializers.CharField(max_length=100)

    def validate_handle(self, handle: str) -> str:
        normalized_handle = handle.removeprefix("@").lower()
        if not normalized_handle:
            raise serializers.ValidationError('Expected a character after "@".', code="blank")
        return normalized_handle


class UserSummaryPageSerializer(PageSerializer):
    results = UserSummarySerializer(many=True)


class BlockSerializer(serializers.Serializer):
    user = UserSummarySerializer(source="blocked_user")
    created_at = serializers.DateTimeField()


class BlockPageSerializer(PageSerializer):
    results = BlockSerializer(many=True)


class BlockCreateSerializer(serializers.Serializer):
    user_id = serializers.UUIDField()
