from contextlib import closing
from itertools import islice
from typing import Any, TypeVar

from django.db import transaction
from django.db.models import QuerySet

RowT = TypeVar("RowT")


@transaction.atomic(savepoint=False)
def fetch_first_rows(sorted_rows: QuerySet[Any, RowT], row_count: int) -> list[RowT]:
    """Return `sorted_rows[:row_count]`, read through a server-side cursor.

    The planner multiplies the selectivities of lat, lng and cell_ids, so it expects fewer rows than
    any LIMIT and sorts a whole city. It plans a cursor for its first tenth whatever the estimate,
    and then reads an ordered index for crowded cells. Outside a transaction, PostgreSQL would
    compute all of the cursor's rows.
    """
    with closing(sorted_rows.iterator(chunk_size=row_count)) as rows:  # type: ignore[type-var]
        return list(islice(rows, row_count))
