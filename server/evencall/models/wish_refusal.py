import datetime as dt

from sqlalchemy.orm import Mapped, mapped_column

from evencall.domain.wishes import RefusalReason
from evencall.models.base import Base, define_reference


class WishRefusal(Base):
    """The reason why an applied auto-fill did not grant a wish, on the wish's first unmet date."""

    __tablename__ = "wish_refusals"

    time_off_id: Mapped[str] = define_reference("time_off", primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    reason: Mapped[RefusalReason]
