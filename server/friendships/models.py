import uuid

from django.db import models
from django.db.models import F, Q
from django.db.models.functions import Greatest, Least
from django.utils import timezone

from accounts.models import User


class FriendshipStatus(models.TextChoices):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"


class Friendship(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    from_user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    to_user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    status = models.CharField(choices=FriendshipStatus.choices, default=FriendshipStatus.PENDING)
    created_at = models.DateTimeField(default=timezone.now)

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
