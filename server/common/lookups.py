from collections.abc import Collection
from typing import Any
from uuid import UUID

from django.core.exceptions import EmptyResultSet
from django.db.models import BooleanField, Func, Value


class IdIn(Func):
    """The `in` lookup for hundreds of UUIDs, which it sends as a single array parameter.

    Django prepares each value of an `in` list separately, which can take longer than the query.
    """

    arg_joiner = " = ANY("
    template = "%(expressions)s::uuid[])"
    output_field = BooleanField()

    def __init__(self, field_name: str, ids: Collection[UUID]) -> None:
        self.is_empty = not ids
        super().__init__(field_name, Value("{" + ",".join(uuid.hex for uuid in ids) + "}"))

    def as_sql(self, *args: Any, **kwargs: Any) -> Any:
        if self.is_empty:
            raise EmptyResultSet
        return super().as_sql(*args, **kwargs)
