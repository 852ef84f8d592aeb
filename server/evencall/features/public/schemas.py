from typing import Annotated

from pydantic import AfterValidator

from evencall.domain.phone_numbers import validate_call_in_line
from evencall.domain.schemas import ApiModel, constrain_text


class CallInLineInput(ApiModel):
    # An empty string removes the line.
    call_in_line: Annotated[str, constrain_text(0, 40), AfterValidator(validate_call_in_line)]
