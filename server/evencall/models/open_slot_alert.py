import datetime as dt

from sqlalchemy.orm import Mapped, mapped_column

from evencall.models.base import ID_TYPE, Base, require_same_group


class OpenSlotAlert(Base):
    """An open slot of which the schedulers have been notified."""

    __tablename__ = "open_slot_alerts"
    __table_args__ = (require_same_group("position_id", "positions"),)

    position_id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    group_id: Mapped[str] = mapped_column(ID_TYPE, index=True)
