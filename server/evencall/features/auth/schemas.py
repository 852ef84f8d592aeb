from pydantic import Field

from evencall.domain.schemas import ApiModel

URL_SAFE_PATTERN = r"^[A-Za-z0-9._~-]+$"


class StartSignInInput(ApiModel):
    redirect_uri: str = Field(max_length=200)
    # The S256 challenge of the app's PKCE verifier.
    code_challenge: str = Field(min_length=43, max_length=43, pattern=URL_SAFE_PATTERN)


class StartSignInResponse(ApiModel):
    authorization_url: str


class RedeemCodeInput(ApiModel):
    code: str = Field(max_length=128, pattern=URL_SAFE_PATTERN)
    code_verifier: str = Field(min_length=43, max_length=128, pattern=URL_SAFE_PATTERN)


class CredentialsResponse(ApiModel):
    bearer_token: str
    user_id: str
