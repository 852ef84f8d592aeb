import pytest
from sqlalchemy import select

from evencall.features.imports.jobs import parse_import
from evencall.models.schedule_import import ImportUpload, UploadStatus
from tests.support.database import record_statements
from tests.support.factories import GroupFixture, UserClient
from tests.support.group_routes import GROUP_ROUTES
from tests.support.populated_group import create_populated_group
from tests.support.schedules import assign_owner
from tests.support.swaps import add_swap_client

USER_PATHS = ["/groups", "/me/deletion", "/me/notices", "/me/schedule", "/me/swap-counts"]


def count_statements(user, request):
    with record_statements(user.runtime.engine) as statements:
        response = user.send(**request)
    assert response.is_success, f"{request} returned {response.text}"
    return len(statements)


def list_pending_upload_ids(runtime):
    with runtime.engine.connect() as connection:
        query = select(ImportUpload.id).filter_by(status=UploadStatus.PENDING)
        return connection.scalars(query).all()


def count_statements_by_route(client, job_queue, size):
    owner = UserClient(client)
    group, ids = create_populated_group(owner, size)
    public_url = owner.fetch_json("GET", f"{group.path}/public-link")["url"]
    feed_url = owner.fetch_json("GET", f"{group.path}/feed")["link"]["httpsUrl"]
    requests = {
        "feed": {"method": "GET", "url": feed_url},
        "public page": {"method": "GET", "url": public_url},
        **{path: {"method": "GET", "url": path} for path in USER_PATHS},
        **{str(route): route.build_request(ids) for route in GROUP_ROUTES},
    }
    counts = {}
    for name, request in requests.items():
        # A job runs outside the request in production.
        job_queue.is_failing = True
        counts[name] = count_statements(owner, request)
        job_queue.is_failing = False
        # A later route can need the file that this one asked the worker to read.
        for upload_id in list_pending_upload_ids(owner.runtime):
            parse_import(owner.runtime, upload_id)
    return counts


def test_statement_count_does_not_grow_with_members_or_days(client, job_queue):
    # In a smaller group the earlier routes resolve every swap, and the later ones skip their check.
    small_counts = count_statements_by_route(client, job_queue, size=4)
    large_counts = count_statements_by_route(client, job_queue, size=6)

    assert min(small_counts.values()) > 0
    assert large_counts == small_counts


def create_group_with_offer(owner):
    group = GroupFixture(owner)
    requester = add_swap_client(group)
    group.assign_days({"2027-06-12": requester.id})
    requester.create_swap("2027-06-12")


@pytest.mark.parametrize("path", ["/groups", "/me/notices", "/me/schedule", "/me/swap-counts"])
def test_statement_count_does_not_grow_with_groups(owner, path):
    request = {"method": "GET", "url": path}
    # Calls in other groups are read only for a user who has at least two.
    create_group_with_offer(owner)
    create_group_with_offer(owner)
    expected = count_statements(owner, request)

    create_group_with_offer(owner)

    assert count_statements(owner, request) == expected


def test_statement_count_does_not_grow_with_years(owner, group):
    period = "startDate=2020-01-01&endDate=2027-12-31"
    paths = [
        "/tallies?year=2027",
        f"/candidates?positionId={group.position_id}&date=2027-12-25",
        "/open-days",
        "/history",
        f"/report?{period}",
        f"/exports/schedule.csv?{period}",
    ]
    requests = [{"method": "GET", "url": group.path + path} for path in paths]
    assign_owner(group, "2026-12-25")
    expected = [count_statements(owner, request) for request in requests]

    for year in (2020, 2023, 2027, 2028):
        assign_owner(group, f"{year}-12-25")

    assert [count_statements(owner, request) for request in requests] == expected
