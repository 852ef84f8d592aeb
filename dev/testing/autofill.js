const MEMBER_IDS = ['amara', 'ben', 'carmen'];

/** Returns the ProposalDays of the first 30 days of `month`. `fieldsByDay` is keyed by day number. */
export const buildProposalDays = (fieldsByDay = {}, month = '2027-11') =>
	Array.from({ length: 30 }, (_, index) => ({
		date: `${month}-${String(index + 1).padStart(2, '0')}`,
		memberId: MEMBER_IDS[index % MEMBER_IDS.length],
		origin: 'proposed',
		conflictKinds: [],
		previousMemberId: null,
		blockStartDate: null,
		isPinnable: true,
		isPartlyOpen: false,
		...fieldsByDay[index + 1],
	}));

export const buildPositionProposal = (fields) => ({
	positionId: 'primary',
	tallyId: 'primary',
	days: buildProposalDays(),
	spread: { kind: 'even', minCallCount: 10, maxCallCount: 10, hasLaterMonth: true },
	holidays: [],
	rankedDayCount: 0,
	preferredDayCount: 0,
	relaxations: [],
	...fields,
});

export const buildMonthProposal = (fields) => ({
	month: '2027-11',
	tallyYear: 2027,
	isComplete: false,
	holidays: [],
	positions: [buildPositionProposal({ days: buildProposalDays({}, fields?.month) })],
	pastOpenDates: [],
	fillsPastDays: true,
	excludedMembers: [],
	externalCalls: [],
	pendingTimeOff: [],
	...fields,
});

export const buildOverwritten = (fields) => ({
	autofillCount: 0,
	manualCount: 0,
	swapCount: 0,
	importCount: 0,
	coverCount: 0,
	...fields,
});

/** Returns a PendingTimeOff: Ben's vacation of November 24 to 26. */
export const buildPendingTimeOff = (fields) => ({
	id: 'vacation',
	memberId: 'ben',
	type: 'vacation',
	startDate: '2027-11-24',
	endDate: '2027-11-26',
	positionIds: [],
	days: [],
	weeksOfMonth: [],
	...fields,
});

const buildCounts = (callCount, points = callCount) => ({
	callCount,
	weekendCount: 0,
	holidayCount: 0,
	points,
});

/** Returns Ben's ProposalTotal. `keptCounts` and `proposedCounts` are `[callCount, points]`. */
export const buildTotal = (keptCounts, proposedCounts, fields) => ({
	year: 2027,
	memberId: 'ben',
	kept: buildCounts(...keptCounts),
	proposed: buildCounts(...proposedCounts),
	...fields,
});

export const buildTally = (keptCounts, proposedCounts, fields) =>
	buildTotal(keptCounts, proposedCounts, { positionId: 'primary', fairShare: 56, ...fields });

export const buildPendingRun = (fields) => ({
	id: 'run-1',
	status: 'pending',
	monthCount: 1,
	progressPercent: null,
	engine: null,
	proposal: null,
	error: null,
	...fields,
});

/** `proposal` has fields of the AutofillProposal. */
export const buildProposedRun = ({ months = [buildMonthProposal()], proposal, ...fields } = {}) =>
	buildPendingRun({
		status: 'proposed',
		monthCount: months.length,
		progressPercent: 100,
		engine: 'model',
		proposal: {
			months,
			filledCount: 30,
			openCount: 0,
			changedCount: 30,
			overwritten: buildOverwritten(),
			isCutShort: false,
			tallies: [],
			totals: [],
			wishes: [],
			blockingRequests: [],
			...proposal,
		},
		...fields,
	});
