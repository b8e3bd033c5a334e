from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from accounts.avatars import delete_avatar, replace_avatar
from accounts.passwords import set_password
from accounts.serializers import (
    AvatarUploadSerializer,
    CurrentUserSerializer,
    PasswordUpdateSerializer,
    ProfileUpdateSerializer,
)
from accounts.throttling import enforce_rate_limits
from accounts.users import update_profile


class CurrentUserView(APIView):
    @extend_schema(operation_id="getCurrentUser", responses=CurrentUserSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(CurrentUserSerializer(request.user).data)

    @extend_schema(
        operation_id="updateCurrentUser",
        request=ProfileUpdateSerializer,
        responses=CurrentUserSerializer,
    )
    def patch(self, request: AuthenticatedRequest) -> Response:
        serializer = ProfileUpdateSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        user = update_profile(user=request.user, **serializer.validated_data)
        return Response(CurrentUserSerializer(user).data)


class AvatarView(APIView):
    parser_classes = [MultiPartParser]

    @extend_schema(
        operation_id="uploadAvatar", request=AvatarUploadSerializer, responses=CurrentUserSerializer
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        serializer = AvatarUploadSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        user = replace_avatar(user=request.user, **serializer.validated_data)
        return Response(CurrentUserSerializer(user).data)

    @extend_schema(operation_id="deleteAvatar", responses={200: CurrentUserSerializer})
    def delete(self, request: AuthenticatedRequest) -> Response:
        return Response(CurrentUserSerializer(delete_avatar(user=request.user)).data)


class PasswordView(APIView):
    @extend_schema(
        operation_id="setPassword",
        request=PasswordUpdateSerializer,
        responses=CurrentUserSerializer,
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        serializer = PasswordUpdateSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        enforce_rate_limits(request, action="password_change", email=request.user.email)
        user = set_password(session=request.auth, **serializer.validated_data)
        return Response(CurrentUserSerializer(user).data)
