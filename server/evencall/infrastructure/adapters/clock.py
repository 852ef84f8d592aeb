from datetime import UTC, datetime


def get_system_time() -> datetime:
    return datetime.now(UTC)
