from django.urls import path

from tags.views import PhotoDetailView, PhotoFileView, PhotoUploadView, TagDetailView

urlpatterns = [
    path("tags/<uuid:tag_id>", TagDetailView.as_view()),
    path("photos", PhotoUploadView.as_view()),
    path("photos/<uuid:photo_id>", PhotoDetailView.as_view()),
    path("photos/<uuid:photo_id>/<slug:size>", PhotoFileView.as_view()),
]
