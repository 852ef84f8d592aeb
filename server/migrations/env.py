"""Runs the migrations on DATABASE_URL, or on the `database_url` attribute that a caller sets."""

import os
from typing import Literal

from alembic import context
from sqlalchemy import NullPool, create_engine

from evencall.infrastructure.database import parse_database_url
from evencall.infrastructure.encryption import EncryptedText
from evencall.models.metadata import load_metadata
from evencall.models.value_column import JsonValueColumn


def render_item(item_kind: str, item: object, autogen_context: object) -> str | Literal[False]:
    """Generated migrations name the storage type, so that they import nothing from the server."""
    if isinstance(item, JsonValueColumn):
        return "postgresql.JSONB()"
    return "sa.Text()" if isinstance(item, EncryptedText) else False


database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_engine(parse_database_url(database_url), poolclass=NullPool)
with engine.connect() as connection:
    context.configure(connection, target_metadata=load_metadata(), render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
