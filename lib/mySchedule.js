// A call is a MyCallResponse. A row is the calls of one slot or block; see `buildRows`.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { formatDate, formatMonth, formatTimeOfDay, getMonthOfDate, getPhoneDate } from './dates';
import { groupIntoSections } from './sections';
import { formatSegmentEnd, formatShiftInterval, hasShiftEnded } from './shifts';
import { joinParts } from './text';

// A row with more separate intervals than this lists its hours by weekday.
const MAX_LISTED_INTERVAL_COUNT = 2;

export const getSiteLabel = (call) => call.site || call.groupName;

const groupCalls = (calls, getKey) => groupIntoSections(calls, getKey).map(({ data }) => data);

/**
 * Returns `{ index, label, hasCoveringLabel }` by group id. A lone group has no label, and groups at
 * one site also have their names. "Covering" is omitted if it applies to every group.
 */
export function describeSites(calls) {
	const groups = groupCalls(calls, (call) => call.groupId).map(([call]) => call);
	groups.sort((first, second) => first.groupId.localeCompare(second.groupId));
	const isCoveringEverywhere = groups.every((group) => group.isCovering);
	const entries = groups.map((group, index) => {
		const isSiteShared = groups.some((other) => other !== group && other.site === group.site);
		const label = isSiteShared ? joinParts(group.site, group.groupName) : getSiteLabel(group);
		const hasCoveringLabel = group.isCovering && !isCoveringEverywhere;
		return [group.groupId, { index, label: groups.length > 1 ? label : null, hasCoveringLabel }];
	});
	return Object.fromEntries(entries);
}

/** Counts calendar days in the device time zone. */
export function formatTimeUntilCall(call, now) {
	const dayCount = differenceInCalendarDays(Date.parse(call.shift.startsAt), now);
	return ['today', 'tomorrow'][dayCount] ?? `in ${dayCount} days`;
}

const getRowKey = ({ positionId, blockStartDate, date }) =>
	blockStartDate ? `${positionId} block ${blockStartDate}` : `${positionId} ${date}`;

/**
 * Returns one row for each slot or block that has not ended, in order of start. A row has the fields
 * of its first call, its `dates`, the `calls` that the user works and the `coveredCalls`.
 */
export function buildRows(calls, now) {
	const unfinishedCalls = calls
		.filter((call) => !hasShiftEnded(call.shift, now))
		.sort((first, second) => Date.parse(first.shift.startsAt) - Date.parse(second.shift.startsAt));
	return groupCalls(unfinishedCalls, getRowKey).map((items) => ({
		...items[0],
		key: getRowKey(items[0]),
		dates: [...new Set(items.map((call) => call.date))],
		calls: items.filter((call) => !call.coveredByName),
		coveredCalls: items.filter((call) => call.coveredByName),
		holidayLabels: [...new Set(items.flatMap((call) => call.holidayLabels))],
		isDraft: items.some((call) => call.isDraft),
		change: items.every((call) => call.change === 'new')
			? 'new'
			: items.find((call) => call.change) && 'changed',
	}));
}

/** Joins calls that follow each other without a break. Each result has its first call's fields. */
export function mergeAdjacentCalls(calls) {
	const intervals = [];
	for (const call of calls) {
		const previous = intervals.at(-1);
		if (previous?.shift.endsAt === call.shift.startsAt) {
			const { endsAt, endDate, endTime, endZone } = call.shift;
			previous.shift = { ...previous.shift, endsAt, endDate, endTime, endZone };
		} else {
			intervals.push({ ...call });
		}
	}
	return intervals;
}

/** Returns "Fri 5:00 PM – Mon 7:00 AM". The end has its date if it is about a week later. */
export function formatCallInterval({ shift, timeZone }) {
	const start = `${formatDate(shift.startDate, 'EEE')} ${formatTimeOfDay(shift.startTime)}`;
	return shift.startDate === shift.endDate
		? `${formatDate(shift.startDate, 'EEE')} ${formatShiftInterval({ date: shift.startDate, shift }, timeZone)}`
		: `${start} – ${formatSegmentEnd(shift, timeZone, Date.parse(shift.startsAt))}`;
}

/** Returns the hours of a block's `calls`, one line for each interval or for each set of hours. */
export function listBlockHours(calls) {
	const intervals = mergeAdjacentCalls(calls);
	if (intervals.length <= MAX_LISTED_INTERVAL_COUNT) {
		return intervals.map(formatCallInterval);
	}
	const sets = groupCalls(calls, ({ shift }) => shift.startTime + shift.endTime);
	return sets.map((items) => {
		const { shift, timeZone } = items[0];
		const hours = formatShiftInterval(
			{ date: shift.endDate, shift: { ...shift, startDate: shift.endDate } },
			timeZone,
		);
		const weekdays = new Set(items.map((call) => formatDate(call.shift.startDate, 'EEE')));
		return sets.length === 1 ? `${hours} each day` : `${[...weekdays].join(', ')} ${hours}`;
	});
}

function buildSection(data) {
	const month = getMonthOfDate(data[0].date);
	const isDraft = data.every((row) => row.isDraft);
	const isCurrentYear = getPhoneDate().startsWith(month.slice(0, 4));
	const monthName = isCurrentYear ? formatDate(month, 'MMMM') : formatMonth(month);
	const workedCount = data.filter((row) => row.calls.length > 0).length;
	const title = joinParts(monthName, isDraft ? 'draft' : `${workedCount} to go`);
	return { key: month, title, data, isDraft };
}

/** Returns the sections of a CardList. A section `isDraft` if all of its rows are. */
export const groupRowsByMonth = (rows) =>
	groupCalls(rows, (row) => getMonthOfDate(row.date))
		.map(buildSection)
		.sort((first, second) => first.key.localeCompare(second.key));
