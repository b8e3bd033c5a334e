from uuid import UUID

from django.http import Http404, StreamingHttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import status
from rest_framework.parsers import MultiPartParser
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from common.pagination import paginate_newest_first
from import_export.exporters.responses import EXPORT_FORMATS, build_export_response
from import_export.models import Import, ImportStatus
from import_export.serializers import (
    ImportConfirmationSerializer,
    ImportDetailSerializer,
    ImportPageSerializer,
    ImportQuerySerializer,
    ImportUploadSerializer,
)
from import_export.services import confirm_import, preview_import

IMPORT_PAGE_SIZE = 50
EXPORT_RESPONSES = {
    (200, content_type): OpenApiTypes.OBJECT if "json" in content_type else OpenApiTypes.BINARY
    for content_type, _ in EXPORT_FORMATS.values()
}


class ImportCollectionView(APIView):
    parser_classes = [MultiPartParser]

    @extend_schema(
        operation_id="listImports",
        parameters=[ImportQuerySerializer],
        responses=ImportPageSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """List the confirmed imports of the last 30 days, newest first."""
        serializer = ImportQuerySerializer(data=request.query_params)
        serializer.is_valid(raise_exception=True)
        imports = (
            Import.objects.filter(owner=request.user)
            .exclude(status=ImportStatus.PREVIEWED)
            .defer("pending_lists", "unlocated_places", "notices")
        )
        cursor = serializer.validated_data["cursor"]
        page = paginate_newest_first(imports, cursor, IMPORT_PAGE_SIZE)
        return Response(ImportPageSerializer(page).data)

    @extend_schema(
        operation_id="createImport",
        request=ImportUploadSerializer,
        responses={201: ImportDetailSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Parse a file and return its preview. Nothing is written until it is confirmed."""
        serializer = ImportUploadSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        new_import = preview_import(owner=request.user, **serializer.validated_data)
        return Response(ImportDetailSerializer(new_import).data, status=status.HTTP_201_CREATED)


class ImportDetailView(APIView):
    @extend_schema(operation_id="getImport", responses=ImportDetailSerializer)
    def get(self, request: AuthenticatedRequest, import_id: UUID) -> Response:
        own_import = get_object_or_404(Import, id=import_id, owner=request.user)
        return Response(ImportDetailSerializer(own_import).data)


class ImportConfirmationView(APIView):
    @extend_schema(
        operation_id="confirmImport",
        request=ImportConfirmationSerializer,
        responses=ImportDetailSerializer,
    )
    def post(self, request: AuthenticatedRequest, import_id: UUID) -> Response:
        """Start a previewed import or resume a failed one. Repeating the call changes nothing."""
        serializer = ImportConfirmationSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        confirm_import(owner=request.user, import_id=import_id, **serializer.validated_data)
        own_import = get_object_or_404(Import, id=import_id, owner=request.user)
        return Response(ImportDetailSerializer(own_import).data)


class ExportView(APIView):
    @extend_schema(
        operation_id="downloadExport",
        parameters=[OpenApiParameter("export_format", location="path", enum=list(EXPORT_FORMATS))],
        responses=EXPORT_RESPONSES,
    )
    def get(self, request: AuthenticatedRequest, export_format: str) -> StreamingHttpResponse:
        if export_format not in EXPORT_FORMATS:
            raise Http404
        return build_export_response(owner=request.user, format_name=export_format)
