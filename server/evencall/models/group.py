from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from evencall.domain.group_calendar import CalendarSettings, GroupCalendar
from evencall.domain.rules import DEFAULT_MIN_REST_HOURS, BalancePeriod, CallRules
from evencall.domain.timeline import Timeline
from evencall.infrastructure.encryption import EncryptedText, generate_token, hash_token
from evencall.models.base import Entity
from evencall.models.value_column import JsonValueColumn


class SwapApproval(StrEnum):
    # An editor approves in a draft month, the Owner in a complete one.
    BY_MONTH_STATUS = "by_month_status"
    ANY_EDITOR = "any_editor"
    NOT_REQUIRED = "not_required"


class Group(Entity):
    __tablename__ = "groups"
    __table_args__ = (CheckConstraint("max_consecutive BETWEEN 1 AND 7", name="max_consecutive"),)

    name: Mapped[str]
    site: Mapped[str]
    calendar_settings: Mapped[Timeline[CalendarSettings]] = mapped_column(
        JsonValueColumn(Timeline[CalendarSettings])
    )
    max_consecutive: Mapped[int]
    min_rest_hours: Mapped[int] = mapped_column(default=DEFAULT_MIN_REST_HOURS)
    tally_start_month: Mapped[int] = mapped_column(default=1)
    balance_period: Mapped[BalancePeriod] = mapped_column(default=BalancePeriod.MONTH)
    min_days_between_calls: Mapped[int] = mapped_column(default=0)
    avoids_time_off_eve: Mapped[bool] = mapped_column(default=False)
    has_holiday_cap: Mapped[bool] = mapped_column(default=True)
    swap_approval: Mapped[SwapApproval] = mapped_column(default=SwapApproval.BY_MONTH_STATUS)
    call_in_line: Mapped[str] = mapped_column(default="")
    public_token: Mapped[str] = mapped_column(EncryptedText, deferred=True)
    public_token_hash: Mapped[str] = mapped_column(unique=True)
    # Increases with each change to the details or to a member. Part of a feed event's SEQUENCE.
    revision: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[datetime]

    @property
    def calendar(self) -> GroupCalendar:
        return GroupCalendar(self.calendar_settings)

    @property
    def call_rules(self) -> CallRules:
        return CallRules(
            max_consecutive=self.max_consecutive,
            min_rest_hours=self.min_rest_hours,
            tally_start_month=self.tally_start_month,
            balance_period=self.balance_period,
            min_days_between_calls=self.min_days_between_calls,
            avoids_time_off_eve=self.avoids_time_off_eve,
        )

    def regenerate_public_token(self) -> None:
        self.public_token = generate_token()
        self.public_token_hash = hash_token(self.public_token)
