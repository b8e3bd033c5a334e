from django.urls import path

from moderation.views import ReportCollectionView

urlpatterns = [path("reports", ReportCollectionView.as_view())]
