from django.db import connection


def set_transaction_setting(name: str, value: str) -> None:
    """Set the PostgreSQL parameter `name` until the current transaction ends."""
    with connection.cursor() as cursor:
        cursor.callproc("set_config", [name, value, True])
