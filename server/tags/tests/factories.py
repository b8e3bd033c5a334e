import factory
from django.core.files.storage import default_storage
from django.db import transaction

from accounts.sync_versions import reserve_sync_version
from accounts.tests.factories import UserFactory
from common.tests.images import build_image_file
from tags.derived_fields import index_for_search
from tags.models import Photo, PhotoSize, Tag


class TagFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Tag

    owner = factory.SubFactory(UserFactory)
    title = factory.Sequence(lambda index: f"Tag {index}")
    lat = 45.4642
    lng = 9.19
    sync_version = factory.LazyAttribute(lambda tag: reserve_sync_version(tag.owner.id))

    @classmethod
    @transaction.atomic
    def _create(cls, model_class, **values):
        tag = model_class(**values)
        index_for_search([tag])
        tag.save()
        return tag


class PhotoFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Photo
        skip_postgeneration_save = True

    tag = None
    owner = factory.LazyAttribute(lambda photo: photo.tag.owner if photo.tag else UserFactory())
    width = 40
    height = 30

    @factory.post_generation
    def write_files(self, create, extracted):
        for size in PhotoSize:
            default_storage.save(self.get_file_path(size), build_image_file())
