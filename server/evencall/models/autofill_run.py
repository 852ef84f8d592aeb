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
    FALLBACK = "fallback"


class RunErrorCode(StrEnum):
    FAILED = "autofill_failed"
    TIMED_OUT = "autofill_timed_out"
    # Its member started another run before this one ended.
    REPLACED = "autofill_replaced"


class AutofillRun(Entity):
    """One request to fill month_count months from `month`, and its result."""

    __tablename__ = "autofill_runs"

    group_id: Mapped[str] = define_reference("groups")
    # Who started the run.
    member_id: Mapped[str] = define_reference("members")
    month: Mapped[str]
    month_count: Mapped[int]
    replaces_all: Mapped[bool]
    fills_past_days: Mapped[bool | None]
    # Serialized Pins.
    pins: Mapped[list[JsonValue]] = mapped_column(JSONB)
    status: Mapped[RunStatus]
    # Null while the run waits for a job to start it.
    progress_percent: Mapped[int | None]
    start_count: Mapped[int] = mapped_column(default=0)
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
    created_at: Mapped[datetime]
    # The time of the last enqueue or progress report.
    updated_at: Mapped[datetime] = mapped_column(index=True)
