from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from sync.selectors import load_changes
from sync.serializers import ChangePageSerializer, PullQuerySerializer


class PullView(APIView):
    @extend_schema(
        operation_id="pullChanges", parameters=[PullQuerySerializer], responses=ChangePageSerializer
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        serializer = PullQuerySerializer(data=request.query_params)
        serializer.is_valid(raise_exception=True)
        page = load_changes(owner=request.user, cursor=int(serializer.validated_data["cursor"]))
        return Response(ChangePageSerializer(page).data)
