from django.urls import path

from sync.views import PullView

urlpatterns = [path("sync", PullView.as_view())]
