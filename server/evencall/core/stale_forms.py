"""Keeps a form from overwriting a change that its user has not seen."""

from pydantic import Field, JsonValue

from evencall.domain.schemas import ApiModel
from evencall.infrastructure.errors import StaleFormError


class FormInput(ApiModel):
    """The base of a request body that replaces stored values."""

    seen: dict[str, JsonValue] | None = Field(
        default=None,
        exclude=True,
        description="The edited fields of the record, as the sender read them. If one has "
        "changed since, the response is 409 `form_stale` with `currentValues`.",
    )


def require_unchanged(form: FormInput, record: ApiModel) -> None:
    """`record` is the response that the sender would read now; other names in `seen` are ignored.

    Call it under the group's lock, after the permission checks and before any write.
    """
    seen = form.seen or {}
    current_values = {
        name: value
        for name, value in record.model_dump(mode="json").items()
        if name in seen and seen[name] != value
    }
    if current_values:
        raise StaleFormError(current_values)
