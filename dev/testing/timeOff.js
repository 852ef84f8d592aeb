// The contract accepts only UUIDs in a request body.
export const [WEDDING_ID, COURSE_ID] = [1, 2].map(
	(index) => `00000000-0000-0000-0000-00000000000${index}`,
);

export const buildTimeOffEntry = (fields) => ({
	id: WEDDING_ID,
	memberId: 'ben',
	status: 'pending',
	startDate: '2027-12-10',
	endDate: '2027-12-20',
	type: 'vacation',
	positionIds: [],
	days: [],
	weeksOfMonth: [],
	note: '',
	groupIds: null,
	assignedDates: [],
	isLate: false,
	canEdit: true,
	canDecide: true,
	...fields,
});

export const buildRequestRound = (fields) => ({
	id: 'winter',
	groupId: 'cardiology',
	groupName: 'Cardiology',
	site: '',
	startDate: '2027-12-01',
	endDate: '2027-12-31',
	deadline: '2027-11-20',
	isOverdue: false,
	viewerStatus: 'waiting',
	answers: null,
	...fields,
});
