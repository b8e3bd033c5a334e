from django.contrib import admin
from django.core.exceptions import PermissionDenied
from django.db.models import QuerySet
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from django.urls import URLPattern, path, reverse
from django.utils.html import format_html_join

from common.images import build_jpeg_response
from moderation.models import Report, ReportTargetType
from moderation.selectors import find_reported_content, list_reported_image_paths
from moderation.services import set_content_hidden, set_user_active
from tags.models import Tag


@admin.register(Report)
class ReportAdmin(admin.ModelAdmin):
    actions = [
        "close_reports",
        "hide_content",
        "restore_content",
        "deactivate_users",
        "reactivate_users",
    ]
    list_display = ["created_at", "target_type", "reported_user", "reason", "note", "is_open"]
    list_filter = ["is_open", "target_type", "reason"]
    list_select_related = ["reported_user"]
    ordering = ["-is_open", "created_at"]
    search_fields = ["reported_user__handle"]
    readonly_fields = [
        "created_at",
        "reporter",
        "reason",
        "note",
        "target_type",
        "target_id",
        "reported_user",
        "get_text",
        "render_images",
    ]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def get_urls(self) -> list[URLPattern]:
        image_view = self.admin_site.admin_view(self.serve_image)
        image_url = path("<int:report_id>/images/<int:index>", image_view, name="report_image")
        return [image_url, *super().get_urls()]

    def serve_image(self, request: HttpRequest, report_id: int, index: int) -> HttpResponse:
        if not self.has_view_permission(request):
            raise PermissionDenied
        image_paths = list_reported_image_paths(get_object_or_404(Report, id=report_id))
        if index >= len(image_paths):
            raise Http404
        return build_jpeg_response(image_paths[index])

    @admin.display(description="Text")
    def get_text(self, report: Report) -> str:
        if report.target_type == ReportTargetType.USER:
            return report.reported_user.display_name
        content = find_reported_content(report)
        if content is None:
            return "The owner has deleted this content or made it Private."
        if isinstance(content, Tag):
            lines = [content.title, content.address, ", ".join(content.labels), content.note]
        else:
            lines = [content.name, content.description or ""]
        return "\n".join(line for line in lines if line)

    @admin.display(description="Images")
    def render_images(self, report: Report) -> str:
        image_urls = [
            (reverse("admin:report_image", args=[report.id, index]),)
            for index in range(len(list_reported_image_paths(report)))
        ]
        return format_html_join(" ", '<img src="{}" alt="Reported image" height="240">', image_urls)

    @admin.action(description="Close without action", permissions=["change"])
    def close_reports(self, request: HttpRequest, reports: QuerySet[Report]) -> None:
        closed_count = reports.filter(is_open=True).update(is_open=False)
        self.message_user(request, f"Reports closed: {closed_count}.")

    @admin.action(description="Hide the reported tags and lists", permissions=["change"])
    def hide_content(self, request: HttpRequest, reports: QuerySet[Report]) -> None:
        content_reports = list(reports.exclude(target_type=ReportTargetType.USER))
        for report in content_reports:
            set_content_hidden(report=report, is_hidden=True)
            self._record_action(request, report, f"Hid {report.target_type} {report.target_id}.")
        target_ids = [report.target_id for report in content_reports]
        self.close_reports(request, Report.objects.filter(target_id__in=target_ids))

    @admin.action(description="Show the reported tags and lists again", permissions=["change"])
    def restore_content(self, request: HttpRequest, reports: QuerySet[Report]) -> None:
        for report in reports.exclude(target_type=ReportTargetType.USER):
            set_content_hidden(report=report, is_hidden=False)
            self._record_action(
                request, report, f"Restored {report.target_type} {report.target_id}."
            )

    @admin.action(description="Deactivate the reported users", permissions=["change"])
    def deactivate_users(self, request: HttpRequest, reports: QuerySet[Report]) -> None:
        # Without the filter, a moderator could lock an administrator out of this site.
        user_reports = list(reports.filter(reported_user__is_staff=False))
        for report in user_reports:
            set_user_active(user_id=report.reported_user_id, is_active=False)
            self._record_action(request, report, f"Deactivated user {report.reported_user_id}.")
        user_ids = [report.reported_user_id for report in user_reports]
        self.close_reports(request, Report.objects.filter(reported_user_id__in=user_ids))

    @admin.action(description="Reactivate the reported users", permissions=["change"])
    def reactivate_users(self, request: HttpRequest, reports: QuerySet[Report]) -> None:
        for report in reports.filter(reported_user__is_staff=False, reported_user__deleted_at=None):
            set_user_active(user_id=report.reported_user_id, is_active=True)
            self._record_action(request, report, f"Reactivated user {report.reported_user_id}.")

    def _record_action(self, request: HttpRequest, report: Report, message: str) -> None:
        self.log_change(request, report, message)
        self.message_user(request, message)
