"""Creates users, groups and schedules for tests. Ids, dates and months are strings."""

from contextlib import contextmanager
from dataclasses import dataclass
from datetime import date, datetime
from itertools import count

from sqlalchemy import select

from dev_server.seed import create_user
from evencall.core.accounts.login_sessions import LOGIN_SESSION_LIFETIME, issue_bearer_token
from evencall.core.contexts import lock_group
from evencall.core.group.positions import get_position, list_positions
from evencall.core.roster.creation import create_member
from evencall.core.roster.eligibility import grant_eligibility
from evencall.core.roster.members import list_members
from evencall.core.schedule.reader import load_schedule
from evencall.core.schedule.writer import write_assignments
from evencall.domain.dates import get_month_range
from evencall.domain.pattern_schemas import PatternInput
from evencall.domain.permissions import Role
from evencall.domain.segments import CoverPeriod
from evencall.domain.slots import Slot
from evencall.models.history import ChangeKind
from evencall.models.notice import Notice
from evencall.models.position import Position
from evencall.models.schedule import MonthSchedule, MonthStatus
from evencall.models.time_off import TimeOff
from evencall.workflows.settings_changes import SettingsChange, apply_settings_change

_user_numbers = count(1)


class UserClient:
    """Sends requests as one signed-in user."""

    def __init__(self, client, email=None):
        self.client = client
        self.runtime = client.app.state.runtime
        self.email = email or f"user.number{next(_user_numbers)}@clinic.example"
        with self.runtime.begin_transaction() as transaction:
            user = create_user(transaction, self.email)
        self.user_id, self.display_name = user.id, user.display_name
        self._renew_token()

    def _renew_token(self):
        with self.runtime.begin_transaction() as transaction:
            self.bearer_token = issue_bearer_token(transaction, self.user_id)
            self._expires_at = transaction.now + LOGIN_SESSION_LIFETIME

    def send(self, method, url, json=None, **options):
        if self.runtime.adapters.get_current_time() >= self._expires_at:
            self._renew_token()
        headers = {"Authorization": f"Bearer {self.bearer_token}", **options.pop("headers", {})}
        return self.client.request(method, url, json=json, headers=headers, **options)

    def fetch_json(self, method, path, json=None, **options):
        """Return the body of a request that is expected to succeed."""
        response = self.send(method, path, json, **options)
        assert response.is_success, response.text
        return response.json() if response.content else None


@dataclass(frozen=True)
class SignedInMember:
    id: str
    user: UserClient


class GroupFixture:
    """A group whose state is arranged directly in the database."""

    def __init__(self, owner, **fields):
        body = {"name": "Cardiology", "timeZone": "America/Chicago", **fields}
        group = owner.fetch_json("POST", "/groups", body)
        self.id = group["id"]
        self.path = f"/groups/{self.id}"
        self.owner = owner
        self.owner_member_id = group["viewerMemberId"]
        self.position_id = group["positions"][0]["id"]

    @contextmanager
    def open_context(self):
        with self.owner.runtime.begin_transaction() as transaction:
            yield lock_group(transaction, self.id)

    def add_member(self, display_name, **options):
        """Return the id of a new member without an account."""
        with self.open_context() as context:
            return create_member(context, display_name, **options).id

    def add_signed_in_member(self, role="view_only", user=None, **options):
        user = user or UserClient(self.owner.client)
        member_id = self.add_member(
            user.display_name, role=Role(role), user_id=user.user_id, **options
        )
        return SignedInMember(member_id, user)

    def add_position(self, name):
        """Return the id of a new position for which every current member is eligible."""
        with self.open_context() as context:
            sort_order = len(list_positions(context))
            position = Position(group_id=self.id, name=name, sort_order=sort_order)
            context.session.add(position)
            member_ids = [member.id for member in list_members(context)]
            grant_eligibility(context, [position.id], member_ids)
            return position.id

    def set_columns(self, **values):
        with self.open_context() as context:
            for name, value in values.items():
                setattr(context.group, name, value)

    def set_calendar(self, **values):
        """Set fields of CalendarSettings for every date."""
        with self.open_context() as context:
            apply_settings_change(context, SettingsChange(values), date.min)

    def set_pattern(self, position_id=None, **fields):
        """Set a position's shifts, blocks or points, in their API form, for every date."""
        values = PatternInput.model_validate(fields).collect_pattern_values()
        with self.open_context() as context:
            position = get_position(context, position_id or self.position_id)
            apply_settings_change(context, SettingsChange(values, position), date.min)

    def set_block(self, *days):
        self.set_pattern(blocks=[{"days": days}] if days else [])

    def add_cover(self, day, member_id, starts_at=None, ends_at=None, position_id=None):
        """`starts_at` and `ends_at` are ISO instants, and default to the shift's."""
        slot = Slot(position_id or self.position_id, date.fromisoformat(day))
        instants = (item and datetime.fromisoformat(item) for item in (starts_at, ends_at))
        with self.open_context() as context:
            covers = load_schedule(context, [slot.date]).find_call(slot).covers
            new_covers = (*covers, CoverPeriod(member_id, *instants))
            write_assignments(context, {}, ChangeKind.COVER, {slot: new_covers})

    def assign_days(self, member_id_by_date, position_id=None):
        updates = {
            Slot(position_id or self.position_id, date.fromisoformat(day)): member_id
            for day, member_id in member_id_by_date.items()
        }
        with self.open_context() as context:
            write_assignments(context, updates, ChangeKind.MANUAL)

    def get_assignees(self, month, position_id=None):
        """Return the stored member id of each assigned date of `month`."""
        with self.open_context() as context:
            assignments = load_schedule(context, get_month_range(month)).assignments
        return {
            slot.date.isoformat(): member_id
            for slot, member_id in assignments.items()
            if slot.position_id == (position_id or self.position_id)
        }

    def add_time_off(self, member_id, start_date, end_date, **columns):
        with self.open_context() as context:
            context.session.add(
                TimeOff(
                    group_id=self.id,
                    member_id=member_id,
                    start_date=date.fromisoformat(start_date),
                    end_date=date.fromisoformat(end_date),
                    created_at=context.now,
                    **{"type": "vacation", "note": "", "status": "approved", **columns},
                )
            )

    def mark_complete(self, month):
        with self.open_context() as context:
            context.session.merge(
                MonthSchedule(group_id=self.id, month=month, status=MonthStatus.COMPLETE)
            )

    def list_notified_member_ids(self, kind):
        query = select(Notice).where(Notice.group_id == self.id, Notice.kind == kind)
        with self.open_context() as context:
            notices = context.session.scalars(query).all()
        return {member_id for notice in notices for member_id in notice.recipient_member_ids}
