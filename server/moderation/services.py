from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from accounts.models import User
from friendships.record_writes import lock_owner
from friendships.selectors import get_visible_users
from friendships.visibility import Viewer, load_viewer
from lists.save_counts import recount_saves_of_user_on_commit
from moderation.models import CONTENT_MODELS, Report, ReportTargetType
from realtime.notifications import Topic, notify_users


def create_report(
    *, reporter: User, target_type: str, target_id: UUID, reason: str, note: str
) -> None:
    """Queue a report of a target that `reporter` may read, replacing their open report of it."""
    reported_user_id = _get_reported_user_id(load_viewer(reporter.id), target_type, target_id)
    Report.objects.update_or_create(
        reporter=reporter,
        target_type=target_type,
        target_id=target_id,
        is_open=True,
        defaults={"reported_user_id": reported_user_id, "reason": reason, "note": note},
    )


@transaction.atomic
def set_content_hidden(*, report: Report, is_hidden: bool) -> None:
    """Hide the reported tag or list from everyone but its owner, or show it again."""
    # An edit by the owner saves every column, so a concurrent one would undo this update.
    lock_owner(report.reported_user_id)
    records = CONTENT_MODELS[report.target_type].objects.filter(id=report.target_id)
    records.update(is_hidden_by_staff=is_hidden)
    notify_users(load_viewer(report.reported_user_id).friend_ids, Topic.FRIEND_CONTENT)


@transaction.atomic
def set_user_active(*, user_id: UUID, is_active: bool) -> None:
    """Deactivate `user_id`, which hides their content and refuses their sessions, or undo that.

    A deleted account stays inactive.
    """
    User.objects.filter(id=user_id, deleted_at=None).update(is_active=is_active)
    recount_saves_of_user_on_commit(user_id)
    affected_user_ids = [user_id, *load_viewer(user_id).friend_ids]
    notify_users(affected_user_ids, Topic.FRIENDSHIPS)
    notify_users(affected_user_ids, Topic.FRIEND_CONTENT)


def _get_reported_user_id(viewer: Viewer, target_type: str, target_id: UUID) -> UUID:
    if target_type == ReportTargetType.USER:
        return get_object_or_404(get_visible_users(viewer), id=target_id).id
    visible_records = CONTENT_MODELS[target_type].objects.filter_visible_to(viewer)
    return get_object_or_404(visible_records, id=target_id).owner_id
