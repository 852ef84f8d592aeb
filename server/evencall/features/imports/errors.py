from typing import NamedTuple

from evencall.infrastructure.errors import InvalidInputError


class ScheduleFileError(InvalidInputError):
    """The only error that reading a schedule file raises."""

    def serialize_arguments(self) -> "SerializedError":
        return SerializedError(self.code, self.detail, self.parameters)


class UnreadableFileError(ScheduleFileError):
    def __init__(self, cause: str) -> None:
        detail = f"{cause}; expected a CSV, TSV, XLS or XLSX file"
        super().__init__("import_file_unreadable", detail)


class SerializedError(NamedTuple):
    """The arguments of a ScheduleFileError, to be stored or passed between processes."""

    code: str
    detail: str
    parameters: dict[str, str | int]
