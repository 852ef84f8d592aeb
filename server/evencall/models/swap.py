from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from evencall.domain.dates import format_month
from evencall.domain.slots import Slot
from evencall.domain.swaps import Call, Transfer
from evencall.models.base import ID_TYPE, Entity, require_same_group


class SwapKind(StrEnum):
    GIVE = "give"
    TRADE = "trade"
    OFFER = "offer"


class SwapStatus(StrEnum):
    PENDING = "pending"
    AWAITING_APPROVAL = "awaiting_approval"
    APPLIED = "applied"
    # The recipient declines, an approver rejects and the requester withdraws.
    DECLINED = "declined"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"
    SHIFT_STARTED = "shift_started"
    REASSIGNED = "reassigned"
    MEMBER_REMOVED = "member_removed"


class SwapRequest(Entity):
    """A request to move call between two members."""

    __tablename__ = "swap_requests"
    __table_args__ = (
        require_same_group("requester_member_id", "members"),
        require_same_group("recipient_member_id", "members"),
        require_same_group("position_id", "positions"),
        require_same_group("return_position_id", "positions"),
        Index(None, "group_id", "resolved_at"),
        Index(
            "uq_swap_requests_open_call",
            "position_id",
            "start_date",
            unique=True,
            postgresql_where=text("resolved_at IS NULL"),
        ),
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
    start_date: Mapped[date]
    end_date: Mapped[date]
    # The recipient's call. Set for kind=trade.
    return_position_id: Mapped[str | None] = mapped_column(ID_TYPE)
    return_start_date: Mapped[date | None]
    return_end_date: Mapped[date | None]
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]

    @property
    def call(self) -> Call:
        return Call(self.position_id, self.start_date, self.end_date)

    @property
    def return_call(self) -> Call | None:
        if self.return_position_id and self.return_start_date and self.return_end_date:
            return Call(self.return_position_id, self.return_start_date, self.return_end_date)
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

    def is_open(self, current_shift_date: date) -> bool:
        has_started = any(call.start_date <= current_shift_date for call in self.calls)
        return self.resolved_at is None and not has_started

    def compute_status(self, current_shift_date: date) -> SwapStatus:
        """Return shift_started from the start of a shift, before the scheduled job stores it."""
        if self.resolved_at or self.is_open(current_shift_date):
            return self.status
        return SwapStatus.SHIFT_STARTED

    def list_transfers(self, recipient_member_id: str) -> list[Transfer]:
        transfers = [Transfer(self.call, recipient_member_id)]
        if self.return_call:
            transfers.append(Transfer(self.return_call, self.requester_member_id))
        return transfers
