"""Prepares the database of DATABASE_URL for development or for tests. Run it from `server/`."""

import argparse
import hashlib
import os
import subprocess
import sys
from pathlib import Path

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

DATABASE_URL = os.environ["DATABASE_URL"]
DATABASE_NAME = str(conninfo_to_dict(DATABASE_URL)["dbname"])
DATABASE_IDENTIFIER = sql.Identifier(DATABASE_NAME)
# Migrations and `load_places` fill these tables. Every other table holds user data.
STATIC_TABLE_PATTERN = (
    "^(geocoding_|spatial_ref_sys|django_migrations|django_content_type|auth_permission)"
)


def connect_to_maintenance_database() -> psycopg.Connection:
    return psycopg.connect(DATABASE_URL, dbname="postgres", autocommit=True)


def run_management_command(*args: str) -> None:
    subprocess.run([sys.executable, "manage.py", *args], check=True)


def prepare_database() -> None:
    """Create the database if it is missing, migrate it and load the place table."""
    with connect_to_maintenance_database() as connection:
        extensions = connection.execute(
            "SELECT FROM pg_available_extensions WHERE name = 'postgis'"
        )
        if extensions.rowcount == 0:
            sys.exit("PostGIS is not installed on the PostgreSQL server of DATABASE_URL.")
        databases = connection.execute(
            "SELECT FROM pg_database WHERE datname = %s", [DATABASE_NAME]
        )
        if databases.rowcount == 0:
            print(f"Creating the database {DATABASE_NAME} and its place table...", flush=True)
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(DATABASE_IDENTIFIER))
    # A migration does this too, but here a missing privilege is one line and not a traceback.
    with psycopg.connect(DATABASE_URL) as connection:
        connection.execute("CREATE EXTENSION IF NOT EXISTS postgis")
    run_management_command("migrate", "--verbosity=0")
    run_management_command("load_places")


def compute_schema_hash() -> str:
    paths = sorted([*Path().glob("*/migrations/*.py"), *Path().glob("geocoding/data/*")])
    return hashlib.sha256(b"".join(path.read_bytes() for path in paths)).hexdigest()


def delete_user_data() -> None:
    # Django defers foreign key checks to the commit, so the order of the tables is irrelevant.
    with psycopg.connect(DATABASE_URL) as connection:
        rows = connection.execute(
            "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename !~ %s",
            [STATIC_TABLE_PATTERN],
        )
        for (table_name,) in rows.fetchall():
            connection.execute(sql.SQL("DELETE FROM {}").format(sql.Identifier(table_name)))


def reset_database() -> None:
    """Leave a database with no user data. Reuse it unless a migration or the place data changed."""
    schema_hash = compute_schema_hash()
    with connect_to_maintenance_database() as connection:
        stored_hashes = connection.execute(
            "SELECT shobj_description(oid, 'pg_database') FROM pg_database WHERE datname = %s",
            [DATABASE_NAME],
        )
        if stored_hashes.fetchone() == (schema_hash,):
            delete_user_data()
            return
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {}").format(DATABASE_IDENTIFIER))
        prepare_database()
        statement = sql.SQL("COMMENT ON DATABASE {} IS {}")
        connection.execute(statement.format(DATABASE_IDENTIFIER, schema_hash))


def main() -> None:
    commands = {"prepare": prepare_database, "reset": reset_database}
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("command", choices=commands)
    try:
        commands[parser.parse_args().command]()
    except psycopg.errors.InsufficientPrivilege:
        sys.exit("The role of DATABASE_URL must be able to create databases and extensions.")
    except psycopg.OperationalError as error:
        sys.exit(f"Cannot use PostgreSQL at DATABASE_URL: {str(error).splitlines()[0]}")


if __name__ == "__main__":
    main()
