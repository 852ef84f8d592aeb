"""Create schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "groups",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("site", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("max_consecutive", sa.Integer(), nullable=False),
        sa.Column("shift_start", sa.Time(), nullable=False),
        sa.Column("holidays", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "weekend_block",
            sa.Enum(
                "off",
                "saturday_to_sunday",
                "friday_to_sunday",
                name="weekendblock",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("min_days_between_calls", sa.Integer(), nullable=False),
        sa.Column("avoids_time_off_eve", sa.Boolean(), nullable=False),
        sa.Column("uses_observed_holidays", sa.Boolean(), nullable=False),
        sa.Column("has_holiday_cap", sa.Boolean(), nullable=False),
        sa.Column(
            "swap_approval",
            sa.Enum(
                "by_month_status",
                "any_editor",
                "not_required",
                name="swapapproval",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("call_in_line", sa.Text(), nullable=False),
        sa.Column("public_token", sa.Text(), nullable=False),
        sa.Column("public_token_hash", sa.Text(), nullable=False),
        sa.Column("revision", sa.Integer(), server_default="0", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "max_consecutive BETWEEN 1 AND 7", name=op.f("ck_groups_max_consecutive")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_groups")),
        sa.UniqueConstraint("public_token_hash", name=op.f("uq_groups_public_token_hash")),
    )
    op.create_table(
        "sign_in_attempts",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("state_hash", sa.Text(), nullable=False),
        sa.Column("nonce", sa.Text(), nullable=False),
        sa.Column("provider_code_verifier", sa.Text(), nullable=False),
        sa.Column("app_code_challenge", sa.Text(), nullable=False),
        sa.Column("app_redirect_uri", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_attempts")),
        sa.UniqueConstraint("state_hash", name=op.f("uq_sign_in_attempts_state_hash")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("verified_email", sa.Text(), nullable=True),
        sa.Column("verified_upn", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_users_auth_subject")),
    )
    op.create_table(
        "disabled_notice_switches",
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column(
            "switch",
            sa.Enum(
                "month_completed",
                "month_unlocked",
                "cover_needed",
                "swaps",
                "time_off",
                "messages",
                "email",
                name="noticeswitch",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_disabled_notice_switches_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "switch", name=op.f("pk_disabled_notice_switches")),
    )
    op.create_table(
        "feeds",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("group_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_feeds_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_feeds_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feeds")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_feeds_token_hash")),
        sa.UniqueConstraint(
            "user_id",
            "group_id",
            name=op.f("uq_feeds_user_id_group_id"),
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_index(op.f("ix_feeds_group_id"), "feeds", ["group_id"], unique=False)
    op.create_index(op.f("ix_feeds_user_id"), "feeds", ["user_id"], unique=False)
    op.create_table(
        "import_uploads",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("group_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("content", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_import_uploads_group_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_import_uploads")),
    )
    op.create_index(
        op.f("ix_import_uploads_expires_at"), "import_uploads", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_import_uploads_group_id"), "import_uploads", ["group_id"], unique=False
    )
    op.create_table(
        "login_sessions",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_login_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_login_sessions")),
    )
    op.create_index(op.f("ix_login_sessions_user_id"), "login_sessions", ["user_id"], unique=False)
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("group_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("former_user_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "owner",
                "member_manager",
                "schedule_editor",
                "view_only",
                name="role",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("color", sa.Text(), nullable=False),
        sa.Column("is_covering", sa.Boolean(), nullable=False),
        sa.Column("weekday_rank", sa.ARRAY(sa.SmallInteger()), nullable=True),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "role <> 'owner' OR user_id IS NOT NULL", name=op.f("ck_members_owner_has_account")
        ),
        sa.CheckConstraint(
            "removed_at IS NULL OR user_id IS NULL", name=op.f("ck_members_removal_ends_access")
        ),
        sa.ForeignKeyConstraint(
            ["former_user_id"],
            ["users.id"],
            name=op.f("fk_members_former_user_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_members_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_members_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
        sa.UniqueConstraint("id", "group_id", name=op.f("uq_members_id_group_id")),
        sa.UniqueConstraint("user_id", "group_id", name=op.f("uq_members_user_id_group_id")),
    )
    op.create_index(op.f("ix_members_former_user_id"), "members", ["former_user_id"], unique=False)
    op.create_index(op.f("ix_members_group_id"), "members", ["group_id"], unique=False)
    op.create_index(
        "uq_members_owner",
        "members",
        ["group_id"],
        unique=True,
        postgresql_where=sa.text("role = 'owner'"),
    )
    op.create_table(
        "notices",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("group_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "month_completed",
                "month_unlocked",
                "cover_needed",
                "message_created",
                "time_off_requested",
                "time_off_approved",
                "time_off_declined",
                "swap_requested",
                "swap_awaiting_approval",
                "swap_applied",
                "swap_closed",
                name="noticekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("month", sa.Text(), nullable=True),
        sa.Column("recipient_member_ids", sa.ARRAY(sa.Uuid(as_uuid=False)), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_pushed", sa.Boolean(), nullable=False),
        sa.Column("emailed_member_ids", sa.ARRAY(sa.Uuid(as_uuid=False)), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_notices_group_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notices")),
    )
    op.create_index(op.f("ix_notices_created_at"), "notices", ["created_at"], unique=False)
    op.create_index(op.f("ix_notices_group_id"), "notices", ["group_id"], unique=False)
    op.create_index(
        op.f("ix_notices_next_attempt_at"), "notices", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "positions",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("group_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("is_public", sa.Boolean(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_positions_group_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_positions")),
        sa.UniqueConstraint("id", "group_id", name=op.f("uq_positions_id_group_id")),
    )
    op.create_index(op.f("ix_positions_group_id"), "positions", ["group_id"], unique=False)
    op.create_table(
        "read_markers",
        sa.Column("group_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("message_id", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_read_markers_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_read_markers_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("group_id", "user_id", name=op.f("pk_read_markers")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("app_code_challenge", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sign_in_codes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_sign_in_codes_code_hash")),
    )
    op.create_index(op.f("ix_sign_in_codes_user_id"), "sign_in_codes", ["user_id"], unique=False)
    op.create_table(
        "call_shares",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("group_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("member_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("percent", sa.Integer(), nullable=False),
        sa.CheckConstraint("percent BETWEEN 0 AND 100", name=op.f("ck_call_shares_percent")),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_call_shares_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["member_id", "group_id"],
            ["members.id", "members.group_id"],
            name=op.f("fk_call_shares_member_id_group_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_call_shares")),
        sa.UniqueConstraint(
            "member_id",
            "start_date",
            name=op.f("uq_call_shares_member_id_start_date"),
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_index(op.f("ix_call_shares_group_id"), "call_shares", ["group_id"], unique=False)
    op.create_table(
        "change_sets",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("group_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "autofill",
                "manual",
                "swap",
                "import",
                "removal",
                "undo",
                "lock",
                "unlock",
                name="changekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("actor_member_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("month", sa.Text(), nullable=True),
        sa.Column("undone_change_set_id", sa.BigInteger(), nullable=True),
        sa.Column("change_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_member_id", "group_id"],
            ["members.id", "members.group_id"],
            name=op.f("fk_change_sets_actor_member_id_group_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_change_sets_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["undone_change_set_id"],
            ["change_sets.id"],
            name=op.f("fk_change_sets_undone_change_set_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_change_sets")),
        sa.UniqueConstraint(
            "undone_change_set_id", name=op.f("uq_change_sets_undone_change_set_id")
        ),
    )
    op.create_index(
        op.f("ix_change_sets_group_id_id"), "change_sets", ["group_id", "id"], unique=False
    )
    op.create_index(
        op.f("ix_change_sets_group_id_month"),
        "change_sets",
        ["group_id", "month"],
        unique=False,
        postgresql_where=sa.text("month IS NOT NULL"),
    )
    op.create_table(
        "device_tokens",
        sa.Column("login_session_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("installation_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["login_session_id"],
            ["login_sessions.id"],
            name=op.f("fk_device_tokens_login_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_device_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("login_session_id", name=op.f("pk_device_tokens")),
    )
    op.create_index(
        op.f("ix_device_tokens_installation_id"), "device_tokens", ["installation_id"], unique=False
    )
    op.create_index(op.f("ix_device_tokens_user_id"), "device_tokens", ["user_id"], unique=False)
    op.create_table(
        "eligibilities",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("group_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("position_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("member_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("accrual_start_date", sa.Date(), nullable=True),
        sa.Column("accrual_end_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_eligibilities_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["member_id", "group_id"],
            ["members.id", "members.group_id"],
            name=op.f("fk_eligibilities_member_id_group_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["position_id", "group_id"],
            ["positions.id", "positions.group_id"],
            name=op.f("fk_eligibilities_position_id_group_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_eligibilities")),
    )
    op.create_index(op.f("ix_eligibilities_group_id"), "eligibilities", ["group_id"], unique=False)
    op.create_index(
        "uq_eligibilities_current",
        "eligibilities",
        ["member_id", "position_id"],
        unique=True,
        postgresql_where=sa.text("accrual_end_date IS NULL"),
    )
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("group_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("inviter_member_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("member_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "owner",
                "member_manager",
                "schedule_editor",
                "view_only",
                name="role",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_covering", sa.Boolean(), nullable=False),
        sa.Column("call_share_percent", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "accepted", "revoked", name="invitestatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("token_hash", sa.Text(), nullable=True),
        sa.Column(
            "delivery_status",
            sa.Enum(
                "queued",
                "sending",
                "sent",
                "failed",
                name="invitedeliverystatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("queued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("role <> 'owner'", name=op.f("ck_invites_role")),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_invites_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["inviter_member_id", "group_id"],
            ["members.id", "members.group_id"],
            name=op.f("fk_invites_inviter_member_id_group_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id", "group_id"],
            ["members.id", "members.group_id"],
            name=op.f("fk_invites_member_id_group_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_invites_token_hash")),
    )
    op.create_index(
        op.f("ix_invites_delivery_status"), "invites", ["delivery_status"], unique=False
    )
    op.create_index(op.f("ix_invites_email_hash"), "invites", ["email_hash"], unique=False)
    op.create_index(op.f("ix_invites_expires_at"), "invites", ["expires_at"], unique=False)
    op.create_index(op.f("ix_invites_group_id"), "invites", ["group_id"], unique=False)
    op.create_index(
        "uq_invites_pending",
        "invites",
        ["group_id", "email_hash"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "messages",
        sa.Column("group_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("sender_member_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_messages_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["sender_member_id", "group_id"],
            ["members.id", "members.group_id"],
            name=op.f("fk_messages_sender_member_id_group_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("group_id", "id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "sender_member_id",
            "idempotency_key",
            name=op.f("uq_messages_sender_member_id_idempotency_key"),
        ),
    )
    op.create_table(
        "month_schedules",
        sa.Column("group_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("month", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("draft", "complete", name="monthstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("locked_by_member_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("locked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["group_id"],
            ["groups.id"],
            name=op.f("fk_month_schedules_group_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["locked_by_member_id", "group_id"],
            ["members.id", "members.group_id"],
            name=op.f("fk_month_schedules_locked_by_member_id_group_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("group_id", "month", name=op.f("pk_month_schedules")),
    )
    op.create_table(
        "ownership_transfers",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("group_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("member_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id", "group_id"],
            ["members.id", "members.group_id"],
            name=op.f("fk_ownership_transfers_member_id_group_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ownership_transfers")),
        sa.UniqueConstraint("group_id", name=op.f("uq_ownership_transfers_group_id")),
    )
    op.create_table(
        "prior_holidays",
        sa.Column("member_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("holiday_key", sa.Text(), nullable=False),
        sa.Column("group_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_prior_holidays_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["member_id", "group_id"],
            ["members.id", "members.group_id"],
            name=op.f("fk_prior_holidays_member_id_group_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", "holiday_key", name=op.f("pk_prior_holidays")),
    )
    op.create_index(
        op.f("ix_prior_holidays_group_id"), "prior_holidays", ["group_id"], unique=False
    )
    op.create_table(
        "swap_requests",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("group_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("give", "trade", "offer", name="swapkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "awaiting_approval",
                "applied",
                "declined",
                "rejected",
                "withdrawn",
                "shift_started",
                "reassigned",
                "member_removed",
                name="swapstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("requester_member_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("recipient_member_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("declined_member_ids", sa.ARRAY(sa.Uuid(as_uuid=False)), nullable=False),
        sa.Column("position_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("return_position_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("return_start_date", sa.Date(), nullable=True),
        sa.Column("return_end_date", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(resolved_at IS NULL) = (status IN ('pending', 'awaiting_approval'))",
            name=op.f("ck_swap_requests_resolution"),
        ),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_swap_requests_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["position_id", "group_id"],
            ["positions.id", "positions.group_id"],
            name=op.f("fk_swap_requests_position_id_group_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["recipient_member_id", "group_id"],
            ["members.id", "members.group_id"],
            name=op.f("fk_swap_requests_recipient_member_id_group_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["requester_member_id", "group_id"],
            ["members.id", "members.group_id"],
            name=op.f("fk_swap_requests_requester_member_id_group_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["return_position_id", "group_id"],
            ["positions.id", "positions.group_id"],
            name=op.f("fk_swap_requests_return_position_id_group_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_swap_requests")),
    )
    op.create_index(
        op.f("ix_swap_requests_group_id_resolved_at"),
        "swap_requests",
        ["group_id", "resolved_at"],
        unique=False,
    )
    op.create_index(
        "uq_swap_requests_open_call",
        "swap_requests",
        ["position_id", "start_date"],
        unique=True,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_table(
        "time_off",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("group_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("member_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "vacation",
                "out",
                "cme",
                "no_call",
                name="timeofftype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "declined",
                name="approvalstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_time_off_date_order")),
        sa.ForeignKeyConstraint(
            ["member_id", "group_id"],
            ["members.id", "members.group_id"],
            name=op.f("fk_time_off_member_id_group_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_time_off")),
    )
    op.create_index(
        op.f("ix_time_off_group_id_end_date"), "time_off", ["group_id", "end_date"], unique=False
    )
    op.create_index(
        "ix_time_off_pending",
        "time_off",
        ["group_id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "weekday_exclusions",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("group_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("member_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "declined",
                name="approvalstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.CheckConstraint("weekday BETWEEN 0 AND 6", name=op.f("ck_weekday_exclusions_weekday")),
        sa.ForeignKeyConstraint(
            ["group_id"],
            ["groups.id"],
            name=op.f("fk_weekday_exclusions_group_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id", "group_id"],
            ["members.id", "members.group_id"],
            name=op.f("fk_weekday_exclusions_member_id_group_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_weekday_exclusions")),
        sa.UniqueConstraint(
            "member_id", "weekday", name=op.f("uq_weekday_exclusions_member_id_weekday")
        ),
    )
    op.create_index(
        op.f("ix_weekday_exclusions_group_id"), "weekday_exclusions", ["group_id"], unique=False
    )
    op.create_table(
        "assignment_changes",
        sa.Column("change_set_id", sa.BigInteger(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("position_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("previous_member_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("new_member_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["change_set_id"],
            ["change_sets.id"],
            name=op.f("fk_assignment_changes_change_set_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "change_set_id", "date", "position_id", name=op.f("pk_assignment_changes")
        ),
    )
    op.create_table(
        "assignments",
        sa.Column("position_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("group_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("member_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column(
            "source",
            sa.Enum("auto", "manual", name="assignmentsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("change_set_id", sa.BigInteger(), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by_member_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["change_set_id"],
            ["change_sets.id"],
            name=op.f("fk_assignments_change_set_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id", "group_id"],
            ["members.id", "members.group_id"],
            name=op.f("fk_assignments_member_id_group_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["position_id", "group_id"],
            ["positions.id", "positions.group_id"],
            name=op.f("fk_assignments_position_id_group_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("position_id", "date", name=op.f("pk_assignments")),
    )
    op.create_index(
        op.f("ix_assignments_change_set_id"), "assignments", ["change_set_id"], unique=False
    )
    op.create_index(
        op.f("ix_assignments_group_id_date"), "assignments", ["group_id", "date"], unique=False
    )
    op.create_index(
        op.f("ix_assignments_member_id_date"), "assignments", ["member_id", "date"], unique=False
    )
    op.create_table(
        "autofill_runs",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("group_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("month", sa.Text(), nullable=False),
        sa.Column("month_count", sa.Integer(), nullable=False),
        sa.Column("replaces_all", sa.Boolean(), nullable=False),
        sa.Column("fills_past_days", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "proposed",
                "applied",
                "failed",
                name="runstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("solved_month_count", sa.Integer(), nullable=False),
        sa.Column("enqueue_count", sa.Integer(), nullable=False),
        sa.Column(
            "engine",
            sa.Enum("model", "fallback", name="autofillengine", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "proposal", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("input_hash", sa.Text(), nullable=True),
        sa.Column(
            "error",
            sa.Enum(
                "autofill_failed",
                "autofill_timed_out",
                name="runerrorcode",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("change_set_id", sa.BigInteger(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["change_set_id"],
            ["change_sets.id"],
            name=op.f("fk_autofill_runs_change_set_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_autofill_runs_group_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_autofill_runs")),
    )
    op.create_index(
        op.f("ix_autofill_runs_change_set_id"), "autofill_runs", ["change_set_id"], unique=False
    )
    op.create_index(op.f("ix_autofill_runs_group_id"), "autofill_runs", ["group_id"], unique=False)
    op.create_index(
        op.f("ix_autofill_runs_updated_at"), "autofill_runs", ["updated_at"], unique=False
    )
    op.create_table(
        "imported_accruals",
        sa.Column("change_set_id", sa.BigInteger(), nullable=False),
        sa.Column("position_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("member_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("group_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("import_start_date", sa.Date(), nullable=False),
        sa.Column("import_end_date", sa.Date(), nullable=False),
        sa.Column("accrual_start_date", sa.Date(), nullable=False),
        sa.Column("accrual_end_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["change_set_id"],
            ["change_sets.id"],
            name=op.f("fk_imported_accruals_change_set_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["group_id"],
            ["groups.id"],
            name=op.f("fk_imported_accruals_group_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id", "group_id"],
            ["members.id", "members.group_id"],
            name=op.f("fk_imported_accruals_member_id_group_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["position_id", "group_id"],
            ["positions.id", "positions.group_id"],
            name=op.f("fk_imported_accruals_position_id_group_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "change_set_id", "position_id", "member_id", name=op.f("pk_imported_accruals")
        ),
    )
    op.create_index(
        op.f("ix_imported_accruals_group_id"), "imported_accruals", ["group_id"], unique=False
    )
    op.create_table(
        "pending_notices",
        sa.Column("login_session_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("collapse_key", sa.Text(), nullable=False),
        sa.Column("notice_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.ForeignKeyConstraint(
            ["login_session_id"],
            ["device_tokens.login_session_id"],
            name=op.f("fk_pending_notices_login_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["notice_id"],
            ["notices.id"],
            name=op.f("fk_pending_notices_notice_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "login_session_id", "collapse_key", name=op.f("pk_pending_notices")
        ),
    )
    op.create_index(
        op.f("ix_pending_notices_notice_id"), "pending_notices", ["notice_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_pending_notices_notice_id"), table_name="pending_notices")
    op.drop_table("pending_notices")
    op.drop_index(op.f("ix_imported_accruals_group_id"), table_name="imported_accruals")
    op.drop_table("imported_accruals")
    op.drop_index(op.f("ix_autofill_runs_updated_at"), table_name="autofill_runs")
    op.drop_index(op.f("ix_autofill_runs_group_id"), table_name="autofill_runs")
    op.drop_index(op.f("ix_autofill_runs_change_set_id"), table_name="autofill_runs")
    op.drop_table("autofill_runs")
    op.drop_index(op.f("ix_assignments_member_id_date"), table_name="assignments")
    op.drop_index(op.f("ix_assignments_group_id_date"), table_name="assignments")
    op.drop_index(op.f("ix_assignments_change_set_id"), table_name="assignments")
    op.drop_table("assignments")
    op.drop_table("assignment_changes")
    op.drop_index(op.f("ix_weekday_exclusions_group_id"), table_name="weekday_exclusions")
    op.drop_table("weekday_exclusions")
    op.drop_index(
        "ix_time_off_pending", table_name="time_off", postgresql_where=sa.text("status = 'pending'")
    )
    op.drop_index(op.f("ix_time_off_group_id_end_date"), table_name="time_off")
    op.drop_table("time_off")
    op.drop_index(
        "uq_swap_requests_open_call",
        table_name="swap_requests",
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.drop_index(op.f("ix_swap_requests_group_id_resolved_at"), table_name="swap_requests")
    op.drop_table("swap_requests")
    op.drop_index(op.f("ix_prior_holidays_group_id"), table_name="prior_holidays")
    op.drop_table("prior_holidays")
    op.drop_table("ownership_transfers")
    op.drop_table("month_schedules")
    op.drop_table("messages")
    op.drop_index(
        "uq_invites_pending", table_name="invites", postgresql_where=sa.text("status = 'pending'")
    )
    op.drop_index(op.f("ix_invites_group_id"), table_name="invites")
    op.drop_index(op.f("ix_invites_expires_at"), table_name="invites")
    op.drop_index(op.f("ix_invites_email_hash"), table_name="invites")
    op.drop_index(op.f("ix_invites_delivery_status"), table_name="invites")
    op.drop_table("invites")
    op.drop_index(
        "uq_eligibilities_current",
        table_name="eligibilities",
        postgresql_where=sa.text("accrual_end_date IS NULL"),
    )
    op.drop_index(op.f("ix_eligibilities_group_id"), table_name="eligibilities")
    op.drop_table("eligibilities")
    op.drop_index(op.f("ix_device_tokens_user_id"), table_name="device_tokens")
    op.drop_index(op.f("ix_device_tokens_installation_id"), table_name="device_tokens")
    op.drop_table("device_tokens")
    op.drop_index(
        op.f("ix_change_sets_group_id_month"),
        table_name="change_sets",
        postgresql_where=sa.text("month IS NOT NULL"),
    )
    op.drop_index(op.f("ix_change_sets_group_id_id"), table_name="change_sets")
    op.drop_table("change_sets")
    op.drop_index(op.f("ix_call_shares_group_id"), table_name="call_shares")
    op.drop_table("call_shares")
    op.drop_index(op.f("ix_sign_in_codes_user_id"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_table("read_markers")
    op.drop_index(op.f("ix_positions_group_id"), table_name="positions")
    op.drop_table("positions")
    op.drop_index(op.f("ix_notices_next_attempt_at"), table_name="notices")
    op.drop_index(op.f("ix_notices_group_id"), table_name="notices")
    op.drop_index(op.f("ix_notices_created_at"), table_name="notices")
    op.drop_table("notices")
    op.drop_index(
        "uq_members_owner", table_name="members", postgresql_where=sa.text("role = 'owner'")
    )
    op.drop_index(op.f("ix_members_group_id"), table_name="members")
    op.drop_index(op.f("ix_members_former_user_id"), table_name="members")
    op.drop_table("members")
    op.drop_index(op.f("ix_login_sessions_user_id"), table_name="login_sessions")
    op.drop_table("login_sessions")
    op.drop_index(op.f("ix_import_uploads_group_id"), table_name="import_uploads")
    op.drop_index(op.f("ix_import_uploads_expires_at"), table_name="import_uploads")
    op.drop_table("import_uploads")
    op.drop_index(op.f("ix_feeds_user_id"), table_name="feeds")
    op.drop_index(op.f("ix_feeds_group_id"), table_name="feeds")
    op.drop_table("feeds")
    op.drop_table("disabled_notice_switches")
    op.drop_table("users")
    op.drop_table("sign_in_attempts")
    op.drop_table("groups")
