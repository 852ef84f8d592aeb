"""Dates and times as pages and documents show them."""

from datetime import date, datetime, time


def format_time(local_time: datetime | time) -> str:
    return f"{local_time:%I:%M %p}".removeprefix("0")


def format_full_date(day: date) -> str:
    return f"{day:%b} {day.day}, {day.year}"


def format_short_time(local_time: datetime | time) -> str:
    """Return `7 AM` or `7:30 AM`."""
    return format_time(local_time).replace(":00", "")
