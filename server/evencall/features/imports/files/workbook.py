"""Reads an XLSX or XLS workbook in a child process, whose memory and CPU time are bounded.

calamine allocates a sheet's whole bounding box, and aborts its process if that fails.
"""

import io
import pickle
import subprocess
import sys
from pathlib import Path
from zipfile import BadZipFile, ZipFile

import evencall
from evencall.features.imports import limits
from evencall.features.imports.errors import ScheduleFileError, SerializedError, UnreadableFileError
from evencall.features.imports.files import workbook_process
from evencall.features.imports.sheets import Sheet

XLSX_SIGNATURE = b"PK\x03\x04"
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"


def is_workbook(content: bytes) -> bool:
    return content.startswith((XLSX_SIGNATURE, XLS_SIGNATURE))


def read_workbook(content: bytes) -> list[Sheet]:
    if content.startswith(XLSX_SIGNATURE):
        limits.UNPACKED_SIZE.check_value(_compute_unpacked_size(content))
    process = subprocess.run(
        [sys.executable, "-m", workbook_process.__name__],
        cwd=Path(evencall.__file__).parents[1],
        input=content,
        capture_output=True,
    )
    if process.returncode < 0:
        detail = f"workbook process ended with signal={-process.returncode}"
        raise limits.WORKBOOK_MEMORY_SIZE.build_error(detail)
    process.check_returncode()
    result: list[Sheet] | SerializedError = pickle.loads(process.stdout)
    if isinstance(result, SerializedError):
        raise ScheduleFileError(*result)
    return result


def _compute_unpacked_size(content: bytes) -> int:
    try:
        with ZipFile(io.BytesIO(content)) as archive:
            return sum(entry.file_size for entry in archive.infolist())
    except (BadZipFile, NotImplementedError, ValueError) as error:
        raise UnreadableFileError(f"archive raised {type(error).__name__}") from error
