from datetime import date, datetime

from evencall.models.group import Group


def compute_removal_date(group: Group, removed_at: datetime | None) -> date:
    """Return the first date on which a stored call needs cover and must not show the member.

    That is the date of the shift in progress at `removed_at`, or date.max for an active member.
    """
    return group.compute_shift_date(removed_at) if removed_at else date.max
