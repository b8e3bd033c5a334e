from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from friendships.visibility import load_viewer
from tags.models import Tag
from tags.serializers import TagSerializer


class TagDetailView(APIView):
    @extend_schema(operation_id="getTag", responses=TagSerializer)
    def get(self, request: AuthenticatedRequest, tag_id: UUID) -> Response:
        visible_tags = Tag.objects.filter_visible_to(load_viewer(request.user.id))
        return Response(TagSerializer(get_object_or_404(visible_tags, id=tag_id)).data)
