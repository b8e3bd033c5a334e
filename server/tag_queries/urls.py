from django.urls import path

from tag_queries.views import FeedView, NearTagsView, PopularTagsView, SearchView, TagCollectionView

urlpatterns = [
    path("search", SearchView.as_view()),
    path("tags", TagCollectionView.as_view()),
    path("tags/feed", FeedView.as_view()),
    path("tags/near", NearTagsView.as_view()),
    path("tags/popular", PopularTagsView.as_view()),
]
