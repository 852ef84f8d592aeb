from datetime import datetime
from typing import Annotated, Self

from email_validator import validate_email
from pydantic import AfterValidator, Field, StringConstraints, model_validator

from evencall.core.roster.creation import MAX_MEMBER_COUNT
from evencall.domain.call_shares import FULL_SHARE_PERCENT
from evencall.domain.permissions import AssignableRole, Role
from evencall.domain.schemas import MAX_DISPLAY_NAME_LENGTH, ApiModel, Id, Percent, constrain_text
from evencall.models.invite import InviteDeliveryStatus, InviteStatus

MAX_EMAIL_LENGTH = 254


def normalize_email(email: str) -> str:
    """Return `email` in lower-case ASCII, the form that every SMTP server accepts."""
    address = validate_email(email, allow_smtputf8=False, check_deliverability=False)
    return f"{address.local_part}@{address.ascii_domain}".lower()


EmailAddress = Annotated[str, constrain_text(3, MAX_EMAIL_LENGTH), AfterValidator(normalize_email)]
InviteToken = Annotated[str, StringConstraints(max_length=200)]


class InviteLink(ApiModel):
    """Accepting the invite to `email` links the account to this member."""

    email: EmailAddress
    member_id: Id


class InvitesInput(ApiModel):
    emails: list[EmailAddress] = Field(min_length=1, max_length=MAX_MEMBER_COUNT)
    role: AssignableRole = Role.VIEW_ONLY
    is_covering: bool = False
    # Ignored for an existing member, who keeps their call shares.
    call_share_percent: Percent = FULL_SHARE_PERCENT
    member_id: Id | None = Field(default=None, description="Short for one entry in `links`.")
    links: list[InviteLink] = Field(default_factory=list, max_length=MAX_MEMBER_COUNT)

    @property
    def member_id_by_email(self) -> dict[str, str]:
        if self.member_id:
            return {self.emails[0]: self.member_id}
        return {link.email: link.member_id for link in self.links}

    @model_validator(mode="after")
    def validate_links(self) -> Self:
        if self.member_id and (len(self.emails) > 1 or self.links):
            raise ValueError("expected one entry in emails and no links when memberId is set")
        member_ids = {self.member_id_by_email.get(email) for email in self.emails} - {None}
        if len(member_ids) < len(self.links):
            raise ValueError("expected each link to have its own memberId and entry in emails")
        return self


class RecipientInput(ApiModel):
    email: EmailAddress
    name: Annotated[str, StringConstraints(max_length=MAX_DISPLAY_NAME_LENGTH)] = ""


class RecipientsInput(ApiModel):
    recipients: list[RecipientInput] = Field(max_length=MAX_MEMBER_COUNT)


class CreatedInvitesResponse(ApiModel):
    invite_ids: list[str]
    # The addresses that belong to members, to which nothing was sent.
    skipped_emails: list[str]


class InviteResponse(ApiModel):
    id: str
    email: str
    role: Role
    member_id: str | None
    inviter_member_id: str
    call_share_percent: int
    status: InviteStatus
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
    # Null for an existing member, who keeps their call shares.
    call_share_percent: int | None


class AcceptedInviteResponse(ApiModel):
    group_id: str
    member_id: str
