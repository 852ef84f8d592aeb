"""Shifts in their API form, for `group.set_pattern`."""

WORKDAYS = ["mon", "tue", "wed", "thu", "fri"]
ALL_DAYS = [*WORKDAYS, "sat", "sun"]


def build_shift(start_time, end_time, days=ALL_DAYS):
    return {"days": days, "startTime": start_time, "endTime": end_time}
