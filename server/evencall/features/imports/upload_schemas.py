"""How a file was read, before its names and tasks are matched to the group's."""

import datetime as dt

from pydantic import Field

from evencall.domain.schemas import ApiModel
from evencall.features.imports.dates import DateOrder
from evencall.features.imports.options import ColumnRole, Layout, ReadingOptions
from evencall.features.imports.reading import CellUse, UnusedReason
from evencall.models.schedule_import import UploadStatus


class ImportColumnResponse(ApiModel):
    column_index: int
    letter: str
    # The column's first distinct texts.
    samples: list[str]
    role: ColumnRole


class ImportCellResponse(ApiModel):
    text: str
    # Null if the cell was not used.
    use: CellUse | None


class ImportEntryResponse(ApiModel):
    date: dt.date
    task: str
    name: str


class ImportRowResponse(ApiModel):
    """The first cells of a row, beside the first entries that were read from it."""

    row_number: int
    cells: list[ImportCellResponse]
    entries: list[ImportEntryResponse]
    entry_count: int


class ImportSheetResponse(ApiModel):
    sheet_index: int
    # Empty for a text file.
    name: str
    layout: Layout
    entry_count: int
    # True if the sheet has day numbers without a title that gives their month.
    needs_month: bool
    # The columns whose role can be corrected in this layout.
    columns: list[ImportColumnResponse]
    first_rows: list[ImportRowResponse]


class ImportProblemResponse(ApiModel):
    """Why a row was left out, with the `code` and `parameters` of an error."""

    code: str
    parameters: dict[str, str | int]


class ImportUnusedCellResponse(ApiModel):
    sheet_name: str
    row_number: int
    column_letter: str
    text: str


class ImportUnusedGroupResponse(ApiModel):
    reason: UnusedReason
    # Truncated; `cell_count` is not.
    cells: list[ImportUnusedCellResponse]
    cell_count: int


class ImportFileSummary(ApiModel):
    """The defaults are the values while the file is being read."""

    # Null if the file gave no entry.
    start_date: dt.date | None = None
    end_date: dt.date | None = None
    row_count: int = 0
    date_order: DateOrder = DateOrder.MONTH_FIRST
    is_date_order_ambiguous: bool = False
    skipped_sheet_names: list[str] = Field(default=[])
    # True if dates are written without a year. `year` is that of the first, if it is known.
    needs_year: bool = False
    year: int | None = None
    sheets: list[ImportSheetResponse] = Field(default=[])
    # Truncated; `problem_count` is not.
    problems: list[ImportProblemResponse] = Field(default=[])
    problem_count: int = 0
    unused: list[ImportUnusedGroupResponse] = Field(default=[])


class ImportUploadResponse(ImportFileSummary):
    id: str
    # Never `failed`: the cause of a failure is sent as an error response.
    status: UploadStatus
    progress_percent: int
    options: ReadingOptions
