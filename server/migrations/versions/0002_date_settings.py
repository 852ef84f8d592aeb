"""Date the settings, and add shifts, blocks, covers, limits and repeating requests."""

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    pass


def downgrade() -> None:
    pass
