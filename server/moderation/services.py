from uuid import UUID

from django.shortcuts import get_object_or_404

from accounts.models import User
from friendships.selectors import get_visible_users
from friendships.visibility import Viewer, load_viewer
from moderation.models import CONTENT_MODELS, Report, ReportTargetType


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


def _get_reported_user_id(viewer: Viewer, target_type: str, target_id: UUID) -> UUID:
    if target_type == ReportTargetType.USER:
        return get_object_or_404(get_visible_users(viewer), id=target_id).id
    visible_records = CONTENT_MODELS[target_type].objects.filter_visible_to(viewer)
    return get_object_or_404(visible_records, id=target_id).owner_id
