from django.contrib import admin
from django.urls import include, path

urlpatterns = [
    path("admin/", admin.site.urls),
    path("", include("account_deletion.urls")),
    path("", include("accounts.urls")),
    path("", include("app_links.urls")),
    path("", include("common.urls")),
    path("", include("friendships.urls")),
    path("", include("geocoding.urls")),
    path("", include("import_export.urls")),
    path("", include("lists.urls")),
    path("", include("moderation.urls")),
    path("", include("sync.urls")),
    path("", include("tag_queries.urls")),
    path("", include("tags.urls")),
]

handler400 = "common.errors.render_bad_request"
handler404 = "common.errors.render_not_found"
handler500 = "common.errors.render_server_error"
