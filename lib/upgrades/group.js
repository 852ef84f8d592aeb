const BLOCK_DAYS = { saturday_to_sunday: ['sat', 'sun'], friday_to_sunday: ['fri', 'sat', 'sun'] };

/** Returns the weekdays of a format 1 group's weekend block, in order. */
export const listBlockDays = (weekendBlock) => BLOCK_DAYS[weekendBlock] ?? [];

const upgradeMember = (member) => ({
	...member,
	shortName: member.displayName,
	sortName: member.displayName,
	phoneNumber: '',
	phoneUri: null,
	baseCallShares: member.callShares,
	leaves: [],
});

/** The new settings take the values that the server's migration gives them. */
export function upgradeGroup({ weekendBlock, ...group }) {
	const days = listBlockDays(weekendBlock);
	const block = { days, weekCount: 1, firstDate: null, includesAdjacentHoliday: false };
	const upgradePosition = (position) => ({
		...position,
		shifts: [],
		skipsHolidays: false,
		blocks: days.length > 0 ? [block] : [],
		points: {},
		tallyPositionId: null,
		callInLine: '',
		callInUri: null,
	});
	return {
		...group,
		minRestHours: 8,
		tallyStartMonth: 1,
		balancePeriod: 'month',
		limits: [],
		upcomingChanges: [],
		members: group.members.map(upgradeMember),
		positions: group.positions.map(upgradePosition),
	};
}
