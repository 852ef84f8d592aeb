from datetime import date

from evencall.models.schedule_import import ImportedPosition
from tests.support.imports import apply_import, fetch_preview, upload_rows
from tests.support.route import EDITORS, GroupRoute, Overwrite

ORDER = 300
FILES = {"file": ("schedule.csv", b"Date,Name\n2025-03-01,Amara Okafor\n")}
TASKS = [{"taskIndex": 0, "positionId": "{primary_id}"}]
CHOICES = {
    "tasks": TASKS,
    "names": [{"nameIndex": 0, "action": "match", "memberId": "{member_id}"}],
    "duplicates": [{"positionId": "{primary_id}", "date": "2025-03-01", "memberId": "{member_id}"}],
}
OPTIONS = {"sheets": [{"sheetIndex": 0, "columns": [{"columnIndex": 1, "role": "name"}]}]}

ROUTES = [
    GroupRoute(
        EDITORS,
        "POST",
        "/imports",
        query={"dateOrder": "day_first"},
        files=FILES,
        overwrite=Overwrite.NOTHING,
    ),
    GroupRoute(EDITORS, "GET", "/imports/{upload_id}"),
    GroupRoute(
        EDITORS, "PUT", "/imports/{upload_id}/options", OPTIONS, overwrite=Overwrite.LATER_WINS
    ),
    GroupRoute(
        EDITORS, "POST", "/imports/{upload_id}/preview", CHOICES, overwrite=Overwrite.NOTHING
    ),
    GroupRoute(
        EDITORS,
        "POST",
        "/imports/{upload_id}/apply",
        {"tasks": TASKS, "planHash": "{plan_hash}"},
        overwrite=Overwrite.CHECKS_PREVIEW,
    ),
    GroupRoute(EDITORS, "DELETE", "/imports/{upload_id}", overwrite=Overwrite.NOTHING),
]


def create_rows(population):
    group = population.group
    tasks = [{"taskIndex": 0, "positionId": group.position_id}]
    name = population.member_names[0]
    past_rows = [("2024-03-01", name, "Call"), ("2024-03-02", "Jane Doe", "Vacation")]
    names = [{"nameIndex": 1, "action": "add_past_member"}]
    past_path = upload_rows(group, past_rows, ("Date", "Name", "Task"))
    result = apply_import(group, past_path, tasks=tasks, names=names)
    with group.open_context() as context:
        context.session.add(
            ImportedPosition(
                change_set_id=result["changeSetId"],
                position_id=group.position_id,
                group_id=group.id,
                start_date=date(2024, 3, 1),
            )
        )
    rows = [(f"2025-03-{day:02}", name) for day, name in enumerate(population.member_names, 1)]
    path = upload_rows(group, rows)
    preview = fetch_preview(group, path, tasks=tasks)
    return {"upload_id": path.rpartition("/")[2], "plan_hash": preview["planHash"]}
