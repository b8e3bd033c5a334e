from django.urls import path

from tags.views import TagDetailView

urlpatterns = [path("tags/<uuid:tag_id>", TagDetailView.as_view())]
