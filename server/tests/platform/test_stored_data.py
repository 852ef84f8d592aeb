import subprocess

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev_server.database import (
    build_alembic_config,
)
from evencall.infrastructure.database import create_database_engine
from evencall.models.metadata import load_metadata
from tests.support import populated_group
from tests.support.database import read_all_rows
from tests.support.routes.messages import MESSAGE_BODY
from tests.support.routes.time_off import TIME_OFF_NOTE


@pytest.fixture
def restored_engine(owner, settings, empty_database_url, tmp_path):
    """An engine on a populated database's backup, restored as docs/deployment.md describes."""
    populated_group.create_populated_group(owner)
    dump_path = tmp_path / "evencall.dump"
    subprocess.check_call(
        ["pg_dump", "--format", "custom", "--file", dump_path, settings.database_url]
    )
    subprocess.check_call(["pg_restore", "--no-owner", "--dbname", empty_database_url, dump_path])
    engine = create_database_engine(
        settings.model_copy(update={"database_url": empty_database_url})
    )
    yield engine
    engine.dispose()


def test_migrations_match_models(runtime):
    with runtime.engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), load_metadata())

    assert differences == []


def test_populated_group_has_rows_in_every_table_but_those_of_sign_in(owner, runtime):
    populated_group.create_populated_group(owner)

    empty_table_names = {name for name, rows in read_all_rows(runtime.engine).items() if not rows}

    assert empty_table_names == {"sign_in_attempts", "sign_in_codes"}


def test_restored_backup_has_every_row(restored_engine, runtime):
    assert read_all_rows(restored_engine) == read_all_rows(runtime.engine)


def test_populated_database_migrates_down_and_up(restored_engine, empty_database_url):
    config = build_alembic_config(empty_database_url)
    expected_table_names = set(inspect(restored_engine).get_table_names())

    command.downgrade(config, "base")
    assert inspect(restored_engine).get_table_names() == ["alembic_version"]
    command.upgrade(config, "head")
    assert set(inspect(restored_engine).get_table_names()) == expected_table_names


def test_dump_contains_no_personal_text_or_token(owner, database_url):
    group, _ = populated_group.create_populated_group(owner)
    public_token = owner.fetch_json("GET", f"{group.path}/public-link")["url"].rpartition("/")[2]
    feed_url = owner.fetch_json("GET", f"{group.path}/feed")["link"]["httpsUrl"]
    private_texts = [
        "Okafor",
        "clinic.example",
        populated_group.MEMBER_SURNAME,
        MESSAGE_BODY,
        TIME_OFF_NOTE,
        public_token,
        feed_url.rpartition("/")[2].removesuffix(".ics"),
    ]

    dump = subprocess.check_output(["pg_dump", database_url], text=True)

    assert group.id in dump
    assert [text for text in private_texts if text in dump] == []
