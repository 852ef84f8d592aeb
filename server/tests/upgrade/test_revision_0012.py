"""Revision 0011 cannot hold suspended time off or a second undo, so a downgrade converts them."""

import subprocess

from alembic import command
from sqlalchemy import NullPool, create_engine, text

from dev_server.database import (
    build_alembic_config,
)
from evencall.infrastructure.database import parse_database_url
from tests.support.history import write_change_set
from tests.support.members import remove_member


def test_data_migrates_down_to_0011_and_up(owner, group, ben_id, database_url, empty_database_url):
    group.add_time_off(ben_id, "2027-01-10", "2027-01-20")
    group.add_time_off(ben_id, "2027-03-01", "2027-03-05")
    remove_member(group, ben_id)
    updates = dict.fromkeys(["2027-06-30", "2027-07-01"], group.owner_member_id)
    undo_path = write_change_set(group, "autofill", updates) + "/undo"
    group.mark_complete("2027-06")
    for path in (undo_path, f"{group.path}/months/2027-06/unlock", undo_path):
        owner.fetch_json("POST", path)
    dump = subprocess.check_output(["pg_dump", database_url])
    subprocess.run(["psql", empty_database_url], input=dump, check=True, capture_output=True)

    command.downgrade(build_alembic_config(empty_database_url), "0011")
    command.upgrade(build_alembic_config(empty_database_url), "0012")

    with create_engine(
        parse_database_url(empty_database_url), poolclass=NullPool
    ).connect() as connection:
        entries = connection.execute(text("SELECT end_date::text, cutoff_date FROM time_off")).all()
        kinds = connection.scalars(text("SELECT kind FROM change_sets ORDER BY id")).all()
    assert entries == [("2027-01-15", None)]
    assert kinds[-3:] == ["undo", "unlock", "manual"]
