// Formats a run as a whole: how it was computed, and what its Apply does.
import { addMonthsToMonth, formatDate, formatMonth } from '../dates';
import { formatCount, formatList } from '../text';

export function formatMonthRange({ month, monthCount }) {
	if (monthCount === 1) {
		return formatMonth(month);
	}
	const lastMonth = addMonthsToMonth(month, monthCount - 1);
	const isSameYear = formatDate(month, 'yyyy') === formatDate(lastMonth, 'yyyy');
	return `${formatDate(month, isSameYear ? 'MMM' : 'MMM yyyy')} – ${formatDate(lastMonth, 'MMM yyyy')}`;
}

export function formatEngine({ engine, proposal }) {
	if (engine === 'fallback') {
		return 'Fallback';
	}
	return proposal.isCutShort ? 'Time limit reached' : 'Optimized';
}

/** The server counts slots, which are days only while there is one position. */
const selectSlotNoun = ({ months }) =>
	months.some((month) => month.positions.length > 1) ? 'call' : 'day';

/** Returns whether Apply overwrites anything other than the result of an earlier auto-fill. */
export function isDestructive({ overwritten }) {
	const { manualCount, swapCount, importCount, coverCount } = overwritten;
	return manualCount + swapCount + importCount + coverCount > 0;
}

/** Returns "Apply overwrites 2 days set by hand and removes 1 cover", or null if it does neither. */
export function formatOverwritten(proposal) {
	const { manualCount, swapCount, importCount, autofillCount, coverCount } = proposal.overwritten;
	const noun = selectSlotNoun(proposal);
	const slotParts = [
		manualCount > 0 && `${formatCount(manualCount, noun)} set by hand`,
		swapCount > 0 && formatCount(swapCount, `swapped ${noun}`),
		importCount > 0 && formatCount(importCount, `imported ${noun}`),
		autofillCount > 0 && formatCount(autofillCount, `auto-filled ${noun}`),
	].filter(Boolean);
	const clauses = [
		slotParts.length > 0 && `overwrites ${formatList(slotParts)}`,
		coverCount > 0 && `removes ${formatCount(coverCount, 'cover')}`,
	].filter(Boolean);
	return clauses.length > 0 ? `Apply ${clauses.join(', and ')}` : null;
}

/** Returns the toast `{ message, type }` after Apply. `changeSetId` is null if nothing was written. */
export function describeAppliedRun(proposal, { changeSetId }) {
	if (changeSetId === null) {
		return { message: 'Nothing was changed', type: 'info' };
	}
	const { filledCount, openCount, months } = proposal;
	const noun = selectSlotNoun(proposal);
	const range = formatMonthRange({ month: months[0].month, monthCount: months.length });
	const filledText = `${formatCount(filledCount, noun)} filled in ${range}`;
	return openCount > 0
		? { message: `${filledText}; ${openCount} left open`, type: 'info' }
		: { message: filledText, type: 'success' };
}
