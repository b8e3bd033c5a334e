from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response

from account_deletion.services import delete_account
from accounts.authentication import AuthenticatedRequest
from accounts.views.profile import CurrentUserView


class DeletableCurrentUserView(CurrentUserView):
    @extend_schema(operation_id="deleteCurrentUser", responses={204: None})
    def delete(self, request: AuthenticatedRequest) -> Response:
        delete_account(user=request.user)
        return Response(status=status.HTTP_204_NO_CONTENT)
