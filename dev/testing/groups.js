const OWNER_PERMISSIONS = [
	'participate',
	'edit_schedule',
	'unlock_month',
	'manage_members',
	'manage_group',
];

export const GROUP_PATH = '/groups/cardiology';

/** Returns a MemberResponse whose id is the lower-case first name. */
export function buildMember(displayName, fields) {
	const words = displayName.split(' ');
	return {
		id: words[0].toLowerCase(),
		displayName,
		initials: words.map((word) => word[0]).join(''),
		shortName: words.at(-1),
		sortName: [...words].reverse().join(' ').toLowerCase(),
		phoneNumber: '',
		phoneUri: null,
		color: '#2563EB',
		role: 'view_only',
		isCovering: false,
		hasAccount: true,
		isRemoved: false,
		weekdayRank: null,
		callSharePercent: 100,
		callShares: [{ startDate: null, percent: 100 }],
		baseCallShares: [{ startDate: null, percent: 100 }],
		leaves: [],
		...fields,
	};
}

/** Returns a PositionResponse whose id is the lower-case name. */
export function buildPosition(name, fields) {
	return {
		id: name.toLowerCase(),
		name,
		isPublic: true,
		isRetired: false,
		startDate: null,
		endDate: null,
		eligibleMemberIds: ['amara', 'ben', 'carmen'],
		shifts: [],
		skipsHolidays: false,
		blocks: [],
		points: {},
		tallyPositionId: null,
		callInLine: '',
		callInUri: null,
		...fields,
	};
}

/** Returns a LimitResponse: everyone takes at most 1 weekend a month. */
export function buildLimit(fields) {
	return {
		id: 'limit',
		maxCount: 1,
		unit: 'weekends',
		period: 'month',
		periodLength: null,
		memberIds: [],
		positionIds: [],
		days: [],
		...fields,
	};
}

/** Returns a GroupResponse as its Owner, Amara Okafor, receives it. */
export function buildGroup(fields) {
	return {
		id: 'cardiology',
		name: 'Cardiology',
		site: 'Riverside Medical Center',
		timeZone: 'America/Chicago',
		maxConsecutive: 2,
		shiftStart: '07:00',
		holidays: [{ key: 'thanksgiving', label: 'Thanksgiving', rule: '11-THU-4' }],
		minRestHours: 8,
		tallyStartMonth: 1,
		balancePeriod: 'month',
		minDaysBetweenCalls: 0,
		avoidsTimeOffEve: false,
		usesObservedHolidays: false,
		hasHolidayCap: true,
		swapApproval: 'by_month_status',
		viewerMemberId: 'amara',
		permissions: OWNER_PERMISSIONS,
		members: [
			buildMember('Amara Okafor', { role: 'owner' }),
			buildMember('Ben Lindqvist'),
			buildMember('Carmen Ruiz', { hasAccount: false }),
		],
		positions: [buildPosition('Primary')],
		limits: [],
		upcomingChanges: [],
		...fields,
	};
}

/** Returns the same group as Ben Lindqvist, who is View Only, receives it. */
export const buildViewOnlyGroup = (fields) =>
	buildGroup({ viewerMemberId: 'ben', permissions: ['participate'], ...fields });
