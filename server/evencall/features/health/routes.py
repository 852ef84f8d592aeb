from fastapi import APIRouter

from evencall.core.access import RuntimeDependency
from evencall.features.health import readiness

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
async def check_liveness() -> None:
    """Succeeds while the process serves requests."""


@router.get("/health/ready", status_code=204)
def check_readiness(runtime: RuntimeDependency) -> None:
    """Succeeds while PostgreSQL answers, is migrated, and its values can be decrypted."""
    with runtime.begin_transaction(is_read_only=True) as transaction:
        readiness.require_migrated_schema(transaction.session)
        readiness.require_matching_encryption_key(transaction.session)
