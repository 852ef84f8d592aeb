// Converts a group's settings and tallies from format 1 of the offline copy.

const BLOCK_DAYS_BY_WEEKEND_BLOCK = {
	saturday_to_sunday: ['sat', 'sun'],
	friday_to_sunday: ['fri', 'sat', 'sun'],
};

export function upgradeGroupSettings({ weekendBlock, ...group }) {
	const days = BLOCK_DAYS_BY_WEEKEND_BLOCK[weekendBlock];
	const pattern = {
		shifts: [],
		skipsHolidays: false,
		blocks: days ? [{ days, weekCount: 1, firstDate: null, includesAdjacentHoliday: false }] : [],
		points: {},
		tallyPositionId: null,
	};
	return {
		...group,
		minRestHours: 8,
		tallyStartMonth: 1,
		balancePeriod: 'month',
		limits: [],
		upcomingChanges: [],
		positions: group.positions.map((position) => ({ ...position, ...pattern })),
	};
}

/** In format 1, each position has its own tally and each call is worth 1 point. */
export function upgradeTallies(tallies) {
	return {
		...tallies,
		startDate: `${tallies.year}-01-01`,
		endDate: `${tallies.year}-12-31`,
		positions: tallies.positions.map(({ positionId, rows }) => ({
			positionId,
			positionIds: [positionId],
			toleratedExcess: 1,
			rows: rows.map((row) => ({ ...row, points: row.callCount })),
		})),
		totals: [],
	};
}
