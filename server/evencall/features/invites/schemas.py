from datetime import datetime
from typing import Annotated, Self

from email_validator import validate_email
from pydantic import AfterValidator, Field, StringConstraints, model_validator

from evencall.core.roster.creation import MAX_MEMBER_COUNT
from evencall.domain.call_shares import FULL_SHARE_PERCENT
from evencall.domain.permissions import AssignableRole, Role
from evencall.domain.schemas import ApiModel, Id, Percent, constrain_text
from evencall.models.invite import InviteDeliveryStatus

MAX_EMAIL_LENGTH = 254


def normalize_email(email: str) -> str:
    """Return `email` in lower-case ASCII, the form that every SMTP server accepts."""
    address = validate_email(email, allow_smtputf8=False, check_deliverability=False)
    return f"{address.local_part}@{address.ascii_domain}".lower()


EmailAddress = Annotated[str, constrain_text(3, MAX_EMAIL_LENGTH), AfterValidator(normalize_email)]
InviteToken = Annotated[str, StringConstraints(max_length=200)]


class InvitesInput(ApiModel):
    emails: list[EmailAddress] = Field(min_length=1, max_length=MAX_MEMBER_COUNT)
    role: AssignableRole = Role.VIEW_ONLY
    is_covering: bool = False
    # Ignored for an existing member, who keeps their call shares.
    call_share_percent: Percent = FULL_SHARE_PERCENT
    member_id: Id | None = None

    @model_validator(mode="after")
    def validate_email_count(self) -> Self:
        if self.member_id and len(self.emails) > 1:
            raise ValueError("expected exactly one entry in emails when memberId is set")
        return self


class CreatedInvitesResponse(ApiModel):
    invite_ids: list[str]
    # The addresses that belong to members, to which nothing was sent.
    skipped_emails: list[str]


class InviteResponse(ApiModel):
    id: str
    email: str
    role: Role
    member_id: str | None
    delivery_status: InviteDeliveryStatus
    expires_at: datetime


class InvitePreviewResponse(ApiModel):
    group_name: str
    site: str
    inviter_name: str
    role: Role
    # The name under which the caller will appear in the group.
    display_name: str
    is_existing_member: bool


class AcceptedInviteResponse(ApiModel):
    group_id: str
    member_id: str
