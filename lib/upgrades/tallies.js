/** In format 1, the year starts in January, each position has a tally, and a call is 1 point. */
export function upgradeTallies(tallies) {
	const upgradePosition = (position) => ({
		...position,
		positionIds: [position.positionId],
		toleratedExcess: 1,
		rows: position.rows.map((row) => ({ ...row, points: row.callCount })),
	});
	return {
		...tallies,
		startDate: `${tallies.year}-01-01`,
		endDate: `${tallies.year}-12-31`,
		positions: tallies.positions.map(upgradePosition),
		totals: [],
	};
}
