from fastapi import APIRouter

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
async def check_liveness() -> None:
    """Succeeds while the process serves requests."""
