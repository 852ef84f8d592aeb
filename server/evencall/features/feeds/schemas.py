from evencall.domain.schemas import ApiModel


class FeedInput(ApiModel):
    # Whether each call is an all-day event on the date on which it starts.
    is_all_day: bool


class FeedLinkResponse(ApiModel):
    https_url: str
    webcal_url: str
    is_all_day: bool


class FeedResponse(ApiModel):
    # Null until the user creates the link, and after they revoke it.
    link: FeedLinkResponse | None
