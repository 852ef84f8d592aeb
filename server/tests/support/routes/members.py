from tests.support.route import ALL_ROLES, MANAGERS, OWNER, GroupRoute, Overwrite

ORDER = 1400
PROFILE = {"displayName": "Ada Lund", "color": "#0F766E", "isCovering": True}
CALL_SHARES = {"callShares": [{"startDate": "2027-01-01", "percent": 50}]}
MERGE_PATH = "/members/{member_id}/merges/{merged_member_id}"

ROUTES = [
    GroupRoute(ALL_ROLES, "GET", "/members"),
    GroupRoute(
        MANAGERS,
        "POST",
        "/members",
        {"members": [{"displayName": "Ada Park"}]},
        overwrite=Overwrite.NOTHING,
    ),
    GroupRoute(ALL_ROLES, "PUT", "/members/{member_id}", PROFILE, overwrite=Overwrite.CHECKS_SEEN),
    GroupRoute(
        MANAGERS,
        "PUT",
        "/members/{member_id}/role",
        {"role": "schedule_editor"},
        overwrite=Overwrite.CHECKS_SEEN,
    ),
    GroupRoute(
        MANAGERS,
        "PUT",
        "/members/{member_id}/call-shares",
        CALL_SHARES,
        overwrite=Overwrite.CHECKS_SEEN,
    ),
    GroupRoute(MANAGERS, "POST", "/name-lists", {"text": "Ada Park"}, overwrite=Overwrite.NOTHING),
    GroupRoute(MANAGERS, "GET", MERGE_PATH),
    GroupRoute(MANAGERS, "POST", MERGE_PATH, {}, overwrite=Overwrite.CHECKS_PREVIEW),
    GroupRoute(ALL_ROLES, "GET", "/members/{member_id}/removal"),
    GroupRoute(MANAGERS, "DELETE", "/members/{member_id}", overwrite=Overwrite.NOTHING),
    GroupRoute(
        OWNER,
        "POST",
        "/ownership-transfers",
        {"memberId": "{colleague_id}"},
        overwrite=Overwrite.NOTHING,
    ),
]
DEPARTURE_ROUTES = [
    GroupRoute(
        OWNER, "POST", "/ownership-transfers/{transfer_id}/confirm", overwrite=Overwrite.NOTHING
    ),
    GroupRoute(ALL_ROLES, "POST", "/leave", overwrite=Overwrite.NOTHING),
]


def create_rows(population):
    body = {"memberId": population.colleagues[-1].id}
    return {
        "transfer_id": population.send_as_owner("POST", "/ownership-transfers", body)["id"],
        "merged_member_id": population.member_ids[-1],
    }
