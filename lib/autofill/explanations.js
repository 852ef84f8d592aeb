// Formats the facts of an AutofillProposal. An explanation is `{ tone, text, details?, reasons? }`:
// `details` is a list that continues `text` after a colon, and `reasons` are sentences on demand.
import { formatDate } from '../dates';
import { isUnfilled, isWritten, listMonthDays } from './days';
import { explainAvailability, explainWarnings, explainWishes } from './memberExplanations';
import { formatOverwritten } from './outcome';
import { explainOpenDays, explainPartlyOpenDays, explainPosition } from './positionExplanations';

const buildInfo = (text) => ({ tone: 'info', text });

function explainMonth(proposal, month, position, currentGroup) {
	if (month.isComplete) {
		return [buildInfo('This month is final, so it stays as it is')];
	}
	if (!position) {
		return [buildInfo('The group has no call in this month')];
	}
	if (!listMonthDays(month).some(isWritten)) {
		return [
			buildInfo('No upcoming day to fill. “Replace all” can reassign shifts that have not begun'),
			explainPartlyOpenDays(month),
			...explainWarnings(month, currentGroup),
		];
	}
	return [
		...explainOpenDays(month, currentGroup),
		explainPartlyOpenDays(month),
		...explainPosition(month, position, currentGroup),
		explainWishes(proposal, month, currentGroup),
		...explainWarnings(month, currentGroup),
		...explainAvailability(month, currentGroup),
	];
}

function explainOtherMonths({ months }, month, currentGroup) {
	const hasProblem = (other) =>
		listMonthDays(other).some((day) => isUnfilled(day) || day.isPartlyOpen) ||
		explainWarnings(other, currentGroup).length > 0;
	return {
		tone: 'warning',
		text: 'Other months with open days or warnings',
		details: months
			.filter((other) => other !== month && !other.isComplete && hasProblem(other))
			.map((other) => formatDate(other.month, 'MMMM')),
	};
}

/**
 * Returns the explanations of `position` in `month`. Apply writes the whole `proposal`, so they also
 * give the problems of the month's other positions, and name the other months that have one.
 */
export function listExplanations({ proposal, engine }, month, position, currentGroup) {
	const overwrittenText = formatOverwritten(proposal);
	const hasWrittenDay = proposal.filledCount + proposal.openCount > 0;
	return [
		overwrittenText && { tone: 'warning', text: overwrittenText },
		...explainMonth(proposal, month, position, currentGroup),
		explainOtherMonths(proposal, month, currentGroup),
		hasWrittenDay &&
			proposal.changedCount === 0 &&
			buildInfo('This is the same as the saved schedule, so there is nothing to apply'),
		proposal.isCutShort && buildInfo('The search ran out of time, so a fairer schedule may exist'),
		engine === 'fallback' &&
			buildInfo(
				'Fallback: the optimizer gave no result, so a simpler method applied the same rules',
			),
	].filter((explanation) => explanation && explanation.details?.length !== 0);
}
