import { preventDateBreaks } from '../text';

it.each([
	['From 7:00 AM to 5:00 PM', 'From 7:00_AM to 5:00_PM'],
	['5:00 PM – Wed 7:00 AM', '5:00_PM – Wed_7:00_AM'],
	['On vacation May 12 – 16', 'On vacation May_12_–^_16'],
	['Nov 29 – Dec 3, 2028 · 5 days', 'Nov_29_–^_Dec_3,_2028 · 5_days'],
	['Jul 1, 2027 – Jun 30, 2028', 'Jul_1,_2027 – Jun_30,_2028'],
	['Nov 6 – 7:00 AM', 'Nov_6 – 7:00_AM'],
	['Ben Lindqvist has 2 calls', 'Ben Lindqvist has 2 calls'],
])('preventDateBreaks(%j) returns %j, where _ is U+00A0 and ^ is U+FEFF', (text, expected) => {
	expect(preventDateBreaks(text)).toBe(
		expected.replaceAll('_', '\u00A0').replaceAll('^', '\uFEFF'),
	);
});
