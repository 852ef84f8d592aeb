from datetime import datetime

from sqlalchemy.orm import Mapped

from evencall.models.base import Entity, define_reference


class LoginSession(Entity):
    __tablename__ = "login_sessions"

    user_id: Mapped[str] = define_reference("users")
    expires_at: Mapped[datetime]
