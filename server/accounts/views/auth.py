from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from accounts.magic_links import send_magic_link, verify_magic_link
from accounts.passwords import log_in_user, sign_up_user
from accounts.serializers import (
    LoginSerializer,
    MagicLinkSerializer,
    MagicLinkSessionSerializer,
    MagicLinkVerificationSerializer,
    NewSessionSerializer,
    SignUpSerializer,
)
from accounts.throttling import enforce_rate_limits


class AnonymousView(APIView):
    """Ignores the Authorization header, so that a revoked token cannot prevent a sign-in."""

    authentication_classes = []
    permission_classes = []


class SignUpView(AnonymousView):
    @extend_schema(
        operation_id="signUp", request=SignUpSerializer, responses={201: NewSessionSerializer}
    )
    def post(self, request: Request) -> Response:
        serializer = SignUpSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        enforce_rate_limits(request, action="sign_up", email=serializer.validated_data["email"])
        session = sign_up_user(**serializer.validated_data)
        return Response(NewSessionSerializer(session).data, status=status.HTTP_201_CREATED)


class LoginView(AnonymousView):
    @extend_schema(operation_id="logIn", request=LoginSerializer, responses=NewSessionSerializer)
    def post(self, request: Request) -> Response:
        serializer = LoginSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        enforce_rate_limits(request, action="login", email=serializer.validated_data["email"])
        session = log_in_user(**serializer.validated_data)
        return Response(NewSessionSerializer(session).data)


class MagicLinkView(AnonymousView):
    @extend_schema(
        operation_id="requestMagicLink", request=MagicLinkSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        serializer = MagicLinkSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        enforce_rate_limits(request, action="magic_link", email=serializer.validated_data["email"])
        send_magic_link(**serializer.validated_data)
        return Response(status=status.HTTP_204_NO_CONTENT)


class MagicLinkVerificationView(AnonymousView):
    @extend_schema(
        operation_id="verifyMagicLink",
        request=MagicLinkVerificationSerializer,
        responses=MagicLinkSessionSerializer,
    )
    def post(self, request: Request) -> Response:
        serializer = MagicLinkVerificationSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        session = verify_magic_link(**serializer.validated_data)
        return Response(MagicLinkSessionSerializer(session).data)


class LogoutView(APIView):
    @extend_schema(operation_id="logOut", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest) -> Response:
        request.auth.delete()
        return Response(status=status.HTTP_204_NO_CONTENT)
