// Converts a month of the offline copy of format 1, in which every call lasted the group's day.
import { addDaysToDate } from './dates';

const isRemoval = ({ kind }) => kind === 'member_removed';

function upgradeDay(day) {
	const shift = { ...day.shift, endDate: addDaysToDate(day.date, 1) };
	const { dateStartsAt, ...interval } = shift;
	const assignments = day.assignments.map(({ positionId, memberId: storedId, conflicts }) => {
		const memberId = conflicts.some(isRemoval) ? null : storedId;
		return {
			positionId,
			memberId,
			shift,
			segments: [{ memberId, coverId: null, startDate: day.date, ...interval }],
			blockStartDate: null,
			conflicts: memberId ? conflicts.map((conflict) => ({ ...conflict, memberId })) : [],
		};
	});
	return { ...day, shift, assignments };
}

export const upgradeMonth = (month) => ({ ...month, days: month.days.map(upgradeDay) });
