from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from evencall.infrastructure.encryption import EncryptedText
from evencall.models.base import ID_TYPE, Base, Entity, define_reference


class UploadStatus(StrEnum):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class ImportUpload(Entity):
    """A file and what was read from it, kept until Apply."""

    __tablename__ = "import_uploads"

    group_id: Mapped[str] = define_reference("groups")
    # Compressed, in Base64.
    file_content: Mapped[str] = mapped_column(EncryptedText, deferred=True)
    # A serialized ReadingOptions. The result of a job is stored only if they are still the same.
    options: Mapped[str]
    status: Mapped[UploadStatus]
    progress_percent: Mapped[int]
    # How many jobs have begun to read the file with these options.
    attempt_count: Mapped[int]
    # For status=ready, a serialized ImportFileSummary; for status=failed, a SerializedError.
    result: Mapped[str | None] = mapped_column(EncryptedText)
    # For status=ready, a serialized UploadContent.
    content: Mapped[str | None] = mapped_column(EncryptedText, deferred=True)
    updated_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class ImportAddition(Base):
    """Marks a row that an import created, so that its undo can delete it."""

    __abstract__ = True

    group_id: Mapped[str] = define_reference("groups")
    change_set_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("change_sets.id", ondelete="CASCADE"), index=True
    )


class ImportedMember(ImportAddition):
    __tablename__ = "imported_members"

    member_id: Mapped[str] = define_reference("members", primary_key=True)


class ImportedTimeOff(ImportAddition):
    __tablename__ = "imported_time_off"

    time_off_id: Mapped[str] = define_reference("time_off", primary_key=True)
    # As imported.
    start_date: Mapped[date]
    end_date: Mapped[date]


class ImportedPosition(Base):
    """A position that an import added, or whose first day it moved."""

    __tablename__ = "imported_positions"

    change_set_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("change_sets.id", ondelete="CASCADE"), primary_key=True
    )
    position_id: Mapped[str] = mapped_column(
        ID_TYPE, ForeignKey("positions.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    group_id: Mapped[str] = define_reference("groups")
    # Null if the import added the position.
    previous_start_date: Mapped[date | None]
    # As the import, or its latest undo, left it.
    start_date: Mapped[date]
