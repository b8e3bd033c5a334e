import time
from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection, transaction

from search.indexing import register_search_terms
from search.models import SearchTerm
from tag_queries.orphan_terms import delete_orphan_search_terms, list_owner_search_terms
from tag_queries.tasks import purge_orphan_search_terms
from tags.tests.factories import TagFactory

TIMEOUT_SECONDS = 20


def has_term(text):
    return SearchTerm.objects.filter(text=text).exists()


def wait_until_lock_is_contended():
    deadline = time.monotonic() + TIMEOUT_SECONDS
    with connection.cursor() as cursor:
        while time.monotonic() < deadline:
            cursor.execute(
                "SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
            )
            if cursor.fetchone():
                return
            time.sleep(0.01)
    pytest.fail("No other connection waited for a lock of this transaction.")


@pytest.fixture
def second_connection_executor(transactional_db):
    with ThreadPoolExecutor(max_workers=1) as executor:
        yield executor
        executor.submit(lambda: connection.close())


def test_owner_terms_exclude_other_owners(user):
    TagFactory(owner=user, title="Secret Garden")
    TagFactory(title="Harbour")

    assert list_owner_search_terms(user.id) == {"secret", "garden", "place"}


def test_daily_task_deletes_only_the_terms_that_no_tag_contains(db):
    TagFactory(title="Secret Garden").delete()
    TagFactory(title="Garden")

    purge_orphan_search_terms()

    assert (has_term("secret"), has_term("garden")) == (False, True)


def test_term_of_an_uncommitted_tag_is_kept(second_connection_executor):
    register_search_terms({"secret"})

    with transaction.atomic():
        TagFactory(title="Secret")
        deletion = second_connection_executor.submit(delete_orphan_search_terms, {"secret"})
        wait_until_lock_is_contended()
    deletion.result(TIMEOUT_SECONDS)

    assert has_term("secret")


def test_writer_does_not_depend_on_an_uncommitted_term(second_connection_executor):
    with transaction.atomic():
        register_search_terms({"secret"})

        second_connection_executor.submit(register_search_terms, {"secret"}).result(TIMEOUT_SECONDS)
        transaction.set_rollback(True)

    assert has_term("secret")
