// Converts a month of the offline copy of format 1, in which every call lasted the group's day.
import { addDaysToDate } from './dates';

const isRemoval = ({ kind }) => kind === 'member_removed';

function upgradeDay(day) {
	const shift = { ...day.shift, endDate: addDaysToDate(day.date, 1) };
	const { startsAt, endsAt, startTime, endTime, endDate } = shift;
	const interval = { startsAt, endsAt, startDate: day.date, startTime, endDate, endTime };
	const assignments = day.assignments.map(({ positionId, memberId: storedId, conflicts }) => {
		const memberId = conflicts.some(isRemoval) ? null : storedId;
		return {
			positionId,
			memberId,
			shift,
			segments: [{ memberId, coverId: null, ...interval }],
			blockStartDate: null,
			conflicts: memberId ? conflicts : [],
		};
	});
	return { ...day, shift, assignments };
}

export const upgradeMonth = (month) => ({ ...month, days: month.days.map(upgradeDay) });
