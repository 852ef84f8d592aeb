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

    def build_headers(self, credentials):
        return {"Authorization": f"Bearer {credentials['bearerToken']}"}

    def is_signed_in(self, credentials):
        return self._client.get("/me", headers=self.build_headers(credentials)).status_code == 200


@pytest.fixture
def token_replies():
    """Responses that replace the provider's for the next token requests."""
    return []


@pytest.fixture
def identity_transport(identity_transport, token_replies):
    def handle_request(request):
        if token_replies and request.url.path.endswith("/token"):
            return token_replies.pop(0)
        return identity_transport.handle_request(request)

    return httpx.MockTransport(handle_request)


@pytest.fixture
def flow(client, identity_transport):
    return SignInFlow(client, identity_transport)
