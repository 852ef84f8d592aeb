"""Keeps an uploaded file, encrypted, between the upload and Apply."""

import base64
import json
import zlib
from datetime import timedelta

from sqlalchemy import delete, select

from evencall.core.contexts import GroupContext
from evencall.core.large_operations import estimate_slot_count
from evencall.features.imports.content import UploadContent
from evencall.features.imports.errors import ScheduleFileError
from evencall.features.imports.options import ReadingOptions
from evencall.features.imports.upload_schemas import ImportFileSummary, ImportUploadResponse
from evencall.infrastructure.errors import ConflictError, NotFoundError
from evencall.infrastructure.job_names import JobName
from evencall.models.schedule_import import ImportUpload, UploadStatus

UPLOAD_LIFETIME = timedelta(hours=1)
MAX_UPLOAD_COUNT_PER_GROUP = 20


def encode_file(content: bytes) -> str:
    return base64.b64encode(zlib.compress(content, level=1)).decode()


def decode_file(file_content: str) -> bytes:
    return zlib.decompress(base64.b64decode(file_content))


def create_upload(
    context: GroupContext, file_content: str, options: ReadingOptions
) -> ImportUpload:
    """Beyond the group's limit, its oldest upload expires."""
    excess_ids = (
        select(ImportUpload.id)
        .where(ImportUpload.group_id == context.group.id)
        .order_by(ImportUpload.expires_at.desc())
        .offset(MAX_UPLOAD_COUNT_PER_GROUP - 1)
    )
    context.session.execute(delete(ImportUpload).where(ImportUpload.id.in_(excess_ids)))
    upload = ImportUpload(
        group_id=context.group.id,
        file_content=file_content,
        expires_at=context.now + UPLOAD_LIFETIME,
    )
    request_reading(context, upload, options)
    context.session.add(upload)
    return upload


def request_reading(context: GroupContext, upload: ImportUpload, options: ReadingOptions) -> None:
    upload.options = options.model_dump_json()
    upload.status = UploadStatus.PENDING
    upload.progress_percent = upload.attempt_count = 0
    upload.result = upload.content = None
    upload.updated_at = context.now
    context.transaction.enqueue_job(JobName.PARSE_IMPORT, upload.id)


def get_upload(context: GroupContext, upload_id: str, *, is_locked: bool = False) -> ImportUpload:
    """`is_locked` keeps a job from storing its result until the transaction ends."""
    upload = context.session.get(ImportUpload, upload_id, with_for_update=is_locked)
    if upload is None or upload.group_id != context.group.id or upload.expires_at <= context.now:
        raise NotFoundError("import_not_found", f"group has no upload_id={upload_id}")
    return upload


def build_upload_response(upload: ImportUpload) -> ImportUploadResponse:
    _raise_stored_error(upload)
    return ImportUploadResponse(
        **json.loads(upload.result or "{}"),
        id=upload.id,
        status=upload.status,
        progress_percent=upload.progress_percent,
        options=ReadingOptions.model_validate_json(upload.options),
    )


def load_content(upload: ImportUpload) -> UploadContent:
    _raise_stored_error(upload)
    if upload.content is None:
        detail = f"upload_id={upload.id} has status={upload.status}; expected ready"
        raise ConflictError("import_pending", detail)
    return UploadContent.model_validate_json(upload.content)


def count_upload_slots(context: GroupContext, upload_id: str) -> int:
    """Return how many rows or slots a plan compares, or 0 if the upload is not ready."""
    result = context.session.scalar(
        select(ImportUpload.result).filter_by(
            id=upload_id, group_id=context.group.id, status=UploadStatus.READY
        )
    )
    summary = ImportFileSummary.model_validate_json(result) if result else None
    if not (summary and summary.start_date and summary.end_date):
        return 0
    day_count = (summary.end_date - summary.start_date).days + 1
    return max(summary.row_count, estimate_slot_count(context, day_count))


def delete_upload(context: GroupContext, upload_id: str) -> None:
    """Succeed if Apply or an earlier request has already deleted the upload."""
    if context.session.get(ImportUpload, upload_id):
        context.session.delete(get_upload(context, upload_id))


def _raise_stored_error(upload: ImportUpload) -> None:
    if upload.status is UploadStatus.FAILED and upload.result:
        raise ScheduleFileError(*json.loads(upload.result))
