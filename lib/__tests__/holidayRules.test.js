import { buildHolidayRule, describeHolidayRule, sortHolidays } from '../holidayRules';

it.each([
	[{ kind: 'date', dayOffset: 3 }, '04-09'],
	[{ kind: 'weekday', dayOffset: 0 }, '04-MON-3'],
	[{ kind: 'weekday', dayOffset: 1 }, '04-MON-3+1'],
	[{ kind: 'easter', dayOffset: -2 }, 'EASTER-2'],
])('builds from %j the rule %s', (fields, expectedRule) => {
	const values = { month: '04', day: 9, weekday: 'MON', ordinal: '3', ...fields };

	expect(buildHolidayRule(values)).toBe(expectedRule);
});

it.each([
	['07-04', 'July 4'],
	['05-MON-LAST', 'Last Monday of May'],
	['11-THU-4+1', '1 day after the fourth Thursday of November'],
	['EASTER-2', '2 days before Easter Sunday'],
])('describes %s as "%s"', (rule, expectedText) => {
	expect(describeHolidayRule(rule)).toBe(expectedText);
});

it('sorts holidays in calendar order', () => {
	const rules = ['01-01', '01-MON-3', 'EASTER', '05-MON-LAST', '11-11', '11-THU-4', '11-THU-4+1'];
	const holidays = rules.map((rule) => ({ rule }));

	expect(sortHolidays([...holidays].reverse())).toEqual(holidays);
});
