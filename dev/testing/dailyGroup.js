import { addDaysToDate } from '@/lib/dates';

import { buildPendingRun, buildProposedRun } from './autofill';
import { GROUP_PATH } from './groups';
import { buildMyCall, buildMySchedule } from './mySchedule';
import { buildAssignedDays, createCalendarApi } from './schedules';
import { buildSwapCall } from './swaps';

const MEMBER_IDS = ['amara', 'ben', 'carmen'];
const OWNER_ACTIONS = [
	{ id: 'amara', actions: ['edit_profile', 'edit_call_shares', 'merge'] },
	{
		id: 'ben',
		actions: ['edit_profile', 'edit_call_shares', 'change_role', 'make_owner', 'merge', 'remove'],
	},
	{ id: 'carmen', actions: ['invite', 'edit_profile', 'edit_call_shares', 'merge', 'remove'] },
];
const VIEW_ONLY_ACTIONS = [{ id: 'ben', actions: ['edit_profile', 'leave'] }];

// Carmen has November 9, the date on which renderScreen starts.
const NOVEMBER_DAYS = buildAssignedDays(
	Object.fromEntries(
		Array.from({ length: 30 }, (_, index) => [
			addDaysToDate('2027-11-01', index),
			MEMBER_IDS[index % MEMBER_IDS.length],
		]),
	),
);

const buildCandidate = (memberId) => ({
	memberId,
	holidays: [],
	conflicts: [],
	callCount: 10,
	weekendCount: 2,
	monthCallCount: 10,
});

const buildTallyRow = (memberId) => ({
	memberId,
	callCount: 10,
	points: 10,
	fairShare: 10,
	excess: 0,
	isAboveFairShare: false,
	weekendCount: 2,
	weekendFairShare: 2,
	holidayCount: 0,
	weekdayCounts: [2, 2, 2, 1, 1, 1, 1],
	holidays: {},
	outDayCount: 0,
	outDayCountsByType: { vacation: 0, out: 0, cme: 0 },
});

/** Serves every main screen of `group`, whose November 2027 is a filled draft. */
export function createDailyGroupApi(group) {
	const { id, name, site, members, viewerMemberId } = group;
	const { role } = members.find((member) => member.id === viewerMemberId);
	const colleague = {
		memberId: role === 'owner' ? 'ben' : 'amara',
		status: 'available',
		receivesOffer: true,
		conflicts: [],
	};
	const responsesByPath = {
		'/group-options': { timeZones: [], defaultHolidays: [], optionalHolidays: [] },
		'/groups': [{ id, name, site, role, isCovering: false }],
		'/me/notice-settings': { disabledSwitches: [], emailAddress: 'doctor@riverside.example' },
		'/me/schedule': buildMySchedule([buildMyCall('2027-11-13')]),
		[GROUP_PATH]: group,
		[`${GROUP_PATH}/autofill/run-1`]: buildProposedRun(),
		[`${GROUP_PATH}/candidates`]: {
			blockDates: [],
			latestChange: null,
			candidates: MEMBER_IDS.map(buildCandidate),
		},
		[`${GROUP_PATH}/commitments`]: [],
		[`${GROUP_PATH}/history`]: { changeSets: [], nextBefore: null },
		[`${GROUP_PATH}/invites`]: [],
		[`${GROUP_PATH}/members`]: role === 'owner' ? OWNER_ACTIONS : VIEW_ONLY_ACTIONS,
		[`${GROUP_PATH}/members/${viewerMemberId}/preferences`]: {
			weekdayRank: null,
			canEditRank: true,
		},
		[`${GROUP_PATH}/messages`]: { messages: [], nextCursor: null },
		[`${GROUP_PATH}/public-link`]: { url: 'https://evencall.test/public/code', callInLine: '' },
		[`${GROUP_PATH}/swap-options`]: {
			hasStarted: false,
			openSwaps: [],
			choices: [{ call: buildSwapCall('2027-11-13'), colleagues: [colleague] }],
		},
		[`${GROUP_PATH}/swaps`]: [],
		[`${GROUP_PATH}/tallies`]: {
			year: 2027,
			startDate: '2027-01-01',
			endDate: '2027-12-31',
			totals: [],
			holidays: [],
			positions: [
				{
					positionId: 'primary',
					positionIds: ['primary'],
					toleratedExcess: 1,
					rows: MEMBER_IDS.map(buildTallyRow),
				},
			],
		},
		[`${GROUP_PATH}/time-off`]: { entries: [], nextOffset: null },
	};
	const api = createCalendarApi({ days: NOVEMBER_DAYS });
	Object.entries(responsesByPath).forEach(([path, body]) => api.setResponse('GET', path, body));
	return api.setResponse('POST', `${GROUP_PATH}/autofill`, buildPendingRun());
}
