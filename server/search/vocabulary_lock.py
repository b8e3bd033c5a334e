"""An advisory lock, held until the transaction ends, between tag writes and term deletion.

Without it, a term could be deleted as unused while an uncommitted tag relies on its row.
"""

from django.db import connection

_VOCABULARY_LOCK_ID = 1


def acquire_shared_vocabulary_lock() -> None:
    with connection.cursor() as cursor:
        cursor.callproc("pg_advisory_xact_lock_shared", [_VOCABULARY_LOCK_ID])


def acquire_exclusive_vocabulary_lock() -> None:
    with connection.cursor() as cursor:
        cursor.callproc("pg_advisory_xact_lock", [_VOCABULARY_LOCK_ID])
