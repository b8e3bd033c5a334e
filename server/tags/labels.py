from collections.abc import Iterable

from common.text import normalize_text


def normalize_labels(labels: Iterable[str]) -> list[str]:
    """Return `labels` in lowercase and without duplicates, in their original order."""
    return list(dict.fromkeys(normalize_text(label.lower()) for label in labels))
