from django.urls import path

from account_deletion.views import DeletableCurrentUserView

urlpatterns = [path("me", DeletableCurrentUserView.as_view())]
