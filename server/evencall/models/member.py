from datetime import date, datetime

from sqlalchemy import (
    ARRAY,
    CheckConstraint,
    Dialect,
    ForeignKey,
    Index,
    SmallInteger,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from evencall.domain.dates import DateRange
from evencall.domain.invisible_characters import remove_invisible_characters
from evencall.domain.permissions import Role
from evencall.infrastructure.encryption import EncryptedText
from evencall.models.base import ID_TYPE, Entity, define_reference, require_same_group
from evencall.models.value_column import JsonValueColumn

BLANK_NAME_LABEL = "Unnamed member"


class DisplayNameText(EncryptedText):
    """Reads a stored name without a visible character as a label. Migrations cannot decrypt."""

    cache_ok = True

    def process_result_value(self, value: str | None, dialect: Dialect) -> str | None:
        name = super().process_result_value(value, dialect)
        is_blank = name and not name.isascii() and not remove_invisible_characters(name)
        return BLANK_NAME_LABEL if is_blank else name


class Member(Entity):
    """A person in one group. The row outlives removal, so that past days keep their name."""

    __tablename__ = "members"
    __table_args__ = (
        UniqueConstraint("id", "group_id"),
        UniqueConstraint("user_id", "group_id"),
        Index("uq_members_owner", "group_id", unique=True, postgresql_where=text("role = 'owner'")),
        CheckConstraint(
            "role <> 'owner' OR COALESCE(user_id, former_user_id) IS NOT NULL",
            name="owner_has_account",
        ),
        CheckConstraint("removed_at IS NULL OR user_id IS NULL", name="removal_ends_access"),
    )

    group_id: Mapped[str] = define_reference("groups")
    # Set exactly while the member has access: null before an invite is accepted, after removal and
    # while the group is deleted.
    user_id: Mapped[str | None] = mapped_column(ID_TYPE, ForeignKey("users.id"))
    # The account of a member whose access has ended, for a restore, a last notice and erasure.
    former_user_id: Mapped[str | None] = mapped_column(
        ID_TYPE, ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # For a member without an account: the account whose messages, notes and phone number a merge
    # moved here. It grants no access.
    merged_user_id: Mapped[str | None] = mapped_column(
        ID_TYPE, ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # With merged_user_id: phone_number came from that account, and was not entered for this entry.
    has_merged_phone_number: Mapped[bool] = mapped_column(server_default="false")
    display_name: Mapped[str] = mapped_column(DisplayNameText)
    phone_number: Mapped[str | None] = mapped_column(EncryptedText)
    role: Mapped[Role]
    color: Mapped[str]
    is_covering: Mapped[bool]
    # The ranks of Monday to Sunday; 1 is the first choice.
    weekday_rank: Mapped[list[int] | None] = mapped_column(ARRAY(SmallInteger))
    # With merged_user_id: weekday_rank came from that account, and was not set for this entry.
    has_merged_weekday_rank: Mapped[bool] = mapped_column(server_default="false")
    sort_order: Mapped[int]
    joined_at: Mapped[datetime]
    # When the member first had access through an account.
    linked_at: Mapped[datetime | None]
    # When schedulers were last told that the erasure of the account will open calls.
    erasure_warned_at: Mapped[datetime | None]
    removed_at: Mapped[datetime | None]
    # The unfinished leaves at the time of removal, which a merge restores.
    suspended_leaves: Mapped[tuple[DateRange, ...]] = mapped_column(
        JsonValueColumn(tuple[DateRange, ...]), server_default="[]", deferred=True
    )

    @property
    def account_user_id(self) -> str | None:
        """The member's account, whether or not it has access now."""
        return self.user_id or self.former_user_id

    @property
    def data_owner_user_id(self) -> str | None:
        """The account to which the member's messages, notes and phone number belong."""
        return self.account_user_id or self.merged_user_id

    @property
    def has_account_phone_number(self) -> bool:
        """Whether phone_number belongs to data_owner_user_id."""
        return bool(self.account_user_id) or self.has_merged_phone_number

    @property
    def has_account_weekday_rank(self) -> bool:
        """Whether weekday_rank belongs to data_owner_user_id."""
        return bool(self.account_user_id) or self.has_merged_weekday_rank


class CallShare(Entity):
    """A member's call share from start_date until their next share. Before the first, it is 0."""

    __tablename__ = "call_shares"
    __table_args__ = (
        require_same_group("member_id", "members"),
        UniqueConstraint("member_id", "start_date", postgresql_nulls_not_distinct=True),
        CheckConstraint("percent BETWEEN 0 AND 100", name="percent"),
    )

    group_id: Mapped[str] = define_reference("groups")
    member_id: Mapped[str] = mapped_column(ID_TYPE)
    # Null means no start date.
    start_date: Mapped[date | None]
    percent: Mapped[int]
