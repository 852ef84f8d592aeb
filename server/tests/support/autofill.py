"""Runs auto-fill through the API as a group's Owner."""

from itertools import groupby

import httpx
import pytest

from evencall.model_service.main import app as model_app
from tests.support.fakes import create_asgi_transport

COLLEAGUE_NAMES = [
    "Ben Lindqvist",
    "Carmen Ruiz",
    "Dev Mehta",
    "Elena Petrov",
    "Felix Tran",
    "Grace Kim",
]

# Overrides the model_transport fixture, and passes the engine that the run is expected to report.
parametrize_engine = pytest.mark.parametrize(
    ("engine", "model_transport"),
    [
        pytest.param("model", create_asgi_transport(model_app), id="model"),
        pytest.param("fallback", httpx.MockTransport(lambda _: httpx.Response(500)), id="fallback"),
    ],
)


def add_colleagues(group, colleague_count):
    """Return the member ids of the Owner and of `colleague_count` new members."""
    return [group.owner_member_id, *map(group.add_member, COLLEAGUE_NAMES[:colleague_count])]


def create_run(group, month, **options):
    return group.owner.fetch_json("POST", f"{group.path}/autofill", {"month": month, **options})


def fetch_run(group, run):
    return group.owner.fetch_json("GET", f"{group.path}/autofill/{run['id']}")


def preview_autofill(group, month, **options):
    """Return the run after its job, which the tests' queue runs inline."""
    return fetch_run(group, create_run(group, month, **options))


def send_apply(group, run):
    return group.owner.send("POST", f"{group.path}/autofill/{run['id']}/apply")


def apply_autofill(group, month, **options):
    """Preview and apply; return the run as it was previewed."""
    run = preview_autofill(group, month, **options)
    response = send_apply(group, run)
    assert response.is_success, response.text
    return run


def get_month_proposal(run, month_index=0):
    return run["proposal"]["months"][month_index]


def get_position_proposal(run, month_index=0, position_index=0):
    return get_month_proposal(run, month_index)["positions"][position_index]


def get_previewed_assignees(run, month_index=0, position_index=0):
    """Return the previewed member id of each covered date."""
    days = get_position_proposal(run, month_index, position_index)["days"]
    return {day["date"]: day["memberId"] for day in days if day["memberId"]}


def find_longest_run(member_id_by_date):
    """Return the most consecutive entries that have the same member."""
    member_ids = [member_id for _, member_id in sorted(member_id_by_date.items())]
    return max(len(list(run)) for _, run in groupby(member_ids))
