"""The import routes, as the fields of a GroupRoute, and the uploads that they refer to."""

from tests.support.imports import fetch_preview, upload_rows

FILES = {"file": ("schedule.csv", b"Date,Name\n2025-03-01,Amara Okafor\n")}
TASKS = [{"taskIndex": 0, "positionId": "{primary_id}"}]
CHOICES = {
    "tasks": TASKS,
    "names": [{"nameIndex": 0, "action": "match", "memberId": "{member_id}"}],
    "duplicates": [{"positionId": "{primary_id}", "date": "2025-03-01", "memberId": "{member_id}"}],
}

# For editors only.
IMPORT_ROUTES = [
    {"method": "POST", "path": "/imports", "query": {"dateOrder": "day_first"}, "files": FILES},
    {"method": "POST", "path": "/imports/{upload_id}/preview", "body": CHOICES},
    {
        "method": "POST",
        "path": "/imports/{upload_id}/apply",
        "body": {"tasks": TASKS, "planHash": "{plan_hash}"},
    },
    {"method": "DELETE", "path": "/imports/{upload_id}"},
]


def create_pending_upload(group, display_names):
    """Return the values that IMPORT_ROUTES needs."""
    rows = [(f"2025-03-{day:02}", name) for day, name in enumerate(display_names, 1)]
    path = upload_rows(group, rows)
    preview = fetch_preview(group, path, tasks=[{"taskIndex": 0, "positionId": group.position_id}])
    return {"upload_id": path.rpartition("/")[2], "plan_hash": preview["planHash"]}
