from evencall.core.stale_forms import FormInput
from evencall.domain.phone_numbers import PhoneNumber
from evencall.domain.schemas import ApiModel


class CallInLineInput(FormInput):
    # An empty string removes the line.
    call_in_line: PhoneNumber


class CallInLineRecord(ApiModel):
    """The field that a call-in line's form was filled from."""

    call_in_line: str
