"""Requests to the schedule routes. Each is sent as the group's Owner unless `user` is given."""


def fetch_month(group, month, user=None):
    return (user or group.owner).fetch_json("GET", f"{group.path}/assignments?month={month}")


def fetch_day(group, date):
    return next(day for day in fetch_month(group, date[:7])["days"] if day["date"] == date)


def send_assignment(group, date, member_id, user=None, **fields):
    body = {"positionId": group.position_id, "date": date, "memberId": member_id, **fields}
    return (user or group.owner).send("PUT", f"{group.path}/assignments", body)


def send_month_action(group, month, action, user=None):
    """`action` is complete or unlock."""
    return (user or group.owner).send("POST", f"{group.path}/months/{month}/{action}")


def list_conflict_kinds(item):
    return [conflict["kind"] for conflict in item["conflicts"]]


def update_row(group, model, row_id, **columns):
    with group.open_context() as context:
        row = context.session.get_one(model, row_id)
        for name, value in columns.items():
            setattr(row, name, value)


def assign_owner(group, *dates, position_id=None):
    group.assign_days(dict.fromkeys(dates, group.owner_member_id), position_id)
