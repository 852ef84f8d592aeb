"""The input of the tallies routes."""

from evencall.domain.schemas import ApiModel, Year


class PriorHolidayInput(ApiModel):
    # Null deletes the stored year.
    year: Year | None
