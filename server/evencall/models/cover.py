import datetime as dt

from sqlalchemy import CheckConstraint, ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from evencall.models.base import ID_TYPE, Base, define_serial_id, require_same_group


class Cover(Base):
    """Part of a slot that a member takes. A cover with a higher id overrides one with a lower."""

    __tablename__ = "covers"
    __table_args__ = (
        require_same_group("member_id", "members"),
        require_same_group("position_id", "positions"),
        ForeignKeyConstraint(
            ["position_id", "date"],
            ["assignments.position_id", "assignments.date"],
            ondelete="CASCADE",
        ),
        CheckConstraint("starts_at < ends_at", name="time_order"),
        Index(None, "position_id", "date"),
        Index(None, "member_id", "date"),
    )

    id: Mapped[int] = define_serial_id()
    group_id: Mapped[str] = mapped_column(ID_TYPE)
    position_id: Mapped[str] = mapped_column(ID_TYPE)
    date: Mapped[dt.date]
    member_id: Mapped[str] = mapped_column(ID_TYPE)
    # Null is the shift's own start or end.
    starts_at: Mapped[dt.datetime | None]
    ends_at: Mapped[dt.datetime | None]
