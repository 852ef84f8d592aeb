import httpx
import pytest
from authlib.oauth2.rfc7636 import create_s256_code_challenge

CODE_VERIFIER = "v" * 43


class SignInFlow:
    """Performs the steps of the app and the system browser."""

    def __init__(self, client, identity_transport):
        self._client = client
        self._browser = httpx.Client(transport=identity_transport)

    def start_attempt(self, redirect_uri="evencall://sign-in"):
        code_challenge = create_s256_code_challenge(CODE_VERIFIER)
        body = {"redirectUri": redirect_uri, "codeChallenge": code_challenge}
        return self._client.post("/auth/microsoft", json=body)

    def get_callback_url(self, email="ada.park@clinic.example", **form):
        authorization_url = self.start_attempt().json()["authorizationUrl"]
        response = self._browser.post(authorization_url, data={"email": email, **form})
        return response.headers["location"]

    def get_app_parameters(self, **form):
        """Return the query parameters with which the server redirects to the app."""
        response = self._client.get(self.get_callback_url(**form))
        return dict(httpx.URL(response.headers["location"]).params)

    def redeem_code(self, code, code_verifier=CODE_VERIFIER):
        body = {"code": code, "codeVerifier": code_verifier}
        return self._client.post("/auth/session", json=body)

    def get_credentials(self, **form):
        return self.redeem_code(self.get_app_parameters(**form)["code"]).json()


@pytest.fixture
def flow(client, identity_transport):
    return SignInFlow(client, identity_transport)
