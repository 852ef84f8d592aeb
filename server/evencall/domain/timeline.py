"""Settings that apply from an effective date."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from typing import Generic, TypeVar

Value = TypeVar("Value")


@dataclass(frozen=True)
class Version(Generic[Value]):
    effective_date: date
    value: Value


@dataclass(frozen=True)
class Timeline(Generic[Value]):
    # In date order. The first has effective_date=date.min.
    versions: tuple[Version[Value], ...]

    @property
    def latest(self) -> Value:
        return self.versions[-1].value

    def get_value(self, day: date) -> Value:
        for version in reversed(self.versions):
            if version.effective_date <= day:
                break
        return version.value

    def apply_change(
        self, effective_date: date, change_value: Callable[[Value], Value]
    ) -> "Timeline[Value]":
        """Return the timeline with `change_value` applied to every date from `effective_date`."""
        versions: list[Version[Value]] = []
        for day in sorted({effective_date, *(item.effective_date for item in self.versions)}):
            value = self.get_value(day)
            if day >= effective_date:
                value = change_value(value)
            if not versions or value != versions[-1].value:
                versions.append(Version(day, value))
        return Timeline(tuple(versions))


def create_timeline(value: Value) -> Timeline[Value]:
    """Return a timeline in which `value` applies to every date."""
    return Timeline((Version(date.min, value),))
