// A rank lists the ranks of Monday to Sunday, from 1. An order lists weekdays, first choice first.
import { WEEKDAY_NAMES } from './dates';

export const WEEKDAYS = [...WEEKDAY_NAMES.keys()];

/** A null `rank` gives Monday to Sunday. */
export const convertRankToOrder = (rank) =>
	rank ? WEEKDAYS.map((index) => rank.indexOf(index + 1)) : WEEKDAYS;

export const convertOrderToRank = (order) => WEEKDAYS.map((weekday) => order.indexOf(weekday) + 1);

export function moveWeekday(order, weekday, toIndex) {
	const others = order.filter((item) => item !== weekday);
	return [...others.slice(0, toIndex), weekday, ...others.slice(toIndex)];
}

/** Returns the editable values of a PreferencesResponse, as a PreferencesInput. */
export const getPreferenceValues = ({ weekdayRank, exclusions }) => ({
	weekdayRank,
	excludedWeekdays: exclusions
		.filter(({ status }) => status !== 'declined')
		.map(({ weekday }) => weekday),
});

/** Returns the fields of `values` that differ from `savedValues`. */
export const omitUnchangedValues = (values, savedValues) =>
	Object.fromEntries(
		Object.entries(values).filter(
			([name, value]) => JSON.stringify(value) !== JSON.stringify(savedValues[name]),
		),
	);
