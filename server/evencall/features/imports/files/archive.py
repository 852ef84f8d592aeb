"""Bounds the memory and time that a workbook can take, before any of its XML is parsed."""

import io
import re
from itertools import islice
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from evencall.features.imports import limits
from evencall.features.imports.errors import UnreadableFileError

START_TAG_PATTERNS = {
    limits.CELL_COUNT: re.compile(rb"<(?:\w+:)?c[\s/>]"),
    limits.DATA_ELEMENT_COUNT: re.compile(rb"<(?:\w+:)?(?:v|f|t|is|si|row)[\s/>]"),
    limits.FORMAT_ELEMENT_COUNT: re.compile(rb"<(?!/|(?:\w+:)?(?:c|v|f|t|is|si|row)[\s/>])"),
}


def unpack_archive(content: bytes) -> io.BytesIO:
    """Return an uncompressed copy of a ZIP archive, in which no entry exceeds its declared size."""
    content_by_path = _read_entries(content)
    combined_content = b"".join(content_by_path.values())
    for limit, pattern in START_TAG_PATTERNS.items():
        matches = islice(pattern.finditer(combined_content), limit.maximum + 1)
        limit.check_value(sum(1 for _ in matches))
    output = io.BytesIO()
    with ZipFile(output, "w") as archive:
        for path, entry_content in content_by_path.items():
            archive.writestr(path, entry_content)
    return output


def _read_entries(content: bytes) -> dict[str, bytes]:
    content_by_path = {}
    with ZipFile(io.BytesIO(content)) as archive:
        entries = archive.infolist()
        limits.ARCHIVE_ENTRY_COUNT.check_value(len(entries))
        limits.UNPACKED_SIZE.check_value(sum(entry.file_size for entry in entries))
        for entry in entries:
            # zipfile bounds the output of a read only for these two methods.
            if entry.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
                raise UnreadableFileError(f"archive has compress_type={entry.compress_type}")
            with archive.open(entry) as stream:
                content_by_path[entry.filename] = stream.read(entry.file_size)
    return content_by_path
