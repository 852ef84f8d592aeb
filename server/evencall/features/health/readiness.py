"""Checks that this process can serve requests from the database that it is configured with."""

from functools import cache
from pathlib import Path

from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from cryptography.fernet import InvalidToken
from sqlalchemy import select
from sqlalchemy.orm import Session

import evencall
from evencall.infrastructure.errors import ServiceUnavailableError
from evencall.models.user import User

MIGRATIONS_DIRECTORY = Path(evencall.__file__).parents[1] / "migrations"
DECRYPTED_ROW_COUNT = 20


def require_migrated_schema(session: Session) -> None:
    """An unknown revision passes: the next release migrates while this one still serves."""
    revision = MigrationContext.configure(session.connection()).get_current_revision()
    head_revision, *earlier_revisions = _list_revisions()
    if revision is None or revision in earlier_revisions:
        detail = f"revision={revision}; expected {head_revision}. Run `alembic upgrade head`"
        raise ServiceUnavailableError("database_not_migrated", detail)


def require_matching_encryption_key(session: Session) -> None:
    try:
        session.scalars(select(User.email).order_by(User.id).limit(DECRYPTED_ROW_COUNT)).all()
    except InvalidToken:
        detail = "no key in ENCRYPTION_KEYS decrypts the stored values"
        raise ServiceUnavailableError("encryption_key_mismatch", detail) from None


@cache
def _list_revisions() -> list[str]:
    """Return the newest revision first."""
    return [script.revision for script in ScriptDirectory(MIGRATIONS_DIRECTORY).walk_revisions()]
