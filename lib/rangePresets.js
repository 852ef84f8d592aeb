import { addDaysToDate, addMonthsToMonth, getMonthOfDate } from './dates';

export const getMonthRange = (firstMonth, monthCount = 1) => ({
	startDate: `${firstMonth}-01`,
	endDate: addDaysToDate(`${addMonthsToMonth(firstMonth, monthCount)}-01`, -1),
});

const getYearRange = (firstYear, lastYear = firstYear) => ({
	startDate: `${firstYear}-01-01`,
	endDate: `${lastYear}-12-31`,
});

/** Returns common date ranges around `today`, as the options of a picker. */
export function listRangePresets(today) {
	const month = getMonthOfDate(today);
	const year = Number(today.slice(0, 4));
	const quarterStart = addMonthsToMonth(month, -((Number(month.slice(5)) - 1) % 3));
	const getQuarterRange = (offset) => getMonthRange(addMonthsToMonth(quarterStart, 3 * offset), 3);
	return [
		{ value: 'thisYear', label: 'This year', range: getYearRange(year) },
		{ value: 'thisMonth', label: 'This month', range: getMonthRange(month) },
		{ value: 'lastMonth', label: 'Last month', range: getMonthRange(addMonthsToMonth(month, -1)) },
		{ value: 'nextMonth', label: 'Next month', range: getMonthRange(addMonthsToMonth(month, 1)) },
		{ value: 'thisQuarter', label: 'This quarter', range: getQuarterRange(0) },
		{ value: 'lastQuarter', label: 'Last quarter', range: getQuarterRange(-1) },
		{ value: 'lastYear', label: 'Last year', range: getYearRange(year - 1) },
		{ value: 'nextYear', label: 'Next year', range: getYearRange(year + 1) },
		{ value: 'tenYears', label: '10 years', range: getYearRange(year - 9, year) },
	];
}

export const findRangePreset = (presets, { startDate, endDate }) =>
	presets.find(({ range }) => range.startDate === startDate && range.endDate === endDate);
