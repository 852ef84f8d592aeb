import { buildHours } from './swaps';

/** Returns a MyCallResponse in Cardiology. */
export const buildMyCall = (date, fields) => ({
	groupId: 'cardiology',
	groupName: 'Cardiology',
	site: 'Riverside Medical Center',
	timeZone: 'America/Chicago',
	isCovering: false,
	positionId: 'primary',
	positionName: null,
	date,
	shift: buildHours(date),
	blockStartDate: null,
	holidayLabels: [],
	isDraft: false,
	...fields,
});

export const buildMySchedule = (calls, fields) => ({
	calls,
	coveredCalls: [],
	lostCalls: [],
	lastChangeId: null,
	...fields,
});
