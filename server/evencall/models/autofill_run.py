from datetime import datetime
from enum import StrEnum

from pydantic import JsonValue
from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from evencall.models.base import Entity, define_reference


class RunStatus(StrEnum):
    PENDING = "pending"
    PROPOSED = "proposed"
    APPLIED = "applied"
    FAILED = "failed"


class AutofillEngine(StrEnum):
    MODEL = "model"
    # The greedy solver filled at least one month.
    FALLBACK = "fallback"


class RunErrorCode(StrEnum):
    FAILED = "autofill_failed"
    TIMED_OUT = "autofill_timed_out"


class AutofillRun(Entity):
    """One request to fill month_count months from `month`, and its result."""

    __tablename__ = "autofill_runs"

    group_id: Mapped[str] = define_reference("groups")
    month: Mapped[str]
    month_count: Mapped[int]
    replaces_all: Mapped[bool]
    fills_past_days: Mapped[bool]
    status: Mapped[RunStatus]
    solved_month_count: Mapped[int] = mapped_column(default=0)
    enqueue_count: Mapped[int] = mapped_column(default=1)
    # The next three are set with status=proposed. `proposal` is a serialized AutofillProposal.
    engine: Mapped[AutofillEngine | None]
    proposal: Mapped[dict[str, JsonValue] | None] = mapped_column(JSONB(none_as_null=True))
    input_hash: Mapped[str | None]
    # Set with status=failed.
    error: Mapped[RunErrorCode | None]
    # Set with status=applied, unless the proposal changed no assignment.
    change_set_id: Mapped[int | None] = mapped_column(
        BigInteger, ForeignKey("change_sets.id", ondelete="CASCADE"), index=True
    )
    # The time of the last enqueue or progress report.
    updated_at: Mapped[datetime] = mapped_column(index=True)
