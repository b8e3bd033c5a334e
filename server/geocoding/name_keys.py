"""The form in which place names are stored and compared.

The bundled data holds keys, so run `manage.py build_places` after a change to these rules.
"""

import re
from collections.abc import Sequence

from common.text import split_folded_words

_CANONICAL_WORDS = {
    "ft": "fort",
    "mt": "mount",
    "pt": "port",
    "sankt": "saint",
    "sint": "saint",
    "st": "saint",
    "sta": "santa",
    "ste": "sainte",
    "sto": "santo",
}
_PERIOD_BETWEEN_INITIALS = re.compile(r"(?<=\b\w)\.(?=\w\b)")
# Chinese, Japanese and Korean names take an optional suffix for "city", "ward" or "prefecture".
_ADMINISTRATIVE_SUFFIX = re.compile(r"(?<=\w\w)[市区區县縣県都府省시군구]$")


def split_name_words(text: str) -> list[str]:
    return split_folded_words(_PERIOD_BETWEEN_INITIALS.sub("", text).replace("&", " and "))


def build_name_key(words: Sequence[str]) -> str:
    # The last word is not expanded, because "st" can be the start of "stockholm".
    leading_words = [_CANONICAL_WORDS.get(word, word) for word in words[:-1]]
    return _ADMINISTRATIVE_SUFFIX.sub("", " ".join([*leading_words, *words[-1:]]))
