from evencall.domain.phone_numbers import PhoneNumber
from evencall.domain.schemas import ApiModel


class CallInLineInput(ApiModel):
    # An empty string removes the line.
    call_in_line: PhoneNumber
