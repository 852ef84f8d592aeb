from datetime import date

import pytest

from evencall.core.stale_forms import FormInput, require_unchanged
from evencall.domain.schemas import ApiModel
from evencall.infrastructure.errors import StaleFormError


class EntryResponse(ApiModel):
    start_date: date
    note: str


ENTRY = EntryResponse(start_date=date(2027, 2, 1), note="Moving")


@pytest.mark.parametrize(
    "seen", [None, {"startDate": "2027-02-01", "note": "Moving"}, {"note": "Moving"}, {"other": 1}]
)
def test_form_passes_when_no_seen_field_changed(seen):
    assert require_unchanged(FormInput(seen=seen), ENTRY) is None


def test_error_has_current_value_of_changed_fields_only():
    form = FormInput(seen={"startDate": "2027-01-31", "note": "Moving"})

    with pytest.raises(StaleFormError) as error:
        require_unchanged(form, ENTRY)

    assert error.value.current_values == {"startDate": "2027-02-01"}
