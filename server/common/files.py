from django.core.files.storage import default_storage
from django.db import transaction


def delete_files_on_commit(storage_paths: list[str]) -> None:
    """Delete `storage_paths` after the commit, so that a rollback leaves no row without files."""

    def delete_files() -> None:
        for storage_path in storage_paths:
            default_storage.delete(storage_path)

    transaction.on_commit(delete_files, robust=True)
