"""Disambiguates positions of one name in a spreadsheet's header."""

from collections import Counter
from collections.abc import Iterable

from evencall.domain.slot_calendar import SlotCalendar


def label_positions(calendar: SlotCalendar) -> dict[str, str]:
    """Return a distinct label by position id. The latest position of a name has the plain one."""
    positions = sorted(
        calendar.positions.values(), key=lambda item: item.active_dates.end, reverse=True
    )
    labels = number_repeated_labels(position.name for position in positions)
    return {position.id: label for position, label in zip(positions, labels, strict=True)}


def number_repeated_labels(labels: Iterable[str]) -> list[str]:
    """Return `Backup`, `Backup (2)` for two labels `Backup`. Letter case makes no difference."""
    result: dict[str, str] = {}
    repeat_counts: Counter[str] = Counter()
    for label in labels:
        candidate = label
        while candidate.casefold() in result:
            repeat_counts[label.casefold()] += 1
            candidate = f"{label} ({repeat_counts[label.casefold()] + 1})"
        result[candidate.casefold()] = candidate
    return list(result.values())
