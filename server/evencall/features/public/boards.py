"""Creates and edits a user's boards. A write holds the user's row lock."""

import re
from collections.abc import Sequence
from uuid import uuid4

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.dialects import postgresql

from evencall.core.contexts import UserContext
from evencall.features.public.board_schemas import (
    MAX_BOARD_COUNT,
    MAX_ENTRY_COUNT,
    BoardCreationInput,
    BoardEntriesInput,
    BoardEntryResponse,
    BoardResponse,
)
from evencall.infrastructure.encryption import hash_token
from evencall.infrastructure.errors import InvalidInputError, NotFoundError
from evencall.models.board import Board, BoardEntry
from evencall.models.group import Group
from evencall.models.member import Member

# Only the token is read from a link, which is never requested.
PUBLIC_TOKEN_PATTERN = re.compile(r"/public/([\w-]+)", re.ASCII)


def list_boards(context: UserContext) -> Sequence[Board]:
    query = select(Board).filter_by(user_id=context.user.id).order_by(Board.created_at, Board.name)
    return context.session.scalars(query).all()


def get_board(context: UserContext, board_id: str) -> Board:
    board = context.session.get(Board, board_id)
    if board is None or board.user_id != context.user.id:
        raise NotFoundError("board_not_found", f"user has no board_id={board_id}")
    return board


def build_board_responses(context: UserContext, boards: Sequence[Board]) -> list[BoardResponse]:
    group_name = func.coalesce(Group.name, BoardEntry.group_name).label("group_name")
    site = func.coalesce(Group.site, BoardEntry.site).label("site")
    is_available = Group.id.is_not(None).label("is_available")
    rows = context.session.execute(
        select(BoardEntry.id, BoardEntry.board_id, group_name, site, is_available, Member.group_id)
        .select_from(BoardEntry)
        .outerjoin(Group, Group.public_token_hash == BoardEntry.public_token_hash)
        .outerjoin(Member, (Member.group_id == Group.id) & (Member.user_id == context.user.id))
        .where(BoardEntry.board_id.in_([board.id for board in boards]))
        .order_by(is_available, func.lower(group_name), func.lower(site), BoardEntry.id)
    ).all()
    return [
        BoardResponse(
            id=board.id,
            name=board.name,
            url=f"{context.transaction.settings.public_url}/boards/{board.token}",
            entries=[
                BoardEntryResponse.model_validate(row) for row in rows if row.board_id == board.id
            ],
        )
        for board in boards
    ]


def build_board_response(context: UserContext, board: Board) -> BoardResponse:
    return build_board_responses(context, [board])[0]


def create_board(context: UserContext, body: BoardCreationInput) -> Board:
    if len(list_boards(context)) >= MAX_BOARD_COUNT:
        detail = f"user has {MAX_BOARD_COUNT} boards, which is the limit"
        raise InvalidInputError("board_limit_reached", detail, {"limit": MAX_BOARD_COUNT})
    board = Board(user_id=context.user.id, name=body.name, created_at=context.now)
    board.regenerate_token()
    context.session.add(board)
    context.session.flush()
    add_entries(context, board, body)
    return board


def add_entries(context: UserContext, board: Board, body: BoardEntriesInput) -> None:
    """A group that the board already has keeps its one entry, with the current link."""
    groups = {*_get_own_groups(context, body.group_ids), *_get_linked_groups(context, body.links)}
    if not groups:
        return
    rows = [
        {
            "id": str(uuid4()),
            "board_id": board.id,
            "public_token_hash": group.public_token_hash,
            "group_id": group.id,
            "group_name": group.name,
            "site": group.site,
        }
        for group in groups
    ]
    statement = postgresql.insert(BoardEntry).values(rows)
    context.session.execute(
        statement.on_conflict_do_update(
            index_elements=[BoardEntry.group_id, BoardEntry.board_id],
            set_={
                key: statement.excluded[key] for key in ("public_token_hash", "group_name", "site")
            },
        )
    )
    count_query = select(func.count()).where(BoardEntry.board_id == board.id)
    entry_count = context.session.execute(count_query).scalar_one()
    if entry_count > MAX_ENTRY_COUNT:
        detail = f"{entry_count=}; expected at most {MAX_ENTRY_COUNT}"
        raise InvalidInputError("board_full", detail, {"limit": MAX_ENTRY_COUNT})


def remove_entry(context: UserContext, board: Board, entry_id: str) -> None:
    context.session.execute(delete(BoardEntry).filter_by(id=entry_id, board_id=board.id))


def _get_own_groups(context: UserContext, group_ids: Sequence[str]) -> Sequence[Group]:
    own_ids = select(Member.group_id).where(Member.user_id == context.user.id)
    groups = _list_groups(context, Group.id.in_(group_ids) & Group.id.in_(own_ids))
    if missing_ids := set(group_ids) - {group.id for group in groups}:
        detail = f"user has no group with group_id={min(missing_ids)}"
        raise NotFoundError("board_group_not_found", detail)
    return groups


def _get_linked_groups(context: UserContext, links: Sequence[str]) -> Sequence[Group]:
    matches = map(PUBLIC_TOKEN_PATTERN.search, links)
    token_hashes = [hash_token(match[1]) if match else "" for match in matches]
    groups = _list_groups(context, Group.public_token_hash.in_(token_hashes))
    current_hashes = {group.public_token_hash for group in groups}
    for number, token_hash in enumerate(token_hashes, start=1):
        if token_hash not in current_hashes:
            detail = f"links[{number - 1}] is not the current public link of a group"
            raise InvalidInputError("board_link_invalid", detail, {"number": number})
    return groups


def _list_groups(context: UserContext, condition: ColumnElement[bool]) -> Sequence[Group]:
    return context.session.scalars(select(Group).where(condition)).all()
