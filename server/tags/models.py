import uuid

from django.contrib.gis.db.models import PointField
from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.functions import RandomUUID
from django.contrib.postgres.indexes import GinIndex, GistIndex
from django.contrib.postgres.search import SearchVectorField
from django.db import models
from django.db.models import F, Q
from django.db.models.functions import Cast, Coalesce, Floor
from django.utils import timezone

from accounts.models import User, Visibility
from common.geometry import WGS84_SRID
from common.grid import compute_cell_id, compute_cell_size_degrees
from friendships.shared_records import SharedRecord

MAX_TITLE_LENGTH = 80
MAX_ADDRESS_LENGTH = 300
MAX_NOTE_LENGTH = 1000
MAX_LABEL_LENGTH = 24
MAX_LABEL_COUNT = 10
MAX_PHOTO_COUNT = 5
FILTER_FIELD_NAMES = ("category", "subcategory", "visit_status")
# The grid levels of `Tag.cell_ids`, whose cells are from 2,500 km to 2.4 km wide.
CELL_LEVELS = (4, 6, 8, 10, 12, 14)


class Category(models.TextChoices):
    RESTAURANT = "restaurant"
    PLACE = "place"
    HISTORICAL = "historical"


class VisitStatus(models.TextChoices):
    VISITED = "visited"
    PLANNED = "planned"


def _build_cell_id_expression(level: int) -> Cast:
    cell_size = compute_cell_size_degrees(level)
    cell_id = compute_cell_id(level, Floor(F("lng") / cell_size), Floor(F("lat") / cell_size))
    return Cast(cell_id, models.IntegerField())


class Tag(SharedRecord):
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    lat = models.FloatField()
    lng = models.FloatField()
    address = models.CharField(max_length=MAX_ADDRESS_LENGTH, blank=True)
    city = models.CharField(null=True, blank=True)
    country = models.CharField(null=True, blank=True)
    category = models.CharField(choices=Category.choices, default=Category.PLACE)
    subcategory = models.CharField(null=True, blank=True)
    labels = ArrayField(models.CharField(max_length=MAX_LABEL_LENGTH), default=list, blank=True)
    rating = models.SmallIntegerField(null=True, blank=True)
    note = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True)
    visit_status = models.CharField(choices=VisitStatus.choices, default=VisitStatus.VISITED)
    save_count = models.PositiveIntegerField(default=0)
    search_vector = SearchVectorField(default="", editable=False)
    # Only spatial conditions use this column. Responses read lat and lng, which need no parsing.
    location = models.GeneratedField(
        expression=models.Func(
            "lng", "lat", WGS84_SRID, function="ST_Point", output_field=PointField(srid=WGS84_SRID)
        ),
        output_field=PointField(srid=WGS84_SRID, spatial_index=False),
        db_persist=True,
    )
    # The grid cell that contains the tag, at each of CELL_LEVELS.
    cell_ids = models.GeneratedField(
        expression=models.Func(
            *map(_build_cell_id_expression, CELL_LEVELS), template="ARRAY[%(expressions)s]"
        ),
        output_field=ArrayField(models.IntegerField()),
        db_persist=True,
    )
    # The popularity score before the freshness weight.
    base_score = models.GeneratedField(
        expression=F("save_count") * 2 + Coalesce("rating", 0),
        output_field=models.IntegerField(),
        db_persist=True,
    )

    class Meta(SharedRecord.Meta):
        constraints = [
            *SharedRecord.Meta.constraints,
            models.CheckConstraint(name="tag_title_not_empty", condition=~Q(title="")),
            models.CheckConstraint(name="tag_valid_lat", condition=Q(lat__range=(-90, 90))),
            models.CheckConstraint(name="tag_valid_lng", condition=Q(lng__range=(-180, 180))),
            models.CheckConstraint(name="tag_valid_rating", condition=Q(rating__range=(1, 5))),
            models.CheckConstraint(
                name="tag_valid_category", condition=Q(category__in=Category.values)
            ),
            models.CheckConstraint(
                name="tag_valid_visit_status", condition=Q(visit_status__in=VisitStatus.values)
            ),
            models.CheckConstraint(
                name="tag_valid_labels",
                condition=Q(labels__len__lte=MAX_LABEL_COUNT) & ~Q(labels__contains=[""]),
            ),
        ]
        indexes = [
            *SharedRecord.Meta.indexes,
            GistIndex(name="tag_location", fields=["location"]),
            GinIndex(
                name="tag_public_search",
                fields=["search_vector", "cell_ids"],
                condition=Q(visibility=Visibility.PUBLIC),
                fastupdate=False,
            ),
            # Only the removal of unused search terms reads this index.
            GinIndex(
                name="tag_restricted_search",
                fields=["search_vector"],
                condition=~Q(visibility=Visibility.PUBLIC),
                fastupdate=False,
            ),
            # The columns after `id` let an ordered scan skip tags without reading their rows.
            models.Index(
                name="tag_owner_created",
                fields=["owner", "-created_at", "-id", "lat", "lng"],
                include=["visibility", "is_hidden_by_staff"],
            ),
            models.Index(
                name="tag_public_created",
                fields=["-created_at", "-id", "lat", "lng", *FILTER_FIELD_NAMES],
                condition=Q(visibility=Visibility.PUBLIC),
            ),
            models.Index(
                name="tag_public_score",
                fields=["-base_score", "id", "lat", "lng", *FILTER_FIELD_NAMES],
                condition=Q(visibility=Visibility.PUBLIC),
            ),
            # The null test keeps a query without a subcategory from scanning this whole index.
            models.Index(
                name="tag_public_subcategory",
                fields=["subcategory", "lat", "lng", "visit_status"],
                condition=Q(visibility=Visibility.PUBLIC, subcategory__isnull=False),
            ),
        ]

    def __str__(self) -> str:
        return self.title


class PhotoSize(models.TextChoices):
    FULL = "full"
    FEED = "feed"
    THUMBNAIL = "thumbnail"


def build_photo_url(photo_id: uuid.UUID, size: PhotoSize) -> str:
    return f"/photos/{photo_id}/{size}"


def get_photo_directory(owner_id: uuid.UUID) -> str:
    return f"photos/{owner_id}"


class Photo(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    owner = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    tag = models.ForeignKey(
        Tag, on_delete=models.CASCADE, null=True, blank=True, related_name="photos"
    )
    # Names the files. It differs from `id`, so that deleting the files of a purged upload cannot
    # delete those of a later upload with the same id.
    file_id = models.UUIDField(db_default=RandomUUID(), editable=False)
    sort_index = models.PositiveSmallIntegerField(default=0)
    width = models.PositiveIntegerField()
    height = models.PositiveIntegerField()
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["sort_index"]

    def __str__(self) -> str:
        return f"Photo {self.id}"

    @property
    def url(self) -> str:
        return build_photo_url(self.id, PhotoSize.FULL)

    @property
    def feed_url(self) -> str:
        return build_photo_url(self.id, PhotoSize.FEED)

    @property
    def thumbnail_url(self) -> str:
        return build_photo_url(self.id, PhotoSize.THUMBNAIL)

    def get_file_path(self, size: str) -> str:
        return f"{get_photo_directory(self.owner_id)}/{self.file_id}-{size}.jpg"
