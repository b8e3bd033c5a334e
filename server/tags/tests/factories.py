import factory

from accounts.sync_versions import reserve_sync_version
from accounts.tests.factories import UserFactory
from tags.models import Tag


class TagFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Tag

    owner = factory.SubFactory(UserFactory)
    title = factory.Sequence(lambda index: f"Tag {index}")
    lat = 45.4642
    lng = 9.19
    sync_version = factory.LazyAttribute(lambda tag: reserve_sync_version(tag.owner.id))
