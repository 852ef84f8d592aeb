from collections.abc import Iterator
from contextlib import contextmanager

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from evencall.core.access import Caller, RuntimeDependency, UserAccess
from evencall.core.accounts.locking import lock_signed_in_user
from evencall.core.contexts import UserContext
from evencall.core.stale_forms import require_unchanged
from evencall.domain.schemas import Id
from evencall.features.public import boards
from evencall.features.public.board_page import render_board_page
from evencall.features.public.board_schemas import (
    BoardCreationInput,
    BoardEntriesInput,
    BoardNameInput,
    BoardResponse,
)
from evencall.features.public.live_pages import serve_live_page
from evencall.models.board import Board

router = APIRouter(tags=["boards"])


@router.get("/boards/{token}", response_class=HTMLResponse)
def get_board_page(runtime: RuntimeDependency, token: str) -> HTMLResponse:
    return serve_live_page(runtime, token, render_board_page)


@router.get("/me/boards")
def list_boards(access: UserAccess) -> list[BoardResponse]:
    with access.open_context() as context:
        return boards.build_board_responses(context, boards.list_boards(context))


@router.post("/me/boards", status_code=201)
def create_board(access: UserAccess, body: BoardCreationInput) -> BoardResponse:
    with access.open_context() as context:
        lock_signed_in_user(context)
        return boards.build_board_response(context, boards.create_board(context, body))


@router.put("/me/boards/{board_id}")
def rename_board(access: UserAccess, board_id: Id, body: BoardNameInput) -> BoardResponse:
    with _open_board(access, board_id) as (context, board):
        require_unchanged(body, boards.build_board_response(context, board))
        board.name = body.name
        return boards.build_board_response(context, board)


@router.delete("/me/boards/{board_id}", status_code=204)
def delete_board(access: UserAccess, board_id: Id) -> None:
    with _open_board(access, board_id) as (context, board):
        context.session.delete(board)


@router.post("/me/boards/{board_id}/regenerate")
def regenerate_board_link(access: UserAccess, board_id: Id) -> BoardResponse:
    with _open_board(access, board_id) as (context, board):
        board.regenerate_token()
        return boards.build_board_response(context, board)


@router.post("/me/boards/{board_id}/entries")
def add_board_entries(access: UserAccess, board_id: Id, body: BoardEntriesInput) -> BoardResponse:
    with _open_board(access, board_id) as (context, board):
        boards.add_entries(context, board, body)
        return boards.build_board_response(context, board)


@router.delete("/me/boards/{board_id}/entries/{entry_id}")
def remove_board_entry(access: UserAccess, board_id: Id, entry_id: Id) -> BoardResponse:
    with _open_board(access, board_id) as (context, board):
        boards.remove_entry(context, board, entry_id)
        return boards.build_board_response(context, board)


@contextmanager
def _open_board(access: Caller, board_id: str) -> Iterator[tuple[UserContext, Board]]:
    with access.open_context() as context:
        lock_signed_in_user(context)
        yield context, boards.get_board(context, board_id)
