from accounts.models import Visibility
from lists.models import TagList
from moderation.models import CONTENT_MODELS, Report, ReportTargetType
from tags.models import PhotoSize, Tag


def find_reported_content(report: Report) -> Tag | TagList | None:
    """Return the reported tag or list, unless its owner has deleted it or made it Private."""
    if report.target_type == ReportTargetType.USER:
        return None
    records = CONTENT_MODELS[report.target_type].objects.filter(id=report.target_id)
    return records.exclude(visibility=Visibility.PRIVATE).first()


def list_reported_image_paths(report: Report) -> list[str]:
    """Return the storage paths of the reported tag's photos, or of the reported user's avatar."""
    if report.target_type == ReportTargetType.USER:
        avatar_path = report.reported_user.avatar.name
        return [avatar_path] if avatar_path else []
    content = find_reported_content(report)
    if not isinstance(content, Tag):
        return []
    return [photo.get_file_path(PhotoSize.FEED) for photo in content.photos.all()]
