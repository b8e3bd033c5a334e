from celery import shared_task

from search.models import SearchTerm
from tag_queries.orphan_terms import delete_orphan_search_terms


@shared_task
def purge_orphan_search_terms() -> None:
    """Remove the words that edits and deletions of tags left in the vocabulary."""
    delete_orphan_search_terms(SearchTerm.objects.values_list("text", flat=True))
