from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from evencall.models.base import ID_TYPE, Entity, require_same_group


class OwnershipTransfer(Entity):
    """A transfer that the Owner has started. Confirming it or starting another deletes it."""

    __tablename__ = "ownership_transfers"
    __table_args__ = (require_same_group("member_id", "members"),)

    group_id: Mapped[str] = mapped_column(ID_TYPE, unique=True)
    member_id: Mapped[str] = mapped_column(ID_TYPE)
    expires_at: Mapped[datetime]
