import os
from datetime import timedelta

import pytest
from alembic import command
from sqlalchemy import NullPool, create_engine, text

from dev_server.database import (
    build_alembic_config,
    create_database,
    drop_database,
    get_database_url,
)
from evencall.infrastructure.database import parse_database_url

INSERT_SESSION = text("""
    WITH new_user AS (
        INSERT INTO users (id, auth_subject, display_name, email, created_at)
        VALUES (gen_random_uuid(), 'tenant:object', '', '', now()) RETURNING id
    )
    INSERT INTO login_sessions (id, user_id, expires_at)
    SELECT gen_random_uuid(), id, now() + interval '90 days' FROM new_user
""")


@pytest.fixture
def first_revision_url():
    url = get_database_url(f"_sessions_{os.getpid()}")
    create_database(url)
    command.upgrade(build_alembic_config(url), "0001")
    yield url
    drop_database(url)


def test_upgrade_limits_session_without_refresh_token_to_7_days(first_revision_url):
    engine = create_engine(parse_database_url(first_revision_url), poolclass=NullPool)
    with engine.begin() as connection:
        connection.execute(INSERT_SESSION)

    command.upgrade(build_alembic_config(first_revision_url), "head")

    with engine.connect() as connection:
        lifetime = connection.scalar(text("SELECT expires_at - now() FROM login_sessions"))
    assert timedelta(days=6) < lifetime <= timedelta(days=7)
