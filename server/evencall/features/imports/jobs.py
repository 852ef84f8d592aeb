from sqlalchemy import delete

from evencall.infrastructure.runtime import Runtime
from evencall.models.schedule_import import ImportUpload


def delete_expired_uploads(runtime: Runtime) -> None:
    with runtime.begin_transaction() as transaction:
        is_expired = ImportUpload.expires_at <= transaction.now
        transaction.session.execute(delete(ImportUpload).where(is_expired))
