from rest_framework.test import APIClient

from doorstep.accounts.tests.factories import SessionFactory
from doorstep.accounts.tokens import issue_token_pair


def create_token_pair(profile, **session_fields):
    return issue_token_pair(SessionFactory(profile=profile, **session_fields))


def create_bearer_client(access_token):
    """The client is signed out if `access_token` is None."""
    if access_token is None:
        return APIClient()
    return APIClient(headers={"Authorization": f"Bearer {access_token}"})


class SignedInApiClient(APIClient):
    """Signs a new access token for each request, so that a test can move the clock."""

    def __init__(self, auth_session):
        super().__init__()
        self.auth_session = auth_session

    def request(self, **kwargs):
        access_token = issue_token_pair(self.auth_session)["access"]
        return super().request(HTTP_AUTHORIZATION=f"Bearer {access_token}", **kwargs)


def create_api_client(profile, **session_fields):
    return SignedInApiClient(SessionFactory(profile=profile, **session_fields))
