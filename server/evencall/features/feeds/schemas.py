from evencall.domain.schemas import ApiModel


class FeedLinkResponse(ApiModel):
    https_url: str
    webcal_url: str


class FeedResponse(ApiModel):
    # Null until the user creates the link, and after they revoke it.
    link: FeedLinkResponse | None
