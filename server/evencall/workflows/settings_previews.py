"""Describes a planned change of settings to the Owner."""

from datetime import date
from hashlib import sha256

from evencall.core.contexts import GroupContext
from evencall.core.schedule.months import find_complete_months
from evencall.domain.dates import format_month
from evencall.domain.schemas import ApiModel
from evencall.domain.settings_effects import (
    EffectKind,
    count_rewritten_calls,
    find_members_on_call,
)
from evencall.workflows.settings_plans import SettingsPlan


class EffectResponse(ApiModel):
    kind: EffectKind
    slot_count: int
    first_date: date
    last_date: date


class SettingsPreview(ApiModel):
    # Null is every date.
    effective_date: date | None
    effects: list[EffectResponse]
    # The affected calls that have been worked, wholly or in part.
    worked_call_count: int
    # The complete months that have an affected slot.
    complete_months: list[str]
    changes_on_call_now: bool

    def compute_hash(self) -> str:
        return sha256(self.model_dump_json().encode()).hexdigest()


def build_settings_preview(context: GroupContext, plan: SettingsPlan) -> SettingsPreview:
    months = {format_month(slot.date) for slots in plan.effects.values() for slot in slots}
    return SettingsPreview(
        effective_date=plan.effective_date if plan.effective_date > date.min else None,
        effects=[
            EffectResponse(
                kind=kind, slot_count=len(slots), first_date=slots[0].date, last_date=slots[-1].date
            )
            for kind, slots in plan.effects.items()
        ],
        worked_call_count=count_rewritten_calls(plan.before, plan.after, context.now),
        complete_months=sorted(find_complete_months(context, months)),
        changes_on_call_now=find_members_on_call(plan.before, context.now)
        != find_members_on_call(plan.after, context.now),
    )
