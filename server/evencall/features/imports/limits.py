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
            raise self.build_error(f"{self.name}={value} exceeds maximum={self.maximum}")

    def build_error(self, detail: str) -> ScheduleFileError:
        parameters: dict[str, str | int] = {"name": self.name, "limit": self.maximum}
        return ScheduleFileError("import_limit_exceeded", detail, parameters)


FILE_SIZE = Limit("file_size", 10 * MEGABYTE)
UNPACKED_SIZE = Limit("unpacked_size", 30 * MEGABYTE)
WORKBOOK_MEMORY_SIZE = Limit("workbook_memory_size", 512 * MEGABYTE)
WORKBOOK_CPU_SECONDS = Limit("workbook_cpu_seconds", 10)
SHEET_COUNT = Limit("sheet_count", 300)
ROW_COUNT = Limit("row_count", 100_000)
COLUMN_COUNT = Limit("column_count", 8_000)
CELL_COUNT = Limit("cell_count", 500_000)
CHARACTER_COUNT = Limit("character_count", 10_000_000)
ASSIGNMENT_COUNT = Limit("assignment_count", 100_000)
NAME_COUNT = Limit("name_count", 1_000)
TASK_COUNT = Limit("task_count", 500)
