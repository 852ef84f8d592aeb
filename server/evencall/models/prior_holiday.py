from sqlalchemy.orm import Mapped, mapped_column

from evencall.models.base import ID_TYPE, Base, define_reference, require_same_group


class PriorHoliday(Base):
    """The year in which a member last worked a holiday before the group used Evencall."""

    __tablename__ = "prior_holidays"
    __table_args__ = (require_same_group("member_id", "members"),)

    member_id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True)
    holiday_key: Mapped[str] = mapped_column(primary_key=True)
    group_id: Mapped[str] = define_reference("groups")
    year: Mapped[int]
