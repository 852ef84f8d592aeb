"""Creates and migrates the databases of development and tests."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

import evencall

DEFAULT_DATABASE_URL = "postgresql:///evencall_dev"
ALEMBIC_CONFIG_PATH = Path(evencall.__file__).parents[1] / "alembic.ini"


def get_database_url(name_suffix: str = "") -> str:
    """Return DATABASE_URL with `name_suffix` appended to its database name."""
    url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return url.set(database=f"{url.database}{name_suffix}").render_as_string(hide_password=False)


@contextmanager
def _connect_to_server(database_url: str) -> Iterator[psycopg.Connection]:
    url = make_url(database_url)
    maintenance_url = url.set(drivername="postgresql", database="postgres")
    try:
        connection = psycopg.connect(
            maintenance_url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=3,
        )
    except psycopg.OperationalError:
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {url}: start it, or set DATABASE_URL."
        ) from None
    with connection:
        yield connection


def create_database(database_url: str) -> None:
    """Do nothing if the database exists."""
    name = str(make_url(database_url).database)
    with _connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(
                SQL("CREATE DATABASE {} ENCODING UTF8 TEMPLATE template0").format(Identifier(name))
            )


def prepare_database(database_url: str) -> None:
    create_database(database_url)
    command.upgrade(build_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    name = Identifier(str(make_url(database_url).database))
    with _connect_to_server(database_url) as connection:
        connection.execute(SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})
