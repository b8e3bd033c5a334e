from django.contrib.postgres.indexes import GinIndex
from django.db import models


class SearchTerm(models.Model):
    """A word of some tag. Together, the rows are the vocabulary that typo correction searches.

    `text` is not unique, so that a writer never waits for another's uncommitted row. Two
    concurrent writers of a new word each add a row, and readers ignore the duplicate.
    """

    text = models.CharField(db_collation="C")

    class Meta:
        indexes = [
            models.Index(name="search_term_text", fields=["text"]),
            GinIndex(
                name="search_term_trigrams",
                fields=["text"],
                opclasses=["gin_trgm_ops"],
                fastupdate=False,
            ),
        ]

    def __str__(self) -> str:
        return f"Search term {self.pk}"
