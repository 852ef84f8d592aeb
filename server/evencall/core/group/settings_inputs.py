"""The parts that the inputs of a group, its rules and its positions share."""

from typing import Annotated

from pydantic import AfterValidator, Field

from evencall.core.stale_forms import FormInput
from evencall.domain.invisible_characters import require_visible_text
from evencall.domain.pattern_schemas import PatternInput
from evencall.domain.schemas import CalendarDate, constrain_text

MAX_ACTIVE_POSITION_COUNT = 12
MAX_POSITION_NAME_LENGTH = 24


class DatedFormInput(FormInput):
    # The date from which changed dated settings apply. Null is the default date.
    effective_date: CalendarDate | None = None
    preview_hash: str | None = Field(
        default=None,
        max_length=64,
        description="From POST /groups/{group_id}/settings-preview. If the change would now do "
        "something else, the response is 409 `settings_preview_stale`.",
    )


class NamedPatternInput(PatternInput):
    name: Annotated[
        str, constrain_text(1, MAX_POSITION_NAME_LENGTH), AfterValidator(require_visible_text)
    ]
