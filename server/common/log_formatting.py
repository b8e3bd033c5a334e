import logging
import re

SENSITIVE_TEXT_PATTERN = re.compile(
    r"""
    (?<=/magic/)[\w-]+             # The token of a magic link
    | eyJ[\w-]+\.[\w-]+\.[\w-]+    # A session token
    | -?\b\d{1,3}\.\d{3,}\b        # A coordinate
    | (?<=Failing\ row\ contains\ ).*  # The row in a PostgreSQL constraint error
    """,
    re.VERBOSE,
)


class RedactingFormatter(logging.Formatter):
    """Removes tokens and coordinates, which library messages and tracebacks can quote."""

    def format(self, record: logging.LogRecord) -> str:
        return SENSITIVE_TEXT_PATTERN.sub("[redacted]", super().format(record))
