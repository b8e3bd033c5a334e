"""Stops a spreadsheet from evaluating users' text, with an apostrophe that the import removes."""

import re

# In some locales a spreadsheet starts a new cell at a semicolon or a tab, even inside quotes.
_CELL_START = r"(^|[;\t])"
_FORMULA_START = r"(?=[' \"]*[=+\-@＝＋－＠])"


def escape_formulas(text: str) -> str:
    return re.sub(_CELL_START + _FORMULA_START, r"\1'", text)


def unescape_formulas(text: str) -> str:
    return re.sub(f"{_CELL_START}'{_FORMULA_START}", r"\1", text)
