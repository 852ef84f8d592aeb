"""The base class and field types that every request and response schema uses."""

from datetime import date
from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MIN_YEAR = 2000
MAX_YEAR = 2099
MAX_DISPLAY_NAME_LENGTH = 60
# PostgreSQL cannot store NUL, and other control characters break headers and spreadsheets.
SINGLE_LINE_PATTERN = r"^[^\x00-\x1f\x7f]*$"
MULTILINE_PATTERN = r"^[^\x00-\x08\x0b\x0c\x0e-\x1f\x7f]*$"


class ApiModel(BaseModel):
    """Attributes are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


def constrain_text(
    min_length: int, max_length: int, pattern: str = SINGLE_LINE_PATTERN
) -> StringConstraints:
    """Return the constraints of a user-typed string; lengths apply after trimming."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=pattern
    )


Id = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$")]
SerialId = Annotated[int, Field(ge=1, le=2**53 - 1)]
CalendarDate = Annotated[date, Field(ge=date(MIN_YEAR, 1, 1), le=date(MAX_YEAR, 12, 31))]
Month = Annotated[str, StringConstraints(pattern=r"^20[0-9]{2}-(0[1-9]|1[0-2])$")]
Year = Annotated[int, Field(ge=MIN_YEAR, le=MAX_YEAR)]
Percent = Annotated[int, Field(ge=0, le=100)]
