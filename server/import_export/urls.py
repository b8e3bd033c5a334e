from django.urls import path

from import_export.views import (
    ExportView,
    ImportCollectionView,
    ImportConfirmationView,
    ImportDetailView,
)

urlpatterns = [
    path("exports/<str:export_format>", ExportView.as_view()),
    path("imports", ImportCollectionView.as_view()),
    path("imports/<uuid:import_id>", ImportDetailView.as_view()),
    path("imports/<uuid:import_id>/confirm", ImportConfirmationView.as_view()),
]
