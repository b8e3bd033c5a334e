import unicodedata

# Letters that Unicode decomposition leaves whole, and apostrophes, which join the parts of a word.
_FOLDED_CHARACTERS = str.maketrans(
    {"æ": "ae", "œ": "oe", "ø": "o", "đ": "d", "ð": "d", "þ": "th", "ł": "l", "ħ": "h", "ı": "i"}
    | dict.fromkeys("'’‘`´ʼʻ", "")
)
# Accents of Latin, Greek and Cyrillic, and the optional vowel points of Hebrew and Arabic. The
# combining marks of other scripts, such as kana and Devanagari, distinguish words and are kept.
_OPTIONAL_MARKS = dict.fromkeys(
    [*range(0x0300, 0x0370), *range(0x0591, 0x05BE), *range(0x064B, 0x0660)]
)


def normalize_text(text: str) -> str:
    """Return `text` in the form that is stored and whose code points a length limit counts."""
    return unicodedata.normalize("NFC", text).strip()


def fold_text(text: str) -> str:
    """Return `text` without letter case, accents and apostrophes, for comparison."""
    decomposed_text = unicodedata.normalize("NFKD", text.translate(_FOLDED_CHARACTERS)).casefold()
    folded_text = decomposed_text.translate(_OPTIONAL_MARKS).translate(_FOLDED_CHARACTERS)
    return unicodedata.normalize("NFC", folded_text)


def split_folded_words(text: str) -> list[str]:
    """Fold `text` and split it at each character that is not a letter, a mark or a digit."""
    characters = (
        character if unicodedata.category(character)[0] in "LMN" else " "
        for character in fold_text(text)
    )
    return "".join(characters).split()
