from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from evencall.domain.permissions import Role
from evencall.infrastructure.encryption import EncryptedText
from evencall.models.base import ID_TYPE, Entity, define_reference, require_same_group


class InviteStatus(StrEnum):
    """A pending invite is expired once `expires_at` has passed."""

    PENDING = "pending"
    # Its sender can no longer invite, or its group is deleted. Resending makes it pending.
    SUSPENDED = "suspended"
    ACCEPTED = "accepted"
    REVOKED = "revoked"


class InviteDeliveryStatus(StrEnum):
    QUEUED = "queued"
    SENDING = "sending"
    SENT = "sent"
    FAILED = "failed"


class Invite(Entity):
    __tablename__ = "invites"
    __table_args__ = (
        require_same_group("member_id", "members"),
        require_same_group("inviter_member_id", "members"),
        CheckConstraint("role <> 'owner'", name="role"),
        Index(
            "uq_invites_pending",
            "group_id",
            "email_hash",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
    )

    group_id: Mapped[str] = define_reference("groups")
    inviter_member_id: Mapped[str] = mapped_column(ID_TYPE)
    # The member to whom accepting links the account. Null adds a member.
    member_id: Mapped[str | None] = mapped_column(ID_TYPE)
    email: Mapped[str] = mapped_column(EncryptedText)
    email_hash: Mapped[str] = mapped_column(index=True)
    role: Mapped[Role]
    is_covering: Mapped[bool]
    call_share_percent: Mapped[int]
    status: Mapped[InviteStatus]
    # Set by the job that sends the e-mail, so that the token exists nowhere but in that e-mail.
    token_hash: Mapped[str | None] = mapped_column(unique=True)
    delivery_status: Mapped[InviteDeliveryStatus] = mapped_column(index=True)
    queued_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)


IS_UNANSWERED = Invite.status.in_([InviteStatus.PENDING, InviteStatus.SUSPENDED])
