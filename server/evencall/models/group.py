from datetime import date, datetime, time
from enum import StrEnum
from zoneinfo import ZoneInfo

from sqlalchemy import CheckConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from evencall.domain import shifts
from evencall.domain.dates import DateRange
from evencall.domain.holidays import HolidayDefinition, HolidayOccurrence, list_holiday_occurrences
from evencall.domain.rules import CallRules, WeekendBlock
from evencall.infrastructure.encryption import EncryptedText, generate_token, hash_token
from evencall.models.base import Entity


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
    time_zone: Mapped[str]
    max_consecutive: Mapped[int]
    shift_start: Mapped[time]
    holidays: Mapped[list[HolidayDefinition]] = mapped_column(JSONB)
    weekend_block: Mapped[WeekendBlock] = mapped_column(default=WeekendBlock.OFF)
    min_days_between_calls: Mapped[int] = mapped_column(default=0)
    avoids_time_off_eve: Mapped[bool] = mapped_column(default=False)
    uses_observed_holidays: Mapped[bool] = mapped_column(default=False)
    has_holiday_cap: Mapped[bool] = mapped_column(default=True)
    swap_approval: Mapped[SwapApproval] = mapped_column(default=SwapApproval.BY_MONTH_STATUS)
    call_in_line: Mapped[str] = mapped_column(default="")
    public_token: Mapped[str] = mapped_column(EncryptedText, deferred=True)
    public_token_hash: Mapped[str] = mapped_column(unique=True)
    # Increases by 1 with each update of the group's details. Part of a feed event's SEQUENCE.
    revision: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[datetime]

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)

    @property
    def call_rules(self) -> CallRules:
        return CallRules(
            max_consecutive=self.max_consecutive,
            weekend_block=self.weekend_block,
            min_days_between_calls=self.min_days_between_calls,
            avoids_time_off_eve=self.avoids_time_off_eve,
        )

    def compute_shift_date(self, instant: datetime) -> date:
        return shifts.compute_shift_date(instant, self.shift_start, self.zone)

    def compute_removal_date(self, removed_at: datetime | None) -> date:
        """Return the first date whose shift a removed member does not cover; else date.max."""
        return self.compute_shift_date(removed_at) if removed_at else date.max

    def compute_shift_interval(self, shift_date: date) -> tuple[datetime, datetime]:
        return shifts.compute_shift_interval(shift_date, self.shift_start, self.zone)

    def list_holiday_occurrences(self, date_range: DateRange) -> list[HolidayOccurrence]:
        return list_holiday_occurrences(self.holidays, date_range, self.uses_observed_holidays)

    def regenerate_public_token(self) -> None:
        self.public_token = generate_token()
        self.public_token_hash = hash_token(self.public_token)
