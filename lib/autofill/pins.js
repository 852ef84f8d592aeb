// A pin is `{ positionId, date, memberId }`, as in AutofillOptions. A null memberId keeps it open.
import { addMonthsToMonth, getMonthOfDate } from '../dates';
import { listMonthDays } from './days';

const isSameSlot = (first, second) =>
	first.positionId === second.positionId && first.date === second.date;

const buildPin = ({ positionId, date }, memberId) => ({ positionId, date, memberId });

/** Returns the pinnable days of the block of `day` in all of `months`, or `day` outside a block. */
export function listBlockDays(months, day) {
	const isInBlock = ({ positionId, blockStartDate, isPinnable }) =>
		isPinnable && positionId === day.positionId && blockStartDate === day.blockStartDate;
	return day.blockStartDate ? months.flatMap(listMonthDays).filter(isInBlock) : [day];
}

export const removePins = (pins, slots) =>
	pins.filter((pin) => !slots.some((slot) => isSameSlot(pin, slot)));

/**
 * Pins `days` to `memberId`. The other proposed days of `blockDays` are pinned to their current
 * member, since auto-fill would otherwise give them to `memberId` to keep the block whole.
 */
export function addPins(pins, { days, blockDays, memberId }) {
	const otherPins = removePins(blockDays, days)
		.filter((day) => day.origin === 'proposed' && day.memberId && day.memberId !== memberId)
		.map((day) => buildPin(day, day.memberId));
	return [...removePins(pins, days), ...days.map((day) => buildPin(day, memberId)), ...otherPins];
}

/** Returns `options` without the pins after its last month, which the server would refuse. */
export function trimPins(options) {
	const endMonth = addMonthsToMonth(options.month, options.monthCount);
	return { ...options, pins: options.pins.filter(({ date }) => getMonthOfDate(date) < endMonth) };
}
