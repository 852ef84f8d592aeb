// The user's wording of swaps. `currentGroup` is the value of `useCurrentGroup()`.
import { formatConflict } from './conflicts';
import { formatDate, formatDateRange } from './dates';
import { joinParts } from './text';

const APPROVER_NAMES = { owner: 'the Owner', editor: 'a scheduler' };

export const isWeekendBlock = (call) => call.startDate !== call.endDate;

/** Returns "Sat, Jun 12" or "Fri – Sun, Jun 11 – 13". */
export function formatCallDates(call) {
	const { startDate, endDate } = call;
	if (!isWeekendBlock(call)) {
		return formatDate(startDate);
	}
	const weekdays = `${formatDate(startDate, 'EEE')} – ${formatDate(endDate, 'EEE')}`;
	return `${weekdays}, ${formatDateRange(startDate, endDate)}`;
}

export function formatCallDetails(call, { activePositions, positionsById }) {
	const positionName = activePositions.length > 1 && positionsById[call.positionId]?.name;
	return joinParts(positionName, ...call.holidayLabels);
}

export function formatPartyName(memberId, { viewer, getMember }, viewerName = 'you') {
	return memberId === viewer.id ? viewerName : getMember(memberId).displayName;
}

export function formatSwapTitle({ kind, requesterMemberId, recipientMemberId }, currentGroup) {
	const requester = formatPartyName(requesterMemberId, currentGroup, 'You');
	if (kind === 'offer') {
		return `${requester} offered a call`;
	}
	const recipient = formatPartyName(recipientMemberId, currentGroup);
	return `${requester} asked ${recipient} to ${kind === 'trade' ? 'trade' : 'take a call'}`;
}

export function formatSwapConflict({ memberId, conflict }, currentGroup) {
	const name = formatPartyName(memberId, currentGroup, 'You');
	return `${name}: ${formatConflict(conflict, currentGroup.positionsById)}`;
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
	return `${subject} until ${conditions.join(' and ') || 'the swap is approved'}.`;
}

/** Returns the toast for `action`, given the SwapResponse that it produced. */
export function formatDecisionResult(action, { status, approver }) {
	if (status === 'applied') {
		return 'Swapped. The schedule is updated.';
	}
	if (status === 'awaiting_approval') {
		return `Accepted. Nothing changes until ${APPROVER_NAMES[approver]} approves.`;
	}
	return action === 'withdraw' ? 'Request withdrawn' : 'Request declined';
}
