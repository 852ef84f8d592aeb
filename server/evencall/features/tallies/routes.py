from typing import Annotated

from fastapi import APIRouter, Path

from evencall.core.access import EditScheduleAccess, ParticipateAccess
from evencall.core.tallies.schemas import TalliesResponse
from evencall.core.tallies.table import build_tallies_tables
from evencall.domain.schemas import Id, Year
from evencall.features.tallies.prior_holidays import set_prior_holiday_year
from evencall.features.tallies.schemas import PriorHolidayInput

router = APIRouter(tags=["tallies"])


@router.get("/groups/{group_id}/tallies")
def get_tallies(access: ParticipateAccess, year: Year) -> TalliesResponse:
    with access.open_context() as context:
        return build_tallies_tables(context, [year])[0]


@router.put("/groups/{group_id}/members/{member_id}/prior-holidays/{holiday_key}", status_code=204)
def set_prior_holiday(
    access: EditScheduleAccess,
    member_id: Id,
    holiday_key: Annotated[str, Path(max_length=60)],
    body: PriorHolidayInput,
) -> None:
    with access.open_context() as context:
        set_prior_holiday_year(context, member_id, holiday_key, body.year)
