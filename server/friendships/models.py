import uuid
from typing import Self

from django.db import models
from django.db.models import F, Q
from django.db.models.functions import Greatest, Least
from django.utils import timezone

from accounts.models import User


class FriendshipStatus(models.TextChoices):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"


class FriendshipQuerySet(models.QuerySet["Friendship"]):
    def filter_between(self, first_user_id: uuid.UUID, second_user_id: uuid.UUID) -> Self:
        user_ids = [first_user_id, second_user_id]
        return self.filter(from_user_id__in=user_ids, to_user_id__in=user_ids)


class Friendship(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    from_user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    to_user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    status = models.CharField(choices=FriendshipStatus.choices, default=FriendshipStatus.PENDING)
    created_at = models.DateTimeField(default=timezone.now)

    objects = FriendshipQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                Least("from_user", "to_user"),
                Greatest("from_user", "to_user"),
                name="friendship_unique_pair",
            ),
            models.CheckConstraint(
                name="friendship_distinct_users", condition=~Q(from_user=F("to_user"))
            ),
        ]

    def __str__(self) -> str:
        return f"Friendship from {self.from_user_id} to {self.to_user_id}"


class RequestCooldown(models.Model):
    """After a decline, requests from `from_user` do not reach `to_user` until `expires_at`.

    It is not a column of Friendship, because the sender can delete that row by cancelling.
    """

    from_user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    to_user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="cooldown_unique_pair", fields=["from_user", "to_user"])
        ]

    def __str__(self) -> str:
        return f"Request cooldown from {self.from_user_id} to {self.to_user_id}"


class Block(models.Model):
    blocker = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    blocked_user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="block_unique_pair", fields=["blocker", "blocked_user"]),
            models.CheckConstraint(
                name="block_distinct_users", condition=~Q(blocker=F("blocked_user"))
            ),
        ]

    def __str__(self) -> str:
        return f"Block of {self.blocked_user_id} by {self.blocker_id}"
