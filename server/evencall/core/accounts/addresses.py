"""The addresses that an account is proven to own."""

from evencall.infrastructure.encryption import hash_email
from evencall.infrastructure.settings import Settings
from evencall.models.user import User


def hash_verified_addresses(settings: Settings, user: User) -> set[str]:
    addresses = (user.verified_email, user.verified_upn)
    return {hash_email(settings, address) for address in addresses if address}


def get_verified_address(user: User) -> str | None:
    return user.verified_email or user.verified_upn
