from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from friendships.visibility import load_viewer
from lists.models import TagList
from lists.request_serializers import (
    ListCreateSerializer,
    ListQuerySerializer,
    ListUpdateSerializer,
    SaveCreateSerializer,
    SaveDeleteSerializer,
    SaveQuerySerializer,
)
from lists.saves import create_save, delete_save
from lists.selectors import load_list_detail, load_list_page, load_save_page, load_visible_lists
from lists.serializers import (
    SavePageSerializer,
    TagListDetailSerializer,
    TagListPageSerializer,
    TagListSerializer,
)
from lists.services import create_list, delete_list, update_list


def build_own_list_response(tag_list: TagList, status_code: int) -> Response:
    [visible_list] = load_visible_lists(load_viewer(tag_list.owner_id), [tag_list])
    return Response(TagListSerializer(visible_list).data, status=status_code)


class ListCollectionView(APIView):
    @extend_schema(
        operation_id="listLists", parameters=[ListQuerySerializer], responses=TagListPageSerializer
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        serializer = ListQuerySerializer(data=request.query_params)
        serializer.is_valid(raise_exception=True)
        page = load_list_page(load_viewer(request.user.id), **serializer.validated_data)
        return Response(TagListPageSerializer(page).data)

    @extend_schema(
        operation_id="createList", request=ListCreateSerializer, responses={201: TagListSerializer}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        serializer = ListCreateSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        tag_list = create_list(owner=request.user, **serializer.validated_data)
        return build_own_list_response(tag_list, status.HTTP_201_CREATED)


class ListDetailView(APIView):
    @extend_schema(operation_id="getList", responses=TagListDetailSerializer)
    def get(self, request: AuthenticatedRequest, list_id: UUID) -> Response:
        list_detail = load_list_detail(load_viewer(request.user.id), list_id)
        return Response(TagListDetailSerializer(list_detail).data)

    @extend_schema(
        operation_id="updateList", request=ListUpdateSerializer, responses=TagListSerializer
    )
    def patch(self, request: AuthenticatedRequest, list_id: UUID) -> Response:
        serializer = ListUpdateSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        tag_list = update_list(owner=request.user, list_id=list_id, **serializer.validated_data)
        return build_own_list_response(tag_list, status.HTTP_200_OK)

    @extend_schema(operation_id="deleteList", responses={204: None})
    def delete(self, request: AuthenticatedRequest, list_id: UUID) -> Response:
        delete_list(owner=request.user, list_id=list_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class SaveCollectionView(APIView):
    @extend_schema(
        operation_id="listSaves", parameters=[SaveQuerySerializer], responses=SavePageSerializer
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        serializer = SaveQuerySerializer(data=request.query_params)
        serializer.is_valid(raise_exception=True)
        page = load_save_page(load_viewer(request.user.id), **serializer.validated_data)
        return Response(SavePageSerializer(page).data)

    @extend_schema(
        operation_id="createSave", request=SaveCreateSerializer, responses={201: TagListSerializer}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        serializer = SaveCreateSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        tag_list = create_save(owner=request.user, **serializer.validated_data)
        return build_own_list_response(tag_list, status.HTTP_201_CREATED)

    @extend_schema(
        operation_id="deleteSave", parameters=[SaveDeleteSerializer], responses={204: None}
    )
    def delete(self, request: AuthenticatedRequest) -> Response:
        serializer = SaveDeleteSerializer(data=request.query_params)
        serializer.is_valid(raise_exception=True)
        delete_save(owner=request.user, **serializer.validated_data)
        return Response(status=status.HTTP_204_NO_CONTENT)
