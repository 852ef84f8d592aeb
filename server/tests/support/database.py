from contextlib import contextmanager

from sqlalchemy import event

from evencall.models.metadata import load_metadata


def read_all_rows(engine):
    """Return the decrypted rows of each table, by table name."""
    with engine.connect() as connection:
        return {
            table.name: connection.execute(table.select().order_by(*table.primary_key)).all()
            for table in load_metadata().sorted_tables
        }


def delete_all_rows(engine):
    tables = reversed(load_metadata().sorted_tables)
    with engine.begin() as connection:
        connection.exec_driver_sql("".join(f'DELETE FROM "{table.name}";' for table in tables))


@contextmanager
def record_statements(engine):
    """Yield the list of the statements that `engine` executes within the block."""
    statements = []

    def append_statement(connection, statement, *arguments):
        statements.append(statement)

    event.listen(engine, "before_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(engine, "before_execute", append_statement)
