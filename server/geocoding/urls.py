from django.urls import path

from geocoding.views import AddressView, PlaceSearchView

urlpatterns = [
    path("geo/reverse", AddressView.as_view()),
    path("geo/search", PlaceSearchView.as_view()),
]
