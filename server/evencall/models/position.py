from datetime import date

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from evencall.models.base import ID_TYPE, Entity, define_reference, require_same_group


class Position(Entity):
    """A kind of call, such as Primary or Backup, which needs one member a day while active."""

    __tablename__ = "positions"
    __table_args__ = (UniqueConstraint("id", "group_id"),)

    group_id: Mapped[str] = define_reference("groups")
    name: Mapped[str]
    sort_order: Mapped[int]
    is_public: Mapped[bool] = mapped_column(default=True)
    # The first and last active dates. Null is unbounded; retiring a position sets end_date.
    start_date: Mapped[date | None]
    end_date: Mapped[date | None]

    def is_active_on(self, day: date) -> bool:
        return (self.start_date or date.min) <= day <= (self.end_date or date.max)


class Eligibility(Entity):
    """A period in which a member accrues fair share of a position.

    The member is eligible for the position while one of their periods has no accrual_end_date.
    """

    __tablename__ = "eligibilities"
    __table_args__ = (
        require_same_group("member_id", "members"),
        require_same_group("position_id", "positions"),
        Index(
            "uq_eligibilities_current",
            "member_id",
            "position_id",
            unique=True,
            postgresql_where=text("accrual_end_date IS NULL"),
        ),
    )

    group_id: Mapped[str] = define_reference("groups")
    position_id: Mapped[str] = mapped_column(ID_TYPE)
    member_id: Mapped[str] = mapped_column(ID_TYPE)
    # The day after the position's last assigned date when the member became eligible, if any.
    accrual_start_date: Mapped[date | None]
    accrual_end_date: Mapped[date | None]
