from datetime import date

from sqlalchemy import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from evencall.domain.dates import DateRange
from evencall.models.base import ID_TYPE, Entity, define_reference


class RequestRound(Entity):
    """A period in which members submit time off for some whole months."""

    __tablename__ = "request_rounds"

    group_id: Mapped[str] = define_reference("groups")
    start_date: Mapped[date]
    end_date: Mapped[date]
    # The last day on which a request is not late.
    deadline: Mapped[date]
    # Null once the reminder has been sent, or if there is none.
    reminder_date: Mapped[date | None] = mapped_column(index=True)
    answered_member_ids: Mapped[list[str]] = mapped_column(ARRAY(ID_TYPE))

    @property
    def dates(self) -> DateRange:
        return DateRange(self.start_date, self.end_date)
