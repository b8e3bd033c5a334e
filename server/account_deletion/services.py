from allauth.account.models import EmailAddress
from django.db import transaction
from django.utils import timezone

from accounts.models import MagicLink, User
from accounts.users import lock_active_user
from friendships.visibility import load_viewer
from lists.save_counts import recount_saves_of_user_on_commit
from realtime.notifications import Topic, notify_users


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Hide the content of `user`, revoke their credentials and free their address and handle.

    `purge_account` erases the rows and files later.
    """
    user = lock_active_user(user.id)
    user.sessions.all().delete()
    MagicLink.objects.filter(email=user.email).delete()
    EmailAddress.objects.filter(user=user).delete()

    user.is_active = False
    user.deleted_at = timezone.now()
    # Neither placeholder passes validation, so no other account can hold it.
    user.email = f"deleted-{user.id.hex}"
    user.handle = f"deleted-{user.id.hex[:16]}"
    user.set_unusable_password()
    user.save(update_fields=["is_active", "deleted_at", "email", "handle", "password"])

    recount_saves_of_user_on_commit(user.id)
    friend_ids = load_viewer(user.id).friend_ids
    notify_users(friend_ids, Topic.FRIENDSHIPS)
    notify_users(friend_ids, Topic.FRIEND_CONTENT)
    # The user's other devices then pull, get 401 and show Sign-in.
    notify_users([user.id], Topic.OWN_CONTENT)
