from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from moderation.serializers import ReportCreateSerializer
from moderation.services import create_report


class ReportCollectionView(APIView):
    @extend_schema(
        operation_id="createReport", request=ReportCreateSerializer, responses={204: None}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        serializer = ReportCreateSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        create_report(reporter=request.user, **serializer.validated_data)
        return Response(status=status.HTTP_204_NO_CONTENT)
