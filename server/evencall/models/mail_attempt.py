from datetime import datetime

from sqlalchemy.orm import Mapped

from evencall.infrastructure.job_names import JobName
from evencall.models.base import Entity, define_reference


class MailAttempt(Entity):
    """One recent connection to the SMTP server. All workers count these against its limits."""

    __tablename__ = "mail_attempts"

    group_id: Mapped[str] = define_reference("groups")
    job_name: Mapped[JobName]
    is_open: Mapped[bool]
    # While is_open, the time at which the attempt of a crashed worker stops counting.
    ends_at: Mapped[datetime]
