"""Keyset pagination, newest first."""

from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any, Generic, NamedTuple, TypeVar
from uuid import UUID

from django.db.models import Model, Q, QuerySet
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

CURSOR_TIME_FORMAT = "%Y-%m-%dT%H:%M:%S.%f"

ModelT = TypeVar("ModelT", bound=Model)
ResultT = TypeVar("ResultT")


@dataclass(frozen=True)
class Page(Generic[ResultT]):
    results: list[ResultT]
    next_cursor: str | None


class PageSerializer(serializers.Serializer):
    """The base of every collection response. A subclass declares `results`."""

    next_cursor = serializers.CharField(allow_null=True)


class CreationCursor(NamedTuple):
    """The sort key of the last record of the previous page."""

    created_at: datetime
    id: UUID

    def __str__(self) -> str:
        utc_time = self.created_at.astimezone(UTC).replace(tzinfo=None)
        return f"{utc_time.isoformat(timespec='microseconds')}_{self.id}"


@extend_schema_field(str)
class CreationCursorField(serializers.Field):
    default_error_messages = {"invalid": "Expected the nextCursor value of the previous page."}

    def __init__(self) -> None:
        super().__init__(default=None)

    def to_internal_value(self, data: str) -> CreationCursor:
        time_text, _, id_text = data.partition("_")
        try:
            created_at = datetime.strptime(time_text, CURSOR_TIME_FORMAT).replace(tzinfo=UTC)
            return CreationCursor(created_at, UUID(id_text))
        except ValueError:
            self.fail("invalid")


def filter_newest_first(
    queryset: QuerySet[ModelT], cursor: CreationCursor | None
) -> QuerySet[ModelT]:
    if cursor is not None:
        # The separate `<=` condition is what lets PostgreSQL start the index scan at the cursor.
        queryset = queryset.filter(
            Q(created_at__lt=cursor.created_at) | Q(id__lt=cursor.id),
            created_at__lte=cursor.created_at,
        )
    return queryset.order_by("-created_at", "-id")


def build_page(records: list[Any], page_size: int) -> Page[Any]:
    """Build a page from up to `page_size + 1` records. The extra one shows that more follow."""
    if len(records) <= page_size:
        return Page(records, next_cursor=None)
    last_record = records[page_size - 1]
    return Page(records[:page_size], str(CreationCursor(last_record.created_at, last_record.id)))


def paginate_newest_first(
    queryset: QuerySet[ModelT], cursor: CreationCursor | None, page_size: int
) -> Page[ModelT]:
    return build_page(list(filter_newest_first(queryset, cursor)[: page_size + 1]), page_size)
