import pytest
from django.contrib.auth.models import Permission
from django.core.management import call_command
from django.utils import timezone

from accounts.tests.factories import UserFactory
from accounts.tests.helpers import PASSWORD

pytestmark = pytest.mark.django_db


def test_createsuperuser_makes_an_account_that_can_open_the_admin(client, monkeypatch):
    monkeypatch.setenv("DJANGO_SUPERUSER_PASSWORD", PASSWORD)
    call_command("createsuperuser", email="Admin@example.com", interactive=False)

    client.post("/admin/login/", {"username": "admin@example.com", "password": PASSWORD})

    assert client.get("/admin/accounts/user/").status_code == 200


@pytest.mark.parametrize("is_superuser", [True, False])
def test_only_a_superuser_grants_roles(client, user, is_superuser):
    staff_user = UserFactory(is_staff=True, is_superuser=is_superuser)
    staff_user.user_permissions.add(Permission.objects.get(codename="change_user"))
    client.force_login(staff_user)

    client.post(f"/admin/accounts/user/{user.id}/change/", {"is_staff": "on"})

    user.refresh_from_db()
    assert user.is_staff == is_superuser


def test_deleted_account_is_not_listed(client):
    superuser = UserFactory(is_staff=True, is_superuser=True)
    client.force_login(superuser)
    UserFactory(is_active=False, deleted_at=timezone.now())

    response = client.get("/admin/accounts/user/")

    assert list(response.context["cl"].result_list) == [superuser]
