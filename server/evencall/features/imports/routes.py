from contextlib import AbstractContextManager
from dataclasses import replace
from typing import Annotated

from fastapi import APIRouter, Query, UploadFile

from evencall.core.access import EditScheduleAccess, GroupCaller, RuntimeDependency
from evencall.core.contexts import MemberContext
from evencall.domain.schemas import Id
from evencall.features.imports import service, uploads
from evencall.features.imports.dates import DateOrder
from evencall.features.imports.parser import parse_schedule
from evencall.features.imports.responses import build_upload_response
from evencall.features.imports.schemas import (
    AppliedImportResponse,
    ApplyImportInput,
    ImportChoices,
    ImportPreviewResponse,
    ImportUploadResponse,
)
from evencall.infrastructure.rate_limits import RateLimit, enforce_rate_limit

router = APIRouter(tags=["imports"])


def _open_read_only_context(access: GroupCaller) -> AbstractContextManager[MemberContext]:
    """Authorize a POST without taking the group's row lock."""
    return replace(access, caller=replace(access.caller, is_read_only=True)).open_context()


@router.post("/groups/{group_id}/imports", status_code=201)
def upload_schedule_file(
    access: EditScheduleAccess,
    runtime: RuntimeDependency,
    file: UploadFile,
    date_order: Annotated[DateOrder, Query(alias="dateOrder")] = DateOrder.MONTH_FIRST,
) -> ImportUploadResponse:
    """`dateOrder` applies only to a file whose dates are valid in both orders."""
    with _open_read_only_context(access) as context:
        enforce_rate_limit(runtime, RateLimit.IMPORTS_PER_USER, str(context.actor.user_id))
    # Parsing can take seconds, so it holds neither a connection nor the lock.
    schedule = parse_schedule(file.filename or "", file.file.read(), date_order)
    content = uploads.build_upload_content(schedule.assignments)
    with access.open_context() as context:
        upload = uploads.create_upload(context, content)
    return build_upload_response(upload.id, schedule)


@router.post("/groups/{group_id}/imports/{upload_id}/preview")
def preview_import(
    access: EditScheduleAccess, upload_id: Id, body: ImportChoices
) -> ImportPreviewResponse:
    with _open_read_only_context(access) as context:
        return service.preview_import(context, upload_id, body)


@router.post("/groups/{group_id}/imports/{upload_id}/apply")
def apply_import(
    access: EditScheduleAccess, upload_id: Id, body: ApplyImportInput
) -> AppliedImportResponse:
    with access.open_context() as context:
        return service.apply_import(context, upload_id, body)


@router.delete("/groups/{group_id}/imports/{upload_id}", status_code=204)
def discard_import(access: EditScheduleAccess, upload_id: Id) -> None:
    with access.open_context() as context:
        uploads.delete_upload(context, upload_id)
