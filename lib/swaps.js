// The user's wording of swaps. `currentGroup` is the value of `useCurrentGroup()`.
import { formatConflict } from './conflicts';
import { countDaysBetween, formatDate, formatDateRange } from './dates';
import { sortMembersByName } from './memberOrder';
import { formatShiftInterval } from './shifts';
import { joinParts } from './text';

const APPROVER_NAMES = { owner: 'the Owner', editor: 'a scheduler' };
const STATUS_TITLES = { available: 'Available', on_call: 'On call', out: 'Out' };

export const isBlock = (call) => call.dates.length > 1;

/** Returns "Sat, Jun 12", "Fri – Sun, Jun 11 – 13" or, with gaps, "Fri & Sun, Jun 11 – 13". */
export function formatCallDates({ dates }) {
	const [startDate, endDate] = [dates[0], dates.at(-1)];
	if (dates.length === 1) {
		return formatDate(startDate);
	}
	const weekdays = dates.map((date) => formatDate(date, 'EEE'));
	const uniqueWeekdays = [...new Set(weekdays)];
	const isRun =
		countDaysBetween(startDate, dates[uniqueWeekdays.length - 1]) < uniqueWeekdays.length;
	const days =
		isRun && uniqueWeekdays.length > 1
			? `${weekdays[0]} – ${weekdays.at(-1)}`
			: uniqueWeekdays.join(' & ');
	return `${days}, ${formatDateRange(startDate, endDate)}`;
}

/** Returns one sentence for each cover that stays when `call` is reassigned. */
export const listCoverNotes = (call, currentGroup) =>
	call.covers.map((segment) => {
		const name = formatPartyName(segment.memberId, currentGroup, 'You');
		const hours = formatShiftInterval({ date: null, shift: segment }, currentGroup.group.timeZone);
		return `${name} will still cover ${hours}.`;
	});

export function formatCallDetails(call, { activePositions, positionsById }) {
	const positionName = activePositions.length > 1 && positionsById[call.positionId]?.name;
	return joinParts(positionName, ...call.holidayLabels);
}

export const formatCoverHours = ({ call, coverHours }, { group }) =>
	coverHours && formatShiftInterval({ date: call.startDate, shift: coverHours }, group.timeZone);

export function formatPartyName(memberId, { viewer, getMember }, viewerName = 'you') {
	return memberId === viewer.id ? viewerName : getMember(memberId).displayName;
}

export function formatSwapTitle(swap, currentGroup) {
	const { kind, isCover, requesterMemberId, recipientMemberId } = swap;
	const requester = formatPartyName(requesterMemberId, currentGroup, 'You');
	if (kind === 'offer') {
		return `${requester} ${isCover ? 'asked for cover' : 'offered a call'}`;
	}
	const recipient = formatPartyName(recipientMemberId, currentGroup);
	const verb = kind === 'trade' ? 'trade' : 'take a call';
	return `${requester} asked ${recipient} to ${isCover ? 'cover' : verb}`;
}

export function formatSwapConflict({ memberId, conflict }, currentGroup) {
	const name = formatPartyName(memberId, currentGroup, 'You');
	return `${name}: ${formatConflict(conflict, currentGroup.positionsById, { currentGroup })}`;
}

function formatAcceptanceCondition({ recipientMemberId }, { viewer, getMember }) {
	if (recipientMemberId === viewer.id) {
		return 'you accept';
	}
	return `${recipientMemberId ? getMember(recipientMemberId).displayName : 'someone'} accepts`;
}

/** Says who holds the call of an open request, and what must happen before it moves. */
export function formatHolderNote(swap, currentGroup) {
	const conditions = [
		swap.status === 'pending' && formatAcceptanceCondition(swap, currentGroup),
		swap.approver && `${APPROVER_NAMES[swap.approver]} approves`,
	].filter(Boolean);
	const subject = swap.returnCall
		? 'Both calls stay as they are'
		: `The call stays with ${formatPartyName(swap.requesterMemberId, currentGroup)}`;
	return `${subject} until ${conditions.join(' and ') || 'it is approved'}.`;
}

/** Returns the toast for `action`, given the SwapResponse that it produced. */
export function formatDecisionResult(action, { status, approver, isCover }, previousStatus) {
	if (status === 'applied') {
		return `${isCover ? 'Covered' : 'Swapped'}. The schedule is updated.`;
	}
	if (status === 'awaiting_approval') {
		return `Accepted. Nothing changes until ${APPROVER_NAMES[approver]} approves.`;
	}
	if (status === 'pending' && previousStatus === 'awaiting_approval') {
		return 'You backed out. The offer is open again.';
	}
	return action === 'withdraw' ? 'Request withdrawn' : 'Request declined';
}

/** Returns CardList sections of ColleagueResponse items: by status, then by name. */
export function buildColleagueSections(colleagues, getMember) {
	const sortedColleagues = sortMembersByName(
		colleagues.map((colleague) => ({ ...getMember(colleague.memberId), ...colleague })),
	);
	return Object.entries(STATUS_TITLES).map(([key, title]) => ({
		key,
		title,
		data: sortedColleagues.filter(({ status }) => status === key),
	}));
}
