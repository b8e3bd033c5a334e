"""The bundled place table. Only `manage.py load_places` writes these models."""

from django.contrib.gis.db.models import PolygonField
from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex, GistIndex
from django.db import models
from django.db.models import Q

from common.geometry import WGS84_SRID, Bbox, Coordinates

# The rank of the primary name of a town of 30,000, or of an alternate name of a town of 300,000.
PROMINENT_RANK = 5.5


class PlaceType(models.TextChoices):
    COUNTRY = "country"
    REGION = "region"
    TOWN = "town"
    NEIGHBOURHOOD = "neighbourhood"


class Place(models.Model):
    id = models.IntegerField(primary_key=True)
    place_type = models.CharField(choices=PlaceType.choices)
    name = models.CharField()
    label = models.CharField()
    parent_town_name = models.CharField(null=True)
    country_code = models.CharField(max_length=2)
    country_name = models.CharField()
    # The places that contain this one: its country, its regions and an enclosing town.
    ancestor_ids = ArrayField(models.IntegerField())
    lat = models.FloatField()
    lng = models.FloatField()
    min_lng = models.FloatField()
    min_lat = models.FloatField()
    max_lng = models.FloatField()
    max_lat = models.FloatField()
    # Valid for towns and neighbourhoods, whose bbox never crosses the antimeridian.
    extent = models.GeneratedField(
        expression=models.Func(
            *("min_lng", "min_lat", "max_lng", "max_lat", WGS84_SRID),
            function="ST_MakeEnvelope",
            output_field=PolygonField(srid=WGS84_SRID),
        ),
        output_field=PolygonField(srid=WGS84_SRID, spatial_index=False),
        db_persist=True,
    )

    class Meta:
        indexes = [GistIndex(name="place_extent", fields=["extent"])]

    def __str__(self) -> str:
        return self.label

    @property
    def center(self) -> Coordinates:
        return Coordinates(self.lat, self.lng)

    @property
    def bbox(self) -> Bbox:
        return Bbox(self.min_lng, self.min_lat, self.max_lng, self.max_lat)


class PlaceName(models.Model):
    """One name of a place, in any language."""

    pk = models.CompositePrimaryKey("place_id", "key")
    # A database constraint would be checked row by row, which doubles the loading time.
    place = models.ForeignKey(
        Place, on_delete=models.CASCADE, related_name="names", db_constraint=False, db_index=False
    )
    # The output of `build_name_key`. The C collation lets one index serve equality and prefixes.
    key = models.CharField(db_collation="C")
    # Orders the places that share a key. It is about log10 of the population.
    rank = models.FloatField()
    # True for an ISO code such as "FR" or "TX".
    is_code = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(name="placename_key", fields=["key"]),
            GinIndex(
                name="placename_key_trigrams",
                fields=["key"],
                opclasses=["gin_trgm_ops"],
                condition=Q(rank__gte=PROMINENT_RANK),
            ),
        ]

    def __str__(self) -> str:
        return self.key


class CountryTile(models.Model):
    """A piece of a country's outline, small enough for a fast point-in-polygon test."""

    country_code = models.CharField(max_length=2)
    country_name = models.CharField()
    polygon = PolygonField(srid=WGS84_SRID)

    def __str__(self) -> str:
        return f"Tile {self.pk} of {self.country_name}"


class LoadedDataset(models.Model):
    """The single row that identifies the data files from which the tables were loaded."""

    checksum = models.CharField(primary_key=True)

    def __str__(self) -> str:
        return self.checksum
