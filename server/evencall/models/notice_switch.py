from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from evencall.models.base import Base, define_reference


class NoticeSwitch(StrEnum):
    MY_CALLS = "my_calls"
    MONTH_COMPLETED = "month_completed"
    MONTH_UNLOCKED = "month_unlocked"
    COVER_NEEDED = "cover_needed"
    SWAPS = "swaps"
    TIME_OFF = "time_off"
    MEMBERSHIP = "membership"
    MESSAGES = "messages"
    # Whether the notices that the other switches allow also go by e-mail.
    EMAIL = "email"


class DisabledNoticeSwitch(Base):
    """A switch that a user turned off. A switch without a row is on."""

    __tablename__ = "disabled_notice_switches"

    user_id: Mapped[str] = define_reference("users", primary_key=True)
    switch: Mapped[NoticeSwitch] = mapped_column(primary_key=True)
