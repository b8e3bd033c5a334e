from typing import Any

from rest_framework import serializers

from common.fields import LatitudeField, LongitudeField
from geocoding.models import PlaceType

MAX_QUERY_LENGTH = 200


class PlaceQuerySerializer(serializers.Serializer):
    q = serializers.CharField(max_length=MAX_QUERY_LENGTH)
    lat = LatitudeField(required=False, help_text="With lng, raises the rank of nearby places.")
    lng = LongitudeField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("lat" in attrs) != ("lng" in attrs):
            raise serializers.ValidationError("Expected both lat and lng, or neither.")
        return attrs


class CoordinatesSerializer(serializers.Serializer):
    lat = LatitudeField()
    lng = LongitudeField()


class PlaceSerializer(serializers.Serializer):
    # The metaclass moves this field out of the class, so it does not replace `Field.label`.
    label = serializers.CharField(source="place.label")  # type: ignore[assignment]
    bbox = serializers.ListField(
        source="place.bbox",
        child=serializers.FloatField(),
        min_length=4,
        max_length=4,
        help_text="minLng, minLat, maxLng, maxLat. minLng > maxLng crosses the antimeridian.",
    )
    center = CoordinatesSerializer(source="place.center")
    place_type = serializers.ChoiceField(PlaceType.choices, source="place.place_type")
    country_code = serializers.CharField(source="place.country_code")
    is_exact_match = serializers.BooleanField(
        help_text="False when the query was completed or corrected."
    )


class PlaceResultsSerializer(serializers.Serializer):
    results = PlaceSerializer(many=True)


class AddressSerializer(serializers.Serializer):
    address = serializers.CharField()
    city = serializers.CharField(allow_null=True)
    country = serializers.CharField(allow_null=True)
    country_code = serializers.CharField(allow_null=True)
