import { formatDate } from '../../lib/dates';

/** The cell's accessible name continues with the day's holidays, assignees and conflicts. */
export const getDayCell = (page, date) =>
	page.getByRole('button', { name: new RegExp(`^${formatDate(date, 'EEEE, MMMM d')},`) });

/** Gives each call or block of `month` to the next of `memberIds`, except on `openDates`. */
export async function assignRotation(group, month, memberIds, openDates = []) {
	const { days } = await group.sendRequest('GET', `/assignments?month=${month}`);
	const dates = days.map(({ date }) => date);
	for (const { date, assignments } of days.filter((day) => !openDates.includes(day.date))) {
		const inputs = assignments.map(({ positionId, blockStartDate }, positionIndex) => {
			const dayIndex = Math.max(dates.indexOf(blockStartDate ?? date), 0);
			const memberId = memberIds[(dayIndex + positionIndex * 3) % memberIds.length];
			return { positionId, date, memberId };
		});
		if (inputs.length > 0) {
			await group.sendRequest('PATCH', '/assignments', { assignments: inputs });
		}
	}
}
