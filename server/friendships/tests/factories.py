import factory

from accounts.tests.factories import UserFactory
from friendships.models import Block, Friendship, FriendshipStatus


class FriendshipFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Friendship

    from_user = factory.SubFactory(UserFactory)
    to_user = factory.SubFactory(UserFactory)
    status = FriendshipStatus.ACCEPTED


class BlockFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Block

    blocker = factory.SubFactory(UserFactory)
    blocked_user = factory.SubFactory(UserFactory)
