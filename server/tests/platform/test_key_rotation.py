from cryptography.fernet import Fernet

from dev_server.settings import build_dev_settings
from evencall.infrastructure.database import create_database_engine
from evencall.key_rotation import BATCH_ROW_COUNT, rotate_encrypted_columns
from evencall.models.user import User
from tests.support.database import read_all_rows
from tests.support.populated_group import create_populated_group


def create_engine_with_keys(settings, *keys):
    return create_database_engine(
        build_dev_settings(settings.database_url, settings.public_url, encryption_keys=keys)
    )


def test_rotated_data_is_readable_with_new_key_alone(owner, runtime, settings):
    create_populated_group(owner)
    with runtime.begin_transaction() as transaction:
        transaction.session.add_all(
            User(auth_subject=str(index), display_name="Ada", email="", created_at=transaction.now)
            for index in range(BATCH_ROW_COUNT)
        )
    expected_rows = read_all_rows(runtime.engine)
    new_key = Fernet.generate_key().decode()

    rotate_encrypted_columns(create_engine_with_keys(settings, new_key, *settings.encryption_keys))

    assert read_all_rows(create_engine_with_keys(settings, new_key)) == expected_rows
