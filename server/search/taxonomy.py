"""Categories, subcategories and synonyms. `npm run generate:api` copies the file to the app."""

import json
from pathlib import Path

_TAXONOMY = json.loads(Path(__file__).with_name("taxonomy.json").read_bytes())

CATEGORY_LABELS: dict[str, str] = {
    category["id"]: category["label"] for category in _TAXONOMY["categories"]
}

SUBCATEGORY_LABELS_BY_CATEGORY: dict[str, dict[str, str]] = {
    category["id"]: {
        subcategory["id"]: subcategory["label"] for subcategory in category["subcategories"]
    }
    for category in _TAXONOMY["categories"]
}

# Each word of a group matches every word of that group.
SYNONYMS_BY_WORD: dict[str, frozenset[str]] = {
    word: frozenset([group_name, *synonyms])
    for group_name, synonyms in _TAXONOMY["synonyms"].items()
    for word in [group_name, *synonyms]
}
