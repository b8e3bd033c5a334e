from rest_framework import status
from rest_framework.exceptions import APIException


class InvalidCredentialsError(APIException):
    # Not 401, which tells the app that its session has ended.
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "invalid_credentials"
    default_detail = "No active account matches email and password."


class MagicLinkExpiredError(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "magic_link_expired"
    default_detail = "The token is unknown, expired or already used."


class AccountDeactivatedError(APIException):
    status_code = status.HTTP_403_FORBIDDEN
    default_code = "account_deactivated"
    default_detail = "Staff deactivated the account of this token."


class AccountMismatchError(APIException):
    status_code = status.HTTP_409_CONFLICT
    default_code = "account_mismatch"
    default_detail = "The token was not issued for expectedEmail. It has not been consumed."


class MailNotSentError(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "mail_not_sent"
    default_detail = "The SMTP server did not accept the message."
