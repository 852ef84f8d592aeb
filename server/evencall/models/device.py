from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from evencall.models.base import ID_TYPE, Base, define_reference


class DeviceToken(Base):
    """An installation of the app that receives notices. Sign-out deletes it with its session."""

    __tablename__ = "device_tokens"

    login_session_id: Mapped[str] = define_reference("login_sessions", primary_key=True)
    user_id: Mapped[str] = define_reference("users")
    installation_id: Mapped[str] = mapped_column(ID_TYPE, index=True)
    platform: Mapped[str]
    updated_at: Mapped[datetime]


class PendingNotice(Base):
    """A notice that one device has not yet acknowledged."""

    __tablename__ = "pending_notices"

    login_session_id: Mapped[str] = mapped_column(
        ID_TYPE, ForeignKey("device_tokens.login_session_id", ondelete="CASCADE"), primary_key=True
    )
    collapse_key: Mapped[str] = mapped_column(primary_key=True)
    notice_id: Mapped[str] = define_reference("notices")
