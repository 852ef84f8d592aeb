import { preventDateBreaks } from '../text';

it.each([
	['From 7:00 AM to 5:00 PM', 'From 7:00_AM to 5:00_PM'],
	['On vacation May 12 – 16', 'On vacation May_12 – 16'],
	['Nov 29 – Dec 3, 2028 · 5 days', 'Nov_29 – Dec_3,_2028 · 5_days'],
	['Ben Lindqvist has 2 calls', 'Ben Lindqvist has 2 calls'],
])('preventDateBreaks(%j) has a no-break space at each underscore of %j', (text, expected) => {
	expect(preventDateBreaks(text)).toBe(expected.replaceAll('_', '\u00A0'));
});
