"""The editor's corrections to how a file is read, and the group's names that guide the reading."""

from dataclasses import dataclass
from enum import StrEnum

from pydantic import Field

from evencall.domain.schemas import ApiModel, Month, Year
from evencall.features.imports import limits
from evencall.features.imports.dates import DateOrder

MAX_LISTED_COLUMN_COUNT = 100


class Layout(StrEnum):
    # A date in each row, with names beside it.
    LIST = "list"
    # A date in each row, a person in each column, a task in each cell.
    STAFF_COLUMNS = "staff_columns"
    # Dates in a row, with names below them.
    CALENDAR = "calendar"
    # A calendar with a name column and a task column for each day, as QGenda exports it.
    PAIRED_CALENDAR = "paired_calendar"
    # A person in each row, a date in each column, a task in each cell.
    STAFF_ROWS = "staff_rows"
    SKIP = "skip"


class ColumnRole(StrEnum):
    DATE = "date"
    END_DATE = "end_date"
    # The first of seven days.
    WEEK_START = "week_start"
    # The first day of a weekend, which ends on Sunday.
    WEEKEND_START = "weekend_start"
    WEEKDAY = "weekday"
    # The month or the year of the day numbers in the date column.
    MONTH = "month"
    NAME = "name"
    FIRST_NAME = "first_name"
    TASK = "task"
    START_TIME = "start_time"
    END_TIME = "end_time"
    IGNORE = "ignore"


class ColumnCorrection(ApiModel):
    column_index: int = Field(ge=0, lt=MAX_LISTED_COLUMN_COUNT)
    role: ColumnRole


class SheetCorrection(ApiModel):
    """Whatever is null or absent is detected."""

    sheet_index: int = Field(ge=0, lt=limits.SHEET_COUNT.maximum)
    layout: Layout | None = None
    columns: list[ColumnCorrection] = Field(default=[], max_length=MAX_LISTED_COLUMN_COUNT)
    # The month of the first day numbers that have no title.
    month: Month | None = None


class ReadingOptions(ApiModel):
    # Applies only to a file whose dates fit both orders equally well.
    date_order: DateOrder = DateOrder.MONTH_FIRST
    # The year of the first date that is written without one. It overrides a title's year.
    year: Year | None = None
    sheets: list[SheetCorrection] = Field(default=[], max_length=limits.SHEET_COUNT.maximum)

    def get_correction(self, sheet_index: int) -> SheetCorrection:
        corrections = (item for item in self.sheets if item.sheet_index == sheet_index)
        return next(corrections, SheetCorrection(sheet_index=sheet_index))


@dataclass(frozen=True)
class KnownNames:
    """In lower case. They override the word lists, so a member `Open` is not an open day."""

    members: frozenset[str] = frozenset()
    positions: frozenset[str] = frozenset()

    def is_member(self, text: str) -> bool:
        return text.lower() in self.members

    def is_position(self, text: str) -> bool:
        return text.lower() in self.positions
