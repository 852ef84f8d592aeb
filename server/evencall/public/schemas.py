from typing import Annotated

from pydantic import AfterValidator

from evencall.public.call_in_line import validate_call_in_line
from evencall.schemas import ApiModel, constrain_text


class CallInLineInput(ApiModel):
    # An empty string removes the line.
    call_in_line: Annotated[str, constrain_text(0, 40), AfterValidator(validate_call_in_line)]


class PublicLinkResponse(ApiModel):
    url: str
    call_in_line: str
