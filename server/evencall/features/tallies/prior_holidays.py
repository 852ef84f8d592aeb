"""Records the year in which a member last worked a holiday before the group used Evencall."""

from sqlalchemy import delete

from evencall.core.contexts import GroupContext
from evencall.core.roster.members import get_active_member
from evencall.infrastructure.errors import InvalidInputError, NotFoundError
from evencall.infrastructure.events import EventType
from evencall.models.prior_holiday import PriorHoliday


def set_prior_holiday_year(
    context: GroupContext, member_id: str, holiday_key: str, year: int | None
) -> None:
    member = get_active_member(context, member_id)
    if all(
        holiday.key != holiday_key for holiday in context.group.calendar_settings.latest.holidays
    ):
        raise NotFoundError("holiday_not_tracked", f"group has no holiday_key={holiday_key!r}")
    current_year = context.group.calendar.compute_local_time(context.now).year
    if year is not None and year > current_year:
        detail = f"year={year}; expected at most {current_year}"
        raise InvalidInputError("prior_year_in_future", detail)

    columns = {"group_id": context.group.id, "member_id": member.id, "holiday_key": holiday_key}
    if year is None:
        context.session.execute(delete(PriorHoliday).filter_by(**columns))
    else:
        context.session.merge(PriorHoliday(year=year, **columns))
    context.publish_change(EventType.SCHEDULE_CHANGED)
