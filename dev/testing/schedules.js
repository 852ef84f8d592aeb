import { addDaysToDate } from '@/lib/dates';

import { GROUP_PATH } from './groups';
import { InMemoryApi } from './InMemoryApi';

export const ASSIGNMENTS_PATH = `${GROUP_PATH}/assignments`;
export const OPEN_DAYS_PATH = `${GROUP_PATH}/open-days`;

const buildInstant = (date, time) =>
	new Date(`${date}T${time}:00-06:00`).toISOString().replace('.000', '');

/** Returns a ShiftResponse in Central Standard Time. An `endTime` up to `startTime` is on the next day. */
export function buildShift(date, startTime = '07:00', endTime = startTime) {
	const endDate = endTime <= startTime ? addDaysToDate(date, 1) : date;
	return {
		startsAt: buildInstant(date, startTime),
		endsAt: buildInstant(endDate, endTime),
		startTime,
		endTime,
		startZone: 'CST',
		endZone: 'CST',
		endDate,
		dateStartsAt: buildInstant(date, '00:00'),
	};
}

/** Returns a SegmentResponse that begins on `startDate`, with the hours of `buildShift`. */
export function buildSegment(memberId, startDate, { startTime, endTime, coverId = null } = {}) {
	const { dateStartsAt, ...interval } = buildShift(startDate, startTime, endTime);
	return { memberId, coverId, startDate, ...interval };
}

export const buildConflict = (kind, fields) => ({
	kind,
	dayCount: null,
	limit: null,
	timeOffType: null,
	startDate: null,
	endDate: null,
	positionId: null,
	...fields,
});

/** `fields` can set `startTime` and `endTime`, from which the shift and its one segment follow. */
export const buildAssignment = (memberId, fields) => ({
	positionId: 'primary',
	memberId,
	blockStartDate: null,
	conflicts: [],
	...fields,
});

/** Returns Ben's call on `date`, which Carmen covers from 13:00. */
export const buildCoveredAssignment = (date) =>
	buildAssignment('ben', {
		segments: [
			buildSegment('ben', date, { endTime: '13:00' }),
			buildSegment('carmen', date, { startTime: '13:00', endTime: '07:00', coverId: 1 }),
		],
	});

const addShift = (date, { startTime, endTime, ...assignment }) => ({
	shift: buildShift(date, startTime, endTime),
	segments: [buildSegment(assignment.memberId, date, { startTime, endTime })],
	...assignment,
	conflicts: assignment.conflicts.map((item) => ({ memberId: assignment.memberId, ...item })),
});

export function buildMonth(month, { status = 'draft', days = {}, positionIds = ['primary'] }) {
	const dates = Array.from({ length: 31 }, (_, index) => addDaysToDate(`${month}-01`, index));
	const openAssignments = positionIds.map((positionId) => buildAssignment(null, { positionId }));
	const buildDay = (date) => ({
		date,
		shift: buildShift(date),
		holidayLabels: [],
		outMemberIds: [],
		...days[date],
		assignments: (days[date]?.assignments ?? openAssignments).map((item) => addShift(date, item)),
	});
	return { month, status, days: dates.filter((date) => date.startsWith(month)).map(buildDay) };
}

/** Returns the OpenDaysResponse of whole open days on `dates`. */
export const buildOpenDays = (dates, { monthStatus = 'draft', ...fields } = {}) => ({
	dayCount: dates.length,
	callCount: dates.length,
	firstCalls: dates.map((date) => ({
		date,
		monthStatus,
		assignment: addShift(date, buildAssignment(null)),
	})),
	unfilledMonth: null,
	...fields,
});

/** Serves every month with `status`. A day is open unless `days` has its DayResponse fields. */
export const createCalendarApi = (options = {}) =>
	new InMemoryApi()
		.setResponse('GET', ASSIGNMENTS_PATH, ({ params }) => buildMonth(params.month, options))
		.setResponse('GET', OPEN_DAYS_PATH, buildOpenDays([]));

/** Returns the `days` option for one assignee a date. */
export const buildAssignedDays = (memberIdByDate) =>
	Object.fromEntries(
		Object.entries(memberIdByDate).map(([date, memberId]) => [
			date,
			{ assignments: [buildAssignment(memberId)] },
		]),
	);

/** Returns the UndoResponse of a month without skips or conflicts. */
export const buildUndo = (fields) => ({
	planHash: 'first',
	restoredSlotCount: 31,
	removedMemberCount: 0,
	removedTimeOffCount: 0,
	removedPositionCount: 0,
	positionStarts: [],
	skips: [],
	changesCurrentShift: false,
	conflictingSlotCount: 0,
	firstConflicts: [],
	...fields,
});
