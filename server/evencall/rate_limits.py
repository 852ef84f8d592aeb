"""Rate limits. Only sign-in is keyed by address, since a whole hospital can share one."""

from enum import Enum

from limits import parse
from limits.strategies import FixedWindowRateLimiter

from evencall.errors import RateLimitError
from evencall.runtime import Runtime


class RateLimit(Enum):
    SIGN_IN_PER_ADDRESS = "1200/minute"
    INVITES_PER_USER = "500/hour"
    MESSAGES_PER_MEMBER = "60/minute"
    AUTOFILL_PER_USER = "40/minute"
    IMPORTS_PER_USER = "20/minute"
    EXPORTS_PER_USER = "30/minute"


def enforce_rate_limit(runtime: Runtime, limit: RateLimit, key: str, cost: int = 1) -> None:
    limiter = FixedWindowRateLimiter(runtime.adapters.rate_limit_storage)
    if not limiter.hit(parse(limit.value), limit.name, key, cost=cost):
        raise RateLimitError("rate_limited", f"exceeded {limit.name}={limit.value}")
