"""The limits of one import. Ten years of six positions use less than half of each."""

from dataclasses import dataclass

from evencall.features.imports.errors import ScheduleFileError

MEGABYTE = 1024 * 1024


@dataclass(frozen=True)
class Limit:
    name: str
    maximum: int

    def check_value(self, value: int) -> None:
        if value > self.maximum:
            detail = f"{self.name}={value} exceeds maximum={self.maximum}"
            parameters: dict[str, str | int] = {"name": self.name, "limit": self.maximum}
            raise ScheduleFileError("import_limit_exceeded", detail, parameters)


FILE_SIZE = Limit("file_size", 10 * MEGABYTE)
UNPACKED_SIZE = Limit("unpacked_size", 30 * MEGABYTE)
ARCHIVE_ENTRY_COUNT = Limit("archive_entry_count", 2_000)
DATA_ELEMENT_COUNT = Limit("data_element_count", 1_200_000)
FORMAT_ELEMENT_COUNT = Limit("format_element_count", 150_000)
SHEET_COUNT = Limit("sheet_count", 300)
ROW_COUNT = Limit("row_count", 100_000)
CELL_COUNT = Limit("cell_count", 500_000)
CHARACTER_COUNT = Limit("character_count", 10_000_000)
ASSIGNMENT_COUNT = Limit("assignment_count", 100_000)
NAME_COUNT = Limit("name_count", 1_000)
TASK_COUNT = Limit("task_count", 500)
