"""Keeps a file's rows between the upload and Apply."""

from collections.abc import Iterable
from datetime import date, timedelta

from pydantic import BaseModel

from evencall.core.contexts import GroupContext
from evencall.core.roster.names import normalize_display_name
from evencall.features.imports import limits
from evencall.features.imports.layouts.entries import ImportedAssignment
from evencall.infrastructure.errors import NotFoundError
from evencall.models.schedule_import import ImportUpload

UPLOAD_LIFETIME = timedelta(hours=1)
MAX_LABEL_LENGTH = 100


class UploadContent(BaseModel):
    # An empty task holds the rows that name none.
    tasks: list[str]
    names: list[str]
    # Each row is (date, task_index, name_index).
    rows: list[tuple[date, int, int]]


def build_upload_content(assignments: list[ImportedAssignment]) -> UploadContent:
    tasks, task_indexes = _index_labels(item.position_name or "" for item in assignments)
    names, name_indexes = _index_labels(item.member_name for item in assignments)
    limits.TASK_COUNT.check_value(len(tasks))
    limits.NAME_COUNT.check_value(len(names))
    rows = [(day, task_indexes[task or ""], name_indexes[name]) for day, task, name in assignments]
    return UploadContent(tasks=tasks, names=names, rows=sorted(rows))


def _index_labels(texts: Iterable[str]) -> tuple[list[str], dict[str, int]]:
    """Return the labels that differ in more than letter case, and each text's index among them."""
    labels: list[str] = []
    index_by_key: dict[str, int] = {}
    index_by_text = {}
    for text in dict.fromkeys(texts):
        key = normalize_display_name(text)
        if key not in index_by_key:
            index_by_key[key] = len(labels)
            labels.append(" ".join(text.split())[:MAX_LABEL_LENGTH])
        index_by_text[text] = index_by_key[key]
    return labels, index_by_text


def create_upload(context: GroupContext, content: UploadContent) -> ImportUpload:
    upload = ImportUpload(
        group_id=context.group.id,
        content=content.model_dump_json(),
        expires_at=context.now + UPLOAD_LIFETIME,
    )
    context.session.add(upload)
    return upload


def get_upload(context: GroupContext, upload_id: str) -> ImportUpload:
    upload = context.session.get(ImportUpload, upload_id)
    if upload is None or upload.group_id != context.group.id or upload.expires_at <= context.now:
        raise NotFoundError("import_not_found", f"group has no upload_id={upload_id}")
    return upload


def delete_upload(context: GroupContext, upload_id: str) -> None:
    """Succeed if Apply or an earlier request has already deleted the upload."""
    if context.session.get(ImportUpload, upload_id):
        context.session.delete(get_upload(context, upload_id))
