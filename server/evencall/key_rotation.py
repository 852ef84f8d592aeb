"""Re-encrypts stored values with the first encryption key: `python -m evencall.key_rotation`."""

from typing import Any

from sqlalchemy import Column, Engine, and_, bindparam, select, tuple_

from evencall.bootstrap.production import load_production_settings
from evencall.infrastructure.database import create_database_engine
from evencall.infrastructure.encryption import EncryptedText
from evencall.models.metadata import load_metadata

BATCH_ROW_COUNT = 500


def rotate_encrypted_columns(engine: Engine) -> int:
    """Return the number of values re-encrypted. Safe while the API runs, and safe to repeat."""
    return sum(
        _rotate_column(engine, column)
        for table in load_metadata().sorted_tables
        for column in table.columns
        if isinstance(column.type, EncryptedText)
    )


def _rotate_column(engine: Engine, column: Column[Any]) -> int:
    """The column type decrypts with any key on SELECT and encrypts with the first on UPDATE."""
    key_columns = list(column.table.primary_key)
    first_batch = (
        select(*(key.label(f"key_{key.name}") for key in key_columns), column.label("plaintext"))
        .where(column.is_not(None))
        .order_by(*key_columns)
        .limit(BATCH_ROW_COUNT)
        .with_for_update(key_share=True)
    )
    update_row = (
        column.table.update()
        .where(and_(*(key == bindparam(f"key_{key.name}") for key in key_columns)))
        .values({column: bindparam("plaintext")})
    )
    value_count = 0
    batch = first_batch
    while True:
        with engine.begin() as connection:
            rows = connection.execute(batch).all()
            if not rows:
                return value_count
            connection.execute(update_row, [row._asdict() for row in rows])
        value_count += len(rows)
        *last_key, _ = rows[-1]
        batch = first_batch.where(tuple_(*key_columns) > tuple(last_key))


if __name__ == "__main__":
    rotated_count = rotate_encrypted_columns(create_database_engine(load_production_settings()))
    print(f"Re-encrypted {rotated_count} values")
