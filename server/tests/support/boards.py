"""Requests to the board routes."""

import re

from tests.support.public_page import extract_text


def create_board(user, **fields):
    return user.fetch_json("POST", "/me/boards", {"name": "Riverside Hospital", **fields})


def send_entries(user, board, **fields):
    return user.send("POST", f"/me/boards/{board['id']}/entries", fields)


def list_card_texts(client, board):
    response = client.get(board["url"])
    assert response.status_code == 200
    return list(map(extract_text, re.findall(r"<section.*?</section>", response.text, re.DOTALL)))
