import { addDaysToDate, addMonthsToMonth, getMonthOfDate } from './dates';

const getMonthRange = (month) => ({
	startDate: `${month}-01`,
	endDate: addDaysToDate(`${addMonthsToMonth(month, 1)}-01`, -1),
});

const getYearRange = (firstYear, lastYear = firstYear) => ({
	startDate: `${firstYear}-01-01`,
	endDate: `${lastYear}-12-31`,
});

/** Returns common date ranges around `today`, as the options of a picker. */
export function listRangePresets(today) {
	const month = getMonthOfDate(today);
	const year = Number(today.slice(0, 4));
	return [
		{ value: 'thisYear', label: 'This year', range: getYearRange(year) },
		{ value: 'thisMonth', label: 'This month', range: getMonthRange(month) },
		{ value: 'lastMonth', label: 'Last month', range: getMonthRange(addMonthsToMonth(month, -1)) },
		{ value: 'nextMonth', label: 'Next month', range: getMonthRange(addMonthsToMonth(month, 1)) },
		{ value: 'lastYear', label: 'Last year', range: getYearRange(year - 1) },
		{ value: 'nextYear', label: 'Next year', range: getYearRange(year + 1) },
		{ value: 'tenYears', label: '10 years', range: getYearRange(year - 9, year) },
	];
}
