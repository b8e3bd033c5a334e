from django.urls import path

from lists.views import ListCollectionView, ListDetailView, SaveCollectionView

urlpatterns = [
    path("lists", ListCollectionView.as_view()),
    path("lists/<uuid:list_id>", ListDetailView.as_view()),
    path("saves", SaveCollectionView.as_view()),
]
