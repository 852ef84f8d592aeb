from evencall.infrastructure.errors import InvalidInputError


class ScheduleFileError(InvalidInputError):
    """The only error that reading a schedule file raises."""


class UnreadableFileError(ScheduleFileError):
    def __init__(self, cause: str) -> None:
        super().__init__("import_file_unreadable", f"{cause}; expected a CSV, TSV or XLSX file")
