from django.urls import path

from accounts.views.auth import (
    LoginView,
    LogoutView,
    MagicLinkVerificationView,
    MagicLinkView,
    SignUpView,
)
from accounts.views.profile import AvatarView, PasswordView

# account_deletion routes /me, to which it adds DELETE.
urlpatterns = [
    path("auth/login", LoginView.as_view()),
    path("auth/logout", LogoutView.as_view()),
    path("auth/magic", MagicLinkView.as_view()),
    path("auth/magic/verify", MagicLinkVerificationView.as_view()),
    path("auth/signup", SignUpView.as_view()),
    path("me/avatar", AvatarView.as_view()),
    path("me/password", PasswordView.as_view()),
]
