from datetime import date
from typing import Any

from sqlalchemy import Index, Row, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from evencall.domain.dates import DateRange
from evencall.domain.patterns import PositionPattern
from evencall.domain.slot_calendar import PositionDefinition
from evencall.domain.timeline import Timeline, create_timeline
from evencall.models.base import ID_TYPE, Entity, define_reference, require_same_group
from evencall.models.value_column import JsonValueColumn


class Position(Entity):
    """A kind of call, such as Primary or Backup, with its own shifts, blocks and points."""

    __tablename__ = "positions"
    __table_args__ = (
        UniqueConstraint("id", "group_id"),
        require_same_group("tally_position_id", "positions"),
    )

    group_id: Mapped[str] = define_reference("groups")
    name: Mapped[str]
    sort_order: Mapped[int]
    is_public: Mapped[bool] = mapped_column(default=True)
    # The first and last active dates. Null is unbounded; retiring a position sets end_date.
    start_date: Mapped[date | None]
    end_date: Mapped[date | None]
    patterns: Mapped[Timeline[PositionPattern]] = mapped_column(
        JsonValueColumn(Timeline[PositionPattern]), default=create_timeline(PositionPattern())
    )
    # The position whose tally this one shares. That one shares none itself.
    tally_position_id: Mapped[str | None] = mapped_column(ID_TYPE)
    call_in_line: Mapped[str] = mapped_column(default="")

    @property
    def definition(self) -> PositionDefinition:
        return build_position_definition(self)

    def is_active_on(self, day: date) -> bool:
        return (self.start_date or date.min) <= day <= (self.end_date or date.max)


def build_position_definition(position: Position | Row[*tuple[Any, ...]]) -> PositionDefinition:
    """Also accepts a row of the table, which loads faster than an ORM object."""
    return PositionDefinition(
        id=position.id,
        name=position.name,
        is_public=position.is_public,
        call_in_line=position.call_in_line,
        tally_id=position.tally_position_id or position.id,
        active_dates=DateRange(position.start_date or date.min, position.end_date or date.max),
        patterns=position.patterns,
    )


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
