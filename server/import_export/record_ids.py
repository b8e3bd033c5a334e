from itertools import count
from uuid import UUID

from django.utils.crypto import salted_hmac

from accounts.models import RecordType, Tombstone, User


class RecordIdGenerator:
    """Derives ids from content, so that a repeated import finds a record even after an edit."""

    def __init__(self, owner: User, record_type: RecordType) -> None:
        self._salt = f"import:{record_type}:{owner.id}"
        tombstones = Tombstone.objects.filter(owner=owner, record_type=record_type)
        self._deleted_ids = set(tombstones.values_list("record_id", flat=True))

    def derive_id(self, identity: str) -> str:
        """Return the first id for `identity` that was not deleted, since those cannot be reused."""
        candidate_ids = (self._compute_id(f"{attempt}:{identity}") for attempt in count())
        return str(next(item for item in candidate_ids if item not in self._deleted_ids))

    def _compute_id(self, message: str) -> UUID:
        # With an unkeyed hash, another user could compute the id of a guessed private tag and
        # learn from an id conflict that it exists.
        digest = salted_hmac(
            self._salt, message.encode(errors="surrogatepass"), algorithm="sha256"
        ).digest()
        return UUID(bytes=digest[:16], version=4)
