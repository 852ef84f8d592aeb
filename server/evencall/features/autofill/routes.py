from functools import partial
from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy import select

from evencall.core.access import (
    EditScheduleAccess,
    ParticipateAccess,
    RuntimeDependency,
)
from evencall.core.contexts import GroupContext
from evencall.core.large_operations import estimate_slot_count, run_operation
from evencall.core.schedule.selection import SlotSelection
from evencall.domain.schemas import Id
from evencall.features.autofill import service
from evencall.features.autofill.day_candidate_schemas import DayCandidatesResponse
from evencall.features.autofill.day_candidates import build_candidates_response
from evencall.features.autofill.schemas import (
    AppliedRunResponse,
    AutofillOptions,
    AutofillRunResponse,
)
from evencall.features.autofill.wish_outcomes import list_wish_outcomes
from evencall.features.autofill.wish_schemas import WishOutcomesResponse
from evencall.infrastructure.rate_limits import RateLimit, enforce_rate_limit
from evencall.models.autofill_run import AutofillRun

MAX_MONTH_DAY_COUNT = 31

router = APIRouter(tags=["autofill"])


@router.post("/groups/{group_id}/autofill", status_code=202)
def create_autofill_run(
    access: EditScheduleAccess, runtime: RuntimeDependency, body: AutofillOptions
) -> AutofillRunResponse:
    with access.open_context() as context:
        enforce_rate_limit(runtime, RateLimit.AUTOFILL_PER_USER, str(context.actor.user_id))
        return AutofillRunResponse.model_validate(service.create_run(context, body))


@router.get("/groups/{group_id}/autofill/{run_id}")
def get_autofill_run(access: EditScheduleAccess, run_id: Id) -> AutofillRunResponse:
    with access.open_context() as context:
        return AutofillRunResponse.model_validate(service.get_run(context, run_id))


@router.post("/groups/{group_id}/autofill/{run_id}/apply")
def apply_autofill_run(access: EditScheduleAccess, run_id: Id) -> AppliedRunResponse:
    apply = partial(_apply_run, run_id=run_id)
    return run_operation(access, apply, partial(_count_run_slots, run_id=run_id))


@router.delete("/groups/{group_id}/autofill/{run_id}", status_code=204)
def discard_autofill_run(access: EditScheduleAccess, run_id: Id) -> None:
    with access.open_context() as context:
        service.discard_run(context, run_id)


@router.get("/groups/{group_id}/candidates")
def list_candidates(
    access: EditScheduleAccess, selection: Annotated[SlotSelection, Query()]
) -> DayCandidatesResponse:
    with access.open_context() as context:
        return build_candidates_response(context, selection)


@router.get("/groups/{group_id}/members/{member_id}/wishes")
def list_member_wishes(access: ParticipateAccess, member_id: Id) -> WishOutcomesResponse:
    with access.open_context() as context:
        return list_wish_outcomes(context, member_id)


def _apply_run(context: GroupContext, run_id: str) -> AppliedRunResponse:
    return AppliedRunResponse.model_validate(service.apply_run(context, run_id))


def _count_run_slots(context: GroupContext, run_id: str) -> int:
    query = select(AutofillRun.month_count).filter_by(id=run_id, group_id=context.group.id)
    return estimate_slot_count(context, (context.session.scalar(query) or 0) * MAX_MONTH_DAY_COUNT)
