from collections.abc import Sequence
from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import ARRAY, CheckConstraint, Date, ForeignKey, Index, false
from sqlalchemy.orm import Mapped, mapped_column

from evencall.domain.covers import Interval, get_shift_interval
from evencall.domain.dates import format_month
from evencall.domain.segments import build_cover
from evencall.domain.slot_calendar import SlotCalendar, SlotDefinition
from evencall.domain.slots import Slot
from evencall.domain.swaps import Call
from evencall.models.base import ID_TYPE, Entity, require_same_group


class SwapKind(StrEnum):
    GIVE = "give"
    TRADE = "trade"
    OFFER = "offer"


class SwapStatus(StrEnum):
    PENDING = "pending"
    AWAITING_APPROVAL = "awaiting_approval"
    APPLIED = "applied"
    # Applied, and then overwritten by a change other than a swap.
    SUPERSEDED = "superseded"
    # The recipient declines, an approver rejects and the requester withdraws.
    DECLINED = "declined"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"
    SHIFT_STARTED = "shift_started"
    # The hours of a cover request are over.
    EXPIRED = "expired"
    REASSIGNED = "reassigned"
    MEMBER_REMOVED = "member_removed"
    SETTINGS_CHANGED = "settings_changed"


class SwapRequest(Entity):
    """A request to move calls between two members, or for cover of some hours of one call."""

    __tablename__ = "swap_requests"
    __table_args__ = (
        require_same_group("requester_member_id", "members"),
        require_same_group("recipient_member_id", "members"),
        require_same_group("position_id", "positions"),
        require_same_group("return_position_id", "positions"),
        Index(None, "group_id", "resolved_at"),
        CheckConstraint(
            "(resolved_at IS NULL) = (status IN ('pending', 'awaiting_approval'))",
            name="resolution",
        ),
    )

    group_id: Mapped[str] = mapped_column(ID_TYPE, ForeignKey("groups.id", ondelete="CASCADE"))
    kind: Mapped[SwapKind]
    status: Mapped[SwapStatus]
    requester_member_id: Mapped[str] = mapped_column(ID_TYPE)
    # Null for an offer until a member accepts it.
    recipient_member_id: Mapped[str | None] = mapped_column(ID_TYPE)
    # The members who declined an offer.
    declined_member_ids: Mapped[list[str]] = mapped_column(ARRAY(ID_TYPE))
    # The requester's call.
    position_id: Mapped[str] = mapped_column(ID_TYPE)
    dates: Mapped[list[date]] = mapped_column(ARRAY(Date))
    # The recipient covers the requester's hours, and the holder stays.
    is_cover: Mapped[bool] = mapped_column(server_default=false())
    # Null is the shift's own start or end.
    cover_starts_at: Mapped[datetime | None]
    cover_ends_at: Mapped[datetime | None]
    # The recipient's call. Set for kind=trade.
    return_position_id: Mapped[str | None] = mapped_column(ID_TYPE)
    return_dates: Mapped[list[date] | None] = mapped_column(ARRAY(Date))
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]

    @property
    def call(self) -> Call:
        return Call(self.position_id, tuple(self.dates))

    @property
    def return_call(self) -> Call | None:
        if self.return_position_id and self.return_dates:
            return Call(self.return_position_id, tuple(self.return_dates))
        return None

    @property
    def calls(self) -> list[Call]:
        return [call for call in (self.call, self.return_call) if call]

    @property
    def slots(self) -> list[Slot]:
        return [slot for call in self.calls for slot in call.slots]

    @property
    def months(self) -> set[str]:
        return {format_month(slot.date) for slot in self.slots}

    @property
    def party_ids(self) -> set[str]:
        return set(filter(None, (self.requester_member_id, self.recipient_member_id)))

    @property
    def receiver_ids(self) -> dict[Slot, str | None]:
        """The member to whom the request moves each of its slots."""
        return {
            slot: self.recipient_member_id if call == self.call else self.requester_member_id
            for call in self.calls
            for slot in call.slots
        }

    def compute_cover_interval(self, definition: SlotDefinition) -> Interval:
        shift = get_shift_interval(definition)
        return shift.compute_overlap(self.cover_starts_at, self.cover_ends_at)

    def set_cover_hours(self, definition: SlotDefinition, intervals: Sequence[Interval]) -> None:
        """Store the span of `intervals`, which are in order and not empty."""
        starts_at, ends_at = intervals[0].starts_at, intervals[-1].ends_at
        cover = build_cover(definition, self.requester_member_id, starts_at, ends_at)
        self.cover_starts_at, self.cover_ends_at = cover.starts_at, cover.ends_at

    def compute_status(self, calendar: SlotCalendar, now: datetime) -> SwapStatus:
        """Return shift_started or expired from that instant, before the scheduled job stores it."""
        if self.resolved_at:
            return self.status
        if self.is_cover:
            definition = calendar.find_slot(self.slots[0])
            interval = definition and self.compute_cover_interval(definition)
            has_hours_left = interval and not interval.compute_overlap(now, None).is_empty
            return self.status if has_hours_left else SwapStatus.EXPIRED
        has_started = any(call.has_started(calendar, now) for call in self.calls)
        return SwapStatus.SHIFT_STARTED if has_started else self.status

    def is_open(self, calendar: SlotCalendar, now: datetime) -> bool:
        return self.resolved_at is None and self.compute_status(calendar, now) is self.status
