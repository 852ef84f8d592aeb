// A rank lists the ranks of Monday to Sunday, from 1. An order lists weekdays, first choice first.
import { WEEKDAY_NAMES } from './dates';

const WEEKDAYS = [...WEEKDAY_NAMES.keys()];

/** A null `rank` gives Monday to Sunday. */
export const convertRankToOrder = (rank) =>
	rank ? WEEKDAYS.map((index) => rank.indexOf(index + 1)) : WEEKDAYS;

export const convertOrderToRank = (order) => WEEKDAYS.map((weekday) => order.indexOf(weekday) + 1);

export function moveWeekday(order, weekday, toIndex) {
	const others = order.filter((item) => item !== weekday);
	return [...others.slice(0, toIndex), weekday, ...others.slice(toIndex)];
}

export const formatRank = (rank) =>
	rank
		? convertRankToOrder(rank)
				.map((weekday) => WEEKDAY_NAMES[weekday])
				.join(', ')
		: 'No ranking';
