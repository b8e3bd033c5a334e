from typing import Any

from django.contrib import admin
from django.contrib.admin.forms import AdminAuthenticationForm
from django.core.exceptions import ValidationError
from django.db.models import QuerySet
from django.forms import ModelForm
from django.http import HttpRequest
from rest_framework.exceptions import Throttled
from rest_framework.request import Request

from accounts.models import User
from accounts.throttling import enforce_rate_limits


class ThrottledLoginForm(AdminAuthenticationForm):
    request: HttpRequest

    def clean(self) -> dict[str, Any]:
        email = self.cleaned_data.get("username", "").lower()
        try:
            enforce_rate_limits(Request(self.request), action="login", email=email)
        except Throttled as error:
            raise ValidationError("Too many attempts. Please wait and try again.") from error
        return super().clean()


admin.site.login_form = ThrottledLoginForm


@admin.register(User)
class UserAdmin(admin.ModelAdmin):
    """Finds accounts and grants roles. Deactivation is an action of the report queue."""

    PROFILE_FIELDS = ["handle", "display_name", "email", "created_at", "is_active"]
    ROLE_FIELDS = ["is_staff", "is_superuser", "groups"]

    fieldsets = [
        ("Profile", {"fields": [*PROFILE_FIELDS]}),
        ("Roles", {"fields": [*ROLE_FIELDS]}),
    ]
    filter_horizontal = ["groups"]
    list_display = [*PROFILE_FIELDS, "is_staff"]
    list_filter = ["is_active", "is_staff"]
    ordering = ["-created_at"]
    search_fields = ["handle", "display_name", "email"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[User]:
        return super().get_queryset(request).filter(deleted_at=None)

    def get_readonly_fields(self, request: HttpRequest, obj: User | None = None) -> list[str]:
        if request.user.is_superuser:
            return self.PROFILE_FIELDS
        return [*self.PROFILE_FIELDS, *self.ROLE_FIELDS]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: User | None = None) -> bool:
        return False

    def save_model(self, request: HttpRequest, obj: User, form: ModelForm, change: bool) -> None:
        obj.save(update_fields=["is_staff", "is_superuser"])
