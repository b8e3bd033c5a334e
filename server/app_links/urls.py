from django.urls import path

from app_links import views

urlpatterns = [
    path(".well-known/apple-app-site-association", views.render_ios_association),
    path(".well-known/assetlinks.json", views.render_android_association),
    path("magic/<slug:token>", views.render_magic_link_page),
    path("share/lists/<uuid:list_id>", views.render_shared_list_page),
    path("share/tags/<uuid:tag_id>", views.render_shared_tag_page),
]
