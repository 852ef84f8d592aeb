from fastapi import APIRouter
from sqlalchemy import select

from evencall.core.access import RuntimeDependency

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
async def check_liveness() -> None:
    """Succeeds while the process serves requests."""


@router.get("/health/ready", status_code=204)
def check_readiness(runtime: RuntimeDependency) -> None:
    """Succeeds while PostgreSQL answers. The API serves schedules without any other service."""
    with runtime.begin_transaction(is_read_only=True) as transaction:
        transaction.session.execute(select(1))
