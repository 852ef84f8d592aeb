"""Reads uploaded files in the worker. If two jobs read one file, the first result is stored."""

import json
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete, update

from evencall.core.contexts import GroupContext
from evencall.core.roster.members import list_members
from evencall.core.schedule.reader import load_slot_calendar
from evencall.domain.position_labels import label_positions
from evencall.features.imports.content import build_upload_content
from evencall.features.imports.errors import ScheduleFileError, SerializedError
from evencall.features.imports.file_summary import build_file_summary
from evencall.features.imports.options import KnownNames, ReadingOptions
from evencall.features.imports.parser import parse_schedule
from evencall.features.imports.uploads import decode_file
from evencall.infrastructure.job_names import JobName
from evencall.infrastructure.runtime import Runtime
from evencall.models.group import Group
from evencall.models.schedule_import import ImportUpload, UploadStatus

PROGRESS_TIMEOUT = timedelta(minutes=1)
MAX_ATTEMPT_COUNT = 2
READING_FAILURE = SerializedError("import_reading_failed", "job ended without a result", {})


class ReadingCancelledError(Exception):
    """The upload was discarded, corrected, or finished by another job."""


@dataclass(frozen=True)
class ReadingJob:
    runtime: Runtime
    upload_id: str
    options: str
    file_content: str
    known_names: KnownNames

    def read_file(self) -> None:
        self._update_upload(attempt_count=ImportUpload.attempt_count + 1)
        try:
            schedule = parse_schedule(
                decode_file(self.file_content),
                ReadingOptions.model_validate_json(self.options),
                self.known_names,
                lambda percent: self._update_upload(progress_percent=percent),
            )
            content = build_upload_content(schedule.entries)
        except ScheduleFileError as error:
            self.store_failure(error.serialize_arguments())
            return
        self._update_upload(
            status=UploadStatus.READY,
            progress_percent=100,
            result=build_file_summary(schedule).model_dump_json(),
            content=content.model_dump_json(),
        )

    def store_failure(self, error: SerializedError) -> None:
        self._update_upload(status=UploadStatus.FAILED, result=json.dumps(error))

    def _update_upload(self, **values: object) -> None:
        with self.runtime.begin_transaction() as transaction:
            updated_id = transaction.session.scalar(
                update(ImportUpload)
                .where(
                    ImportUpload.id == self.upload_id,
                    ImportUpload.status == UploadStatus.PENDING,
                    ImportUpload.options == self.options,
                )
                .values(updated_at=transaction.now, **values)
                .returning(ImportUpload.id)
            )
        if updated_id is None:
            raise ReadingCancelledError


def parse_import(runtime: Runtime, upload_id: str) -> None:
    if job := _load_pending_job(runtime, upload_id):
        try:
            job.read_file()
        except ReadingCancelledError:
            return
        except Exception:
            job.store_failure(READING_FAILURE)
            raise


def process_stale_uploads(runtime: Runtime) -> None:
    """Delete the expired uploads. Enqueue a waiting one again, and fail one whose jobs crash."""
    with runtime.begin_transaction() as transaction:
        session, now = transaction.session, transaction.now
        session.execute(delete(ImportUpload).where(ImportUpload.expires_at <= now))
        stale_update = update(ImportUpload).where(
            ImportUpload.status == UploadStatus.PENDING,
            ImportUpload.updated_at < now - PROGRESS_TIMEOUT,
        )
        session.execute(
            stale_update.where(ImportUpload.attempt_count >= MAX_ATTEMPT_COUNT).values(
                status=UploadStatus.FAILED, result=json.dumps(READING_FAILURE)
            )
        )
        retry = stale_update.values(updated_at=now).returning(ImportUpload.id)
        for upload_id in session.scalars(retry):
            transaction.enqueue_job(JobName.PARSE_IMPORT, upload_id)


def _load_pending_job(runtime: Runtime, upload_id: str) -> ReadingJob | None:
    with runtime.begin_transaction(is_read_only=True) as transaction:
        upload = transaction.session.get(ImportUpload, upload_id)
        if upload is None or upload.status is not UploadStatus.PENDING:
            return None
        context = GroupContext(transaction, transaction.session.get_one(Group, upload.group_id))
        labels = label_positions(load_slot_calendar(context)).values()
        known_names = KnownNames(
            members=frozenset(member.display_name.lower() for member in list_members(context)),
            positions=frozenset(map(str.lower, labels)),
        )
        return ReadingJob(runtime, upload.id, upload.options, upload.file_content, known_names)
