from django.urls import path

from friendships.avatar_views import AvatarDownloadView
from friendships.views import (
    BlockCollectionView,
    BlockDetailView,
    FriendshipCollectionView,
    FriendshipDetailView,
    UserSearchView,
)

urlpatterns = [
    path("blocks", BlockCollectionView.as_view()),
    path("blocks/<uuid:user_id>", BlockDetailView.as_view()),
    path("friendships", FriendshipCollectionView.as_view()),
    path("friendships/<uuid:friendship_id>", FriendshipDetailView.as_view()),
    path("users", UserSearchView.as_view()),
    path("users/<uuid:user_id>/avatar/<str:version>", AvatarDownloadView.as_view()),
]
