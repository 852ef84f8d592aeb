from typing import Annotated

from pydantic import Field

from evencall.core.stale_forms import FormInput
from evencall.domain.schemas import ApiModel, Id, constrain_text

MAX_BOARD_COUNT = 10
MAX_ENTRY_COUNT = 100
MAX_BOARD_NAME_LENGTH = 60
MAX_LINK_LENGTH = 500

BoardName = Annotated[str, constrain_text(2, MAX_BOARD_NAME_LENGTH)]


class BoardEntriesInput(ApiModel):
    # Groups of which the caller is a member.
    group_ids: list[Id] = Field(default=[], max_length=MAX_ENTRY_COUNT)
    # The public links of any groups.
    links: list[Annotated[str, constrain_text(1, MAX_LINK_LENGTH)]] = Field(
        default=[], max_length=MAX_ENTRY_COUNT
    )


class BoardCreationInput(BoardEntriesInput):
    name: BoardName


class BoardNameInput(FormInput):
    name: BoardName


class BoardEntryResponse(ApiModel):
    id: str
    group_name: str
    site: str
    # False once the group's link is regenerated or the group is deleted.
    is_available: bool
    # Null unless the entry is available and the caller is a member of its group.
    group_id: str | None


class BoardResponse(ApiModel):
    id: str
    name: str
    url: str
    entries: list[BoardEntryResponse]
