"""Whether a wish was granted, for the preview and for its member."""

import datetime as dt

from evencall.domain.availability import TimeOffType
from evencall.domain.schemas import ApiModel
from evencall.domain.wishes import RefusalReason


class WishOutcome(ApiModel):
    """A repeating entry has one outcome for each run of dates."""

    time_off_id: str
    member_id: str
    type: TimeOffType
    start_date: dt.date
    end_date: dt.date
    # The dates on which the wish is unmet. Empty if it is granted.
    unmet_dates: list[dt.date]
    # Why auto-fill did not grant it. Null if it is granted, or if auto-fill did not decide it.
    reason: RefusalReason | None


class WishOutcomesResponse(ApiModel):
    wishes: list[WishOutcome]
