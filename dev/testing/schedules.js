import { addDaysToDate } from '@/lib/dates';

import { GROUP_PATH } from './groups';
import { InMemoryApi } from './InMemoryApi';

export const ASSIGNMENTS_PATH = `${GROUP_PATH}/assignments`;

/** Returns the ShiftResponse of a 07:00 shift in Central Standard Time. */
export const buildShift = (date) => ({
	startsAt: `${date}T13:00:00Z`,
	endsAt: `${addDaysToDate(date, 1)}T13:00:00Z`,
	startTime: '07:00',
	endTime: '07:00',
	startZone: 'CST',
	endZone: 'CST',
	dateStartsAt: `${date}T06:00:00Z`,
});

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

export const buildAssignment = (memberId, fields) => ({
	positionId: 'primary',
	memberId,
	conflicts: [],
	...fields,
});

function buildMonth(month, { status = 'draft', days = {}, positionIds = ['primary'] }) {
	const dates = Array.from({ length: 31 }, (_, index) => addDaysToDate(`${month}-01`, index));
	const buildDay = (date) => ({
		date,
		shift: buildShift(date),
		holidayLabels: [],
		outMemberIds: [],
		assignments: positionIds.map((positionId) => buildAssignment(null, { positionId })),
		...days[date],
	});
	return { month, status, days: dates.filter((date) => date.startsWith(month)).map(buildDay) };
}

/** Serves every month with `status`. A day is open unless `days` has its DayResponse fields. */
export const createCalendarApi = (options = {}) =>
	new InMemoryApi().setResponse('GET', ASSIGNMENTS_PATH, ({ params }) =>
		buildMonth(params.month, options),
	);

/** Returns the `days` option for one assignee a date. */
export const buildAssignedDays = (memberIdByDate) =>
	Object.fromEntries(
		Object.entries(memberIdByDate).map(([date, memberId]) => [
			date,
			{ assignments: [buildAssignment(memberId)] },
		]),
	);
