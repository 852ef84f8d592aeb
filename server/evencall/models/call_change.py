import datetime as dt

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from evencall.models.base import ID_TYPE, Base, define_serial_id, require_same_group


class UnseenCallChange(Base):
    """A member gained or lost hours of a slot, and has not opened My schedule since."""

    __tablename__ = "unseen_call_changes"
    __table_args__ = (
        require_same_group("member_id", "members"),
        require_same_group("position_id", "positions"),
        Index(None, "member_id", "date"),
    )

    id: Mapped[int] = define_serial_id()
    group_id: Mapped[str] = mapped_column(ID_TYPE)
    member_id: Mapped[str] = mapped_column(ID_TYPE)
    position_id: Mapped[str] = mapped_column(ID_TYPE)
    date: Mapped[dt.date]
    # Whether the member held or worked the slot before the change.
    had_call: Mapped[bool]
    is_notified: Mapped[bool]
