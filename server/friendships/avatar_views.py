from uuid import UUID

from django.http import Http404, HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from accounts.models import User
from common.images import JPEG_RESPONSES, build_jpeg_response
from friendships.models import Block


class AvatarDownloadView(APIView):
    """A blocker still gets the avatar of a user whom they blocked, for the Blocked users screen."""

    @extend_schema(operation_id="downloadAvatar", responses=JPEG_RESPONSES)
    def get(self, request: AuthenticatedRequest, user_id: UUID, version: str) -> HttpResponse:
        blocker_ids = Block.objects.filter(blocked_user=request.user).values("blocker_id")
        visible_users = User.objects.filter(is_active=True).exclude(id__in=blocker_ids)
        user = get_object_or_404(visible_users, id=user_id)
        if not user.avatar.name or user.avatar_url != request.path_info:
            raise Http404
        return build_jpeg_response(user.avatar.name)
