from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from evencall.models.base import Base, define_reference


class GroupDeletion(Base):
    """Marks a group that its Owner deleted and can still restore."""

    __tablename__ = "group_deletions"

    group_id: Mapped[str] = define_reference("groups", primary_key=True)
    deleted_at: Mapped[datetime] = mapped_column(index=True)
