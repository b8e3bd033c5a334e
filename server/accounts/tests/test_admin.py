import pytest
from django.contrib.auth.models import Permission
from django.core.management import call_command
from django.utils import timezone

from accounts.tests.factories import UserFactory
from accounts.tests.helpers import PASSWORD

pytestmark = pytest.mark.django_db


@pytest.fixture
def staff_client(client):
    staff_user = UserFactory(is_staff=True)
    staff_user.user_permissions.add(Permission.objects.get(codename="change_user"))
    client.force_login(staff_user)
    return client


def submit_user_form(client, user, **checkboxes):
    client.post(f"/admin/accounts/user/{user.id}/change/", checkboxes)
    user.refresh_from_db()


def test_createsuperuser_makes_an_account_that_can_open_the_admin(client, monkeypatch):
    monkeypatch.setenv("DJANGO_SUPERUSER_PASSWORD", PASSWORD)
    call_command("createsuperuser", email="Admin@example.com", interactive=False)

    client.post("/admin/login/", {"username": "admin@example.com", "password": PASSWORD})

    assert client.get("/admin/accounts/user/").status_code == 200


def test_staff_can_deactivate_a_user(staff_client, user):
    submit_user_form(staff_client, user)

    assert not user.is_active


def test_only_a_superuser_grants_roles(staff_client, user):
    submit_user_form(staff_client, user, is_active="on", is_superuser="on")

    assert not user.is_superuser


def test_deleted_account_cannot_be_reactivated(staff_client):
    deleted_user = UserFactory(is_active=False, deleted_at=timezone.now())

    submit_user_form(staff_client, deleted_user, is_active="on")

    assert not deleted_user.is_active
