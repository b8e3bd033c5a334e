from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from common.geometry import Coordinates
from geocoding.forward import search_places
from geocoding.reverse import find_addresses
from geocoding.serializers import (
    AddressSerializer,
    CoordinatesSerializer,
    PlaceQuerySerializer,
    PlaceResultsSerializer,
)


class PlaceSearchView(APIView):
    @extend_schema(
        operation_id="searchPlaces",
        parameters=[PlaceQuerySerializer],
        responses=PlaceResultsSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        serializer = PlaceQuerySerializer(data=request.query_params)
        serializer.is_valid(raise_exception=True)
        parameters = serializer.validated_data
        bias = Coordinates(parameters["lat"], parameters["lng"]) if "lat" in parameters else None
        matches = search_places(query=parameters["q"], bias=bias)
        return Response(PlaceResultsSerializer({"results": matches}).data)


class AddressView(APIView):
    @extend_schema(
        operation_id="getAddress", parameters=[CoordinatesSerializer], responses=AddressSerializer
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        serializer = CoordinatesSerializer(data=request.query_params)
        serializer.is_valid(raise_exception=True)
        [address] = find_addresses([Coordinates(**serializer.validated_data)])
        return Response(AddressSerializer(address).data)
