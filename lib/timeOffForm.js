// Converts between an entry and its form, in which "every week" and "every position" are full lists.
import { WEEKDAYS } from './dayTypes';
import { WEEK_ORDINALS, formatAssignedDates, isAbsenceType, isRepeating } from './timeOff';

export const ALL_WEEKS = WEEK_ORDINALS.map((_, index) => index + 1);

const expandSelection = (items, allItems) => (items.length > 0 ? items : allItems);

const collapseSelection = (items, allItems) =>
	allItems.every((item) => items.includes(item)) ? [] : items;

/** `today` is the first day of a repetition, unless the entry has one. */
export function buildFormValues(entry, { allPositionIds, today }) {
	const { type, note, groupIds, startDate, endDate, days, weeksOfMonth, positionIds } = entry;
	const repeats = isRepeating(entry);
	return {
		type,
		note,
		groupIds,
		dates: startDate && !repeats ? { startDate, endDate } : null,
		repeats,
		days: repeats ? expandSelection(days, WEEKDAYS) : [],
		weeksOfMonth: expandSelection(weeksOfMonth, ALL_WEEKS),
		positionIds: expandSelection(positionIds, allPositionIds),
		repeatStartDate: startDate ?? today,
		hasEnd: repeats && endDate !== null,
		repeatEndDate: repeats ? endDate : null,
	};
}

export const isFormRepeating = ({ type, repeats }) => repeats && !isAbsenceType(type);

export function buildRepetition({ days, weeksOfMonth }) {
	const weeks = collapseSelection(weeksOfMonth, ALL_WEEKS);
	return { days: weeks.length > 0 ? collapseSelection(days, WEEKDAYS) : days, weeksOfMonth: weeks };
}

/** Returns a TimeOffInput, without the values of fields that the type hides. */
export function buildTimeOffInput(values, allPositionIds) {
	const { type, note, groupIds } = values;
	const period = isFormRepeating(values)
		? {
				...buildRepetition(values),
				startDate: values.repeatStartDate,
				endDate: values.hasEnd ? values.repeatEndDate : null,
			}
		: values.dates;
	const positionIds = isAbsenceType(type)
		? []
		: collapseSelection(values.positionIds, allPositionIds);
	return { type, note, groupIds, positionIds, ...period };
}

/** Returns the arguments of `showToast`. `seen` has the fields before an edit. */
export function describeSave(entry, seen) {
	const isUnchanged =
		seen &&
		Object.keys(seen).every((name) => JSON.stringify(seen[name]) === JSON.stringify(entry[name]));
	if (entry.status === 'declined') {
		return [
			`${isUnchanged ? 'Nothing changed' : 'Saved'}. This request is still declined.`,
			'info',
		];
	}
	if (isUnchanged) {
		return ['Nothing changed', 'info'];
	}
	const message = entry.status === 'pending' ? 'Saved as a request' : 'Time out saved';
	return entry.assignedDates.length > 0
		? [`${message}. ${formatAssignedDates(entry.assignedDates)}.`, 'info']
		: [message];
}
