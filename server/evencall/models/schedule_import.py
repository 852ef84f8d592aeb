from datetime import date, datetime

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from evencall.infrastructure.encryption import EncryptedText
from evencall.models.base import ID_TYPE, Base, Entity, define_reference, require_same_group


class ImportUpload(Entity):
    """The rows read from a file, kept until Apply. The file itself is never stored."""

    __tablename__ = "import_uploads"

    group_id: Mapped[str] = define_reference("groups")
    # A serialized UploadContent.
    content: Mapped[str] = mapped_column(EncryptedText)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class ImportedAccrual(Base):
    """When a member accrues fair share within the dates that one import wrote for a position."""

    __tablename__ = "imported_accruals"
    __table_args__ = (
        require_same_group("member_id", "members"),
        require_same_group("position_id", "positions"),
    )

    change_set_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("change_sets.id", ondelete="CASCADE"), primary_key=True
    )
    position_id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True)
    member_id: Mapped[str] = mapped_column(ID_TYPE, primary_key=True)
    group_id: Mapped[str] = define_reference("groups")
    import_start_date: Mapped[date]
    import_end_date: Mapped[date]
    # The start of the month of the member's first call.
    accrual_start_date: Mapped[date]
    # The end of the month of their last call. Null means for as long as they are eligible.
    accrual_end_date: Mapped[date | None]
