"""Creates, migrates and seeds the development database."""

import os
import sys

from sqlalchemy.orm import Session

from dev_server.database import drop_database, get_database_url, prepare_database
from dev_server.seed import seed_database
from dev_server.settings import build_dev_settings
from evencall.infrastructure.adapters.clock import get_system_time
from evencall.infrastructure.database import create_database_engine
from evencall.infrastructure.transaction import Transaction


def main() -> None:
    database_url = get_database_url(os.environ["DEV_DATABASE_SUFFIX"])
    if "--reset" in sys.argv:
        drop_database(database_url)
    prepare_database(database_url)
    settings = build_dev_settings(database_url, os.environ["DEV_API_URL"])
    with Session(create_database_engine(settings)) as session, session.begin():
        seed_database(Transaction(session, settings, get_system_time()))


if __name__ == "__main__":
    main()
