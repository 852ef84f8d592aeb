"""The PostgreSQL engine."""

from sqlalchemy import URL, Engine, NullPool, create_engine, exc, make_url

from evencall.infrastructure.encryption import register_cipher
from evencall.infrastructure.settings import Settings

CONNECT_TIMEOUT_SECONDS = 3
POOL_TIMEOUT_SECONDS = 15

SESSION_SETTINGS = {
    "timezone": "UTC",
    "statement_timeout": "30s",
    "lock_timeout": "4s",
    # Releases the group lock of a process that stopped in the middle of a transaction.
    "idle_in_transaction_session_timeout": "2min",
}
# An unreachable server cannot enforce statement_timeout, and TCP's defaults wait for hours.
TCP_OPTIONS = {"keepalives_idle": 5, "keepalives_interval": 2, "tcp_user_timeout": 10_000}
CONNECT_ARGUMENTS = {
    "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    "options": " ".join(f"-c {name}={value}" for name, value in SESSION_SETTINGS.items()),
    **TCP_OPTIONS,
}
DATABASE_UNAVAILABLE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: Settings) -> Engine:
    engine = create_engine(
        parse_database_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args=CONNECT_ARGUMENTS,
    )
    register_cipher(engine, settings)
    return engine


def create_unpooled_engine(settings: Settings) -> Engine:
    """Return an engine that opens and closes a connection for each use."""
    url = parse_database_url(settings.database_url)
    return create_engine(url, poolclass=NullPool, connect_args=CONNECT_ARGUMENTS)
