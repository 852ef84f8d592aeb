"""Sample data, dated relative to today."""

from calendar import SATURDAY
from collections.abc import Sequence
from datetime import date

from dateutil.relativedelta import relativedelta
from sqlalchemy import select

from dev_server import accounts
from dev_server.identity_provider import build_account_claims
from dev_server.seed_call_kinds import seed_day_and_night_group, seed_weekly_group
from dev_server.seed_messages import seed_messages
from dev_server.seed_requests import seed_swap_offer, seed_time_off_request
from evencall.core.contexts import MemberContext, UserContext
from evencall.core.group.positions import list_positions
from evencall.core.roster.creation import create_member
from evencall.core.schedule.snapshot import load_snapshot
from evencall.core.schedule.writer import write_assignments
from evencall.domain.availability import TimeOffType
from evencall.domain.dates import ONE_DAY, DateRange, format_month
from evencall.domain.permissions import Role
from evencall.domain.slots import AssignmentUpdates, Slot
from evencall.features.auth.id_tokens import Identity
from evencall.features.auth.service import upsert_user
from evencall.features.groups.schemas import CreateGroupInput
from evencall.features.groups.service import create_group
from evencall.features.tallies.prior_holidays import set_prior_holiday_year
from evencall.infrastructure.transaction import Transaction
from evencall.models.history import ChangeKind
from evencall.models.member import Member
from evencall.models.schedule import MonthSchedule, MonthStatus
from evencall.models.time_off import ApprovalStatus, TimeOff
from evencall.models.user import User

TIME_OFF_INTERVAL_DAYS = 12
TIME_OFF_DURATION_DAYS = 4


def seed_database(transaction: Transaction) -> None:
    """Do nothing if the database already has a user."""
    if transaction.session.scalar(select(User.id).limit(1)):
        return
    today = transaction.now.date()
    end_of_month = today + relativedelta(day=31)
    _seed_cardiology(transaction, DateRange(today + relativedelta(years=-2, day=1), end_of_month))
    _seed_heart_center(transaction, DateRange(today.replace(day=1), end_of_month))
    recent_dates = DateRange(today + relativedelta(months=-2, day=1), end_of_month)
    seed_weekly_group(_create_user_context(transaction, accounts.WEEKLY_OWNER_EMAIL), recent_dates)
    seed_day_and_night_group(
        _create_user_context(transaction, accounts.DAY_AND_NIGHT_OWNER_EMAIL), recent_dates
    )


def create_user(transaction: Transaction, email: str) -> User:
    """Create the account that signing in as `email` at the fake provider would create."""
    claims = build_account_claims(email)
    identity = Identity(f"{claims['tid']}:{claims['oid']}", claims["name"], email, email, email)
    return transaction.session.get_one(User, upsert_user(transaction, identity))


def _seed_cardiology(transaction: Transaction, history_range: DateRange) -> None:
    context = _create_group(
        transaction, accounts.OWNER_EMAIL, "Cardiology", "Riverside Medical Center"
    )
    members = [
        context.actor,
        _add_account(context, accounts.SCHEDULE_EDITOR_EMAIL, Role.SCHEDULE_EDITOR),
        manager := _add_account(context, accounts.MEMBER_MANAGER_EMAIL, Role.MEMBER_MANAGER),
        viewer := _add_account(context, accounts.VIEW_ONLY_EMAIL, Role.VIEW_ONLY),
        _add_account(context, accounts.COVERING_EMAIL, Role.VIEW_ONLY),
        member_without_thanksgiving := create_member(context, "Felix Tran"),
        create_member(context, "Grace Whitfield"),
    ]
    time_off_range = history_range.add_margin(90)
    excluded = {
        (member_without_thanksgiving.id, holiday.date)
        for holiday in context.group.calendar.list_holidays(time_off_range)
        if holiday.key == "thanksgiving"
    }
    _add_time_off(context, members, time_off_range, excluded)
    _fill_history(context, members, history_range, excluded)
    for year_count, member in enumerate(members, 1):
        if member is not member_without_thanksgiving:
            year = history_range.start.year - year_count
            set_prior_holiday_year(context, member.id, "thanksgiving", year)
    seed_messages(context, members)
    seed_time_off_request(MemberContext(transaction, context.group, manager))
    seed_swap_offer(MemberContext(transaction, context.group, viewer), context)


def _seed_heart_center(transaction: Transaction, history_range: DateRange) -> None:
    context = _create_group(
        transaction, accounts.SECOND_OWNER_EMAIL, "Heart Center", "Lakeview Community Hospital"
    )
    members = [
        context.actor,
        _add_account(context, accounts.COVERING_EMAIL, Role.VIEW_ONLY),
        create_member(context, "Ivan Novak"),
        create_member(context, "Julia Moreau"),
        create_member(context, "Kwame Asante"),
    ]
    _fill_history(context, members, history_range, excluded=set())


def _create_user_context(transaction: Transaction, email: str) -> UserContext:
    return UserContext(transaction, create_user(transaction, email), login_session_id="")


def _create_group(transaction: Transaction, email: str, name: str, site: str) -> MemberContext:
    body = CreateGroupInput(name=name, site=site, time_zone="America/Chicago")
    return create_group(_create_user_context(transaction, email), body)


def _add_account(context: MemberContext, email: str, role: Role) -> Member:
    user = create_user(context.transaction, email)
    is_covering = email == accounts.COVERING_EMAIL
    return create_member(
        context, user.display_name, role=role, user_id=user.id, is_covering=is_covering
    )


def _add_time_off(
    context: MemberContext,
    members: Sequence[Member],
    date_range: DateRange,
    excluded: set[tuple[str, date]],
) -> None:
    for index, start_date in enumerate(list(date_range)[::TIME_OFF_INTERVAL_DAYS]):
        member_id = members[index % len(members)].id
        dates = DateRange(start_date, start_date + (TIME_OFF_DURATION_DAYS - 1) * ONE_DAY)
        if any((member_id, day) in excluded for day in dates):
            continue
        context.session.add(
            TimeOff(
                group_id=context.group.id,
                member_id=member_id,
                start_date=dates.start,
                end_date=dates.end,
                type=TimeOffType.VACATION if index % 3 else TimeOffType.CME,
                note="",
                status=ApprovalStatus.APPROVED,
                created_at=context.now,
            )
        )


def _fill_history(
    context: MemberContext,
    members: Sequence[Member],
    date_range: DateRange,
    excluded: set[tuple[str, date]],
) -> None:
    """Rotate weekdays and weekend days separately, and mark every month complete."""
    position_id = list_positions(context)[0].id
    snapshot = load_snapshot(context, date_range)
    weekday_queue = [member.id for member in members]
    weekend_queue = list(reversed(weekday_queue))
    updates: AssignmentUpdates = {}
    for day in date_range:
        slot = Slot(position_id, day)
        queue = weekend_queue if day.weekday() >= SATURDAY else weekday_queue
        member_id = next(
            member_id
            for member_id in queue
            if (member_id, day) not in excluded
            and member_id != updates.get(Slot(position_id, day - ONE_DAY))
            and not snapshot.list_conflicts(member_id, slot)
        )
        updates[slot] = member_id
        queue.remove(member_id)
        queue.append(member_id)
    write_assignments(context, updates, ChangeKind.IMPORT)
    context.session.add_all(
        MonthSchedule(
            group_id=context.group.id,
            month=month,
            status=MonthStatus.COMPLETE,
            locked_by_member_id=context.actor.id,
            locked_at=context.now,
        )
        for month in {format_month(day) for day in date_range}
    )
