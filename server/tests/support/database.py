from evencall.models.metadata import load_metadata


def read_all_rows(engine):
    """Return the decrypted rows of each table, by table name."""
    with engine.connect() as connection:
        return {
            table.name: connection.execute(table.select().order_by(*table.primary_key)).all()
            for table in load_metadata().sorted_tables
        }
