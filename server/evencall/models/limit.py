from datetime import datetime

from sqlalchemy import ARRAY, Text
from sqlalchemy.orm import Mapped, mapped_column

from evencall.domain.limits import Limit, LimitPeriod, LimitUnit
from evencall.domain.patterns import DayType
from evencall.models.base import ID_TYPE, Entity, define_reference


class CallLimit(Entity):
    """The stored form of `domain.limits.Limit`."""

    __tablename__ = "call_limits"

    group_id: Mapped[str] = define_reference("groups")
    max_count: Mapped[float]
    unit: Mapped[LimitUnit]
    period: Mapped[LimitPeriod]
    period_length: Mapped[int | None]
    member_ids: Mapped[list[str]] = mapped_column(ARRAY(ID_TYPE))
    position_ids: Mapped[list[str]] = mapped_column(ARRAY(ID_TYPE))
    days: Mapped[list[str]] = mapped_column(ARRAY(Text))
    created_at: Mapped[datetime]

    @property
    def limit(self) -> Limit:
        return Limit(
            id=self.id,
            max_count=self.max_count,
            unit=self.unit,
            period=self.period,
            period_length=self.period_length,
            member_ids=frozenset(self.member_ids),
            position_ids=frozenset(self.position_ids),
            days=frozenset(map(DayType, self.days)),
        )
