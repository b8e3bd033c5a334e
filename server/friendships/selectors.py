from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import Q, QuerySet

from accounts.models import User
from friendships.models import Block, Friendship, FriendshipStatus
from friendships.visibility import Viewer

MAX_USER_RESULT_COUNT = 20


@dataclass(frozen=True)
class VisibleFriendship:
    """A friendship or a friend request, as one of its two users may see it."""

    id: UUID
    from_id: UUID
    to_id: UUID
    status: str
    other_user: User
    created_at: datetime


def build_visible_friendship(friendship: Friendship, user: User) -> VisibleFriendship:
    """Describe `friendship` to `user`. To its sender, a declined request is still pending."""
    is_sender = friendship.from_user_id == user.id
    is_declined = friendship.status == FriendshipStatus.DECLINED
    return VisibleFriendship(
        id=friendship.id,
        from_id=friendship.from_user_id,
        to_id=friendship.to_user_id,
        status=FriendshipStatus.PENDING if is_sender and is_declined else friendship.status,
        other_user=friendship.to_user if is_sender else friendship.from_user,
        created_at=friendship.created_at,
    )


def list_friendships(user: User) -> list[VisibleFriendship]:
    """Return the friends and requests of `user`, newest first, except those that they declined."""
    is_received = Q(to_user=user) & ~Q(status=FriendshipStatus.DECLINED)
    friendships = (
        Friendship.objects.filter(Q(from_user=user) | is_received)
        .filter(from_user__is_active=True, to_user__is_active=True)
        .select_related("from_user", "to_user")
        .order_by("-created_at")
    )
    return [build_visible_friendship(friendship, user) for friendship in friendships]


def list_blocks(blocker: User) -> list[Block]:
    blocks = Block.objects.filter(blocker=blocker, blocked_user__is_active=True)
    return list(blocks.select_related("blocked_user").order_by("-created_at"))


def get_visible_users(viewer: Viewer) -> QuerySet[User]:
    """Return the other users whom `viewer` may find, send a request to, block or report."""
    return User.objects.filter(is_active=True).exclude(id__in=[viewer.id, *viewer.blocked_user_ids])


def search_users(*, viewer: Viewer, handle: str) -> list[User]:
    """Return the users whose handle starts with `handle`. An exact match sorts first."""
    matching_users = get_visible_users(viewer).filter(handle__startswith=handle)
    return list(matching_users.order_by("handle")[:MAX_USER_RESULT_COUNT])
