from uuid import UUID

from django.http import Http404, HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import status
from rest_framework.parsers import MultiPartParser
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from common.images import JPEG_RESPONSES, build_jpeg_response
from friendships.visibility import load_viewer
from tags.models import PhotoSize, Tag
from tags.photos import create_photo, delete_photo
from tags.request_serializers import PhotoUploadSerializer, TagCreateSerializer, TagUpdateSerializer
from tags.selectors import get_visible_photos
from tags.serializers import PhotoSerializer, TagSerializer
from tags.services import create_tag, delete_tag, update_tag


class TagCreateView(APIView):
    @extend_schema(
        operation_id="createTag", request=TagCreateSerializer, responses={201: TagSerializer}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        serializer = TagCreateSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        tag = create_tag(owner=request.user, **serializer.validated_data)
        return Response(TagSerializer(tag).data, status=status.HTTP_201_CREATED)


class TagDetailView(APIView):
    @extend_schema(operation_id="getTag", responses=TagSerializer)
    def get(self, request: AuthenticatedRequest, tag_id: UUID) -> Response:
        visible_tags = Tag.objects.filter_visible_to(load_viewer(request.user.id))
        tag = get_object_or_404(visible_tags.select_related("owner"), id=tag_id)
        return Response(TagSerializer(tag).data)

    @extend_schema(operation_id="updateTag", request=TagUpdateSerializer, responses=TagSerializer)
    def patch(self, request: AuthenticatedRequest, tag_id: UUID) -> Response:
        serializer = TagUpdateSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        tag = update_tag(owner=request.user, tag_id=tag_id, **serializer.validated_data)
        return Response(TagSerializer(tag).data)

    @extend_schema(operation_id="deleteTag", responses={204: None})
    def delete(self, request: AuthenticatedRequest, tag_id: UUID) -> Response:
        delete_tag(owner=request.user, tag_id=tag_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PhotoUploadView(APIView):
    parser_classes = [MultiPartParser]

    @extend_schema(
        operation_id="uploadPhoto", request=PhotoUploadSerializer, responses={201: PhotoSerializer}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        serializer = PhotoUploadSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        photo = create_photo(owner=request.user, **serializer.validated_data)
        return Response(PhotoSerializer(photo).data, status=status.HTTP_201_CREATED)


class PhotoDetailView(APIView):
    @extend_schema(operation_id="deletePhoto", responses={204: None})
    def delete(self, request: AuthenticatedRequest, photo_id: UUID) -> Response:
        delete_photo(owner=request.user, photo_id=photo_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PhotoFileView(APIView):
    @extend_schema(
        operation_id="downloadPhoto",
        parameters=[OpenApiParameter("size", location="path", enum=PhotoSize.values)],
        responses=JPEG_RESPONSES,
    )
    def get(self, request: AuthenticatedRequest, photo_id: UUID, size: str) -> HttpResponse:
        if size not in PhotoSize.values:
            raise Http404
        photo = get_object_or_404(get_visible_photos(load_viewer(request.user.id)), id=photo_id)
        return build_jpeg_response(photo.get_file_path(size))
