from functools import partial
from typing import Annotated

from fastapi import APIRouter, Query, UploadFile
from starlette.formparsers import MultiPartParser

from evencall.core.access import EditScheduleAccess, RuntimeDependency
from evencall.core.large_operations import run_operation
from evencall.domain.schemas import Id
from evencall.features.imports import service, uploads
from evencall.features.imports.dates import DateOrder
from evencall.features.imports.options import ReadingOptions
from evencall.features.imports.parser import check_file
from evencall.features.imports.schemas import (
    AppliedImportResponse,
    ApplyImportInput,
    ImportChoices,
    ImportPreviewResponse,
)
from evencall.features.imports.upload_schemas import ImportUploadResponse
from evencall.infrastructure.middleware import MAX_UPLOAD_BODY_BYTES
from evencall.infrastructure.rate_limits import RateLimit, enforce_rate_limit

# Starlette would move an upload above 1 MB to an unencrypted temporary file.
MultiPartParser.spool_max_size = MAX_UPLOAD_BODY_BYTES

router = APIRouter(tags=["imports"])


@router.post("/groups/{group_id}/imports", status_code=201)
def upload_schedule_file(
    access: EditScheduleAccess,
    runtime: RuntimeDependency,
    file: UploadFile,
    date_order: Annotated[DateOrder, Query(alias="dateOrder")] = DateOrder.MONTH_FIRST,
) -> ImportUploadResponse:
    """The worker reads the file. While `status` is `pending`, poll the upload."""
    with access.copy_as_read_only().open_context() as context:
        enforce_rate_limit(runtime, RateLimit.IMPORTS_PER_USER, str(context.actor.user_id))
    content = file.file.read()
    check_file(file.filename or "", content)
    file_content = uploads.encode_file(content)
    with access.open_context() as context:
        options = ReadingOptions(date_order=date_order)
        return uploads.build_upload_response(uploads.create_upload(context, file_content, options))


@router.get("/groups/{group_id}/imports/{upload_id}")
def get_import_upload(access: EditScheduleAccess, upload_id: Id) -> ImportUploadResponse:
    """Returns 422 with the cause if the file could not be read."""
    with access.open_context() as context:
        return uploads.build_upload_response(uploads.get_upload(context, upload_id))


@router.put("/groups/{group_id}/imports/{upload_id}/options")
def correct_import_reading(
    access: EditScheduleAccess, upload_id: Id, body: ReadingOptions
) -> ImportUploadResponse:
    """Reads the file again. The indexes of its tasks and names can change."""
    with access.open_context() as context:
        upload = uploads.get_upload(context, upload_id, is_locked=True)
        uploads.request_reading(context, upload, body)
        return uploads.build_upload_response(upload)


@router.post("/groups/{group_id}/imports/{upload_id}/preview")
def preview_import(
    access: EditScheduleAccess, upload_id: Id, body: ImportChoices
) -> ImportPreviewResponse:
    preview = partial(service.preview_import, upload_id=upload_id, choices=body)
    count_slots = partial(uploads.count_upload_slots, upload_id=upload_id)
    return run_operation(access.copy_as_read_only(), preview, count_slots)


@router.post("/groups/{group_id}/imports/{upload_id}/apply")
def apply_import(
    access: EditScheduleAccess, upload_id: Id, body: ApplyImportInput
) -> AppliedImportResponse:
    apply = partial(service.apply_import, upload_id=upload_id, body=body)
    count_slots = partial(uploads.count_upload_slots, upload_id=upload_id)
    return run_operation(access, apply, count_slots)


@router.delete("/groups/{group_id}/imports/{upload_id}", status_code=204)
def discard_import(access: EditScheduleAccess, upload_id: Id) -> None:
    with access.open_context() as context:
        uploads.delete_upload(context, upload_id)
