"""Sends swap requests as one member of a group."""


class SwapClient:
    def __init__(self, group, member_id, user):
        self.group = group
        self.id = member_id
        self.user = user

    def build_call(self, dates, position_id=None):
        """`dates` is a date, or the first and last date of a weekend block."""
        start_date, end_date = (dates, dates) if isinstance(dates, str) else dates
        position_id = position_id or self.group.position_id
        return {"positionId": position_id, "startDate": start_date, "endDate": end_date}

    def send_swap(self, dates, recipient_id=None, return_dates=None, return_position_id=None):
        body = {
            "call": self.build_call(dates),
            "recipientMemberId": recipient_id,
            "returnCall": return_dates and self.build_call(return_dates, return_position_id),
        }
        return self.user.send("POST", f"{self.group.path}/swaps", body)

    def create_swap(self, *arguments):
        """Return the id of a request that is expected to succeed."""
        response = self.send_swap(*arguments)
        assert response.status_code == 201, response.text
        return response.json()["id"]

    def send_action(self, swap_id, action):
        return self.user.send("POST", f"{self.group.path}/swaps/{swap_id}/{action}")

    def list_swaps(self):
        return self.user.fetch_json("GET", f"{self.group.path}/swaps")

    def list_statuses(self):
        return [swap["status"] for swap in self.list_swaps()]

    def fetch_options(self, day):
        params = {"positionId": self.group.position_id, "date": day}
        return self.user.fetch_json("GET", f"{self.group.path}/swap-options", params=params)

    def list_trade_options(self, dates, member_id):
        params = {**self.build_call(dates), "memberId": member_id}
        return self.user.fetch_json("GET", f"{self.group.path}/trade-options", params=params)


def add_swap_client(group, role="view_only", **options):
    member = group.add_signed_in_member(role, **options)
    return SwapClient(group, member.id, member.user)


def read_error(response):
    return response.status_code, response.json().get("code")
