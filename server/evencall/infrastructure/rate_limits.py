"""Rate limits. Only sign-in is keyed by address, since a whole hospital can share one."""

from enum import Enum, unique
from time import monotonic

from limits import parse
from limits.errors import StorageError
from limits.storage import Storage
from limits.strategies import FixedWindowRateLimiter

from evencall.infrastructure.errors import RateLimitError
from evencall.infrastructure.runtime import Runtime

# A Redis that hangs would otherwise add its timeout to every write.
FALLBACK_SECONDS = 10


# Members with equal values would be aliases and share one counter.
@unique
class RateLimit(Enum):
    SIGN_IN_PER_ADDRESS = "1200/minute"
    WRITES_PER_LOGIN_SESSION = "5000/minute"
    INVITES_PER_USER = "500/hour"
    MESSAGES_PER_MEMBER = "60/minute"
    SWAPS_PER_MEMBER = "120/hour"
    AUTOFILL_PER_USER = "40/minute"
    IMPORTS_PER_USER = "20/minute"
    EXPORTS_PER_USER = "30/minute"


def enforce_rate_limit(runtime: Runtime, limit: RateLimit, key: str, cost: int = 1) -> None:
    def record_hit(storage: Storage) -> bool:
        limiter, arguments = FixedWindowRateLimiter(storage), (parse(limit.value), limit.name, key)
        # `hit` alone would also count the `cost` of a refused request.
        return limiter.test(*arguments, cost=cost) and limiter.hit(*arguments, cost=cost)

    is_fallback_active = monotonic() < runtime.rate_limit_fallback_deadline
    try:
        is_allowed = record_hit(
            runtime.fallback_rate_limit_storage
            if is_fallback_active
            else runtime.adapters.rate_limit_storage
        )
    except StorageError:
        runtime.rate_limit_fallback_deadline = monotonic() + FALLBACK_SECONDS
        is_allowed = record_hit(runtime.fallback_rate_limit_storage)
    if not is_allowed:
        raise RateLimitError("rate_limited", f"exceeded {limit.name}={limit.value}")
