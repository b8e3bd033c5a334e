import factory

from accounts.sync_versions import reserve_sync_version
from accounts.tests.factories import UserFactory
from lists.models import Save, TagList
from tags.tests.factories import TagFactory


class TagListFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = TagList

    owner = factory.SubFactory(UserFactory)
    name = factory.Sequence(lambda index: f"List {index}")
    sync_version = factory.LazyAttribute(lambda tag_list: reserve_sync_version(tag_list.owner.id))


class SaveFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Save

    tag_list = factory.SubFactory(TagListFactory)
    tag = factory.SubFactory(TagFactory)
    sort_index = factory.Sequence(int)
