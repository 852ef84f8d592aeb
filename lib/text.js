/** Returns "1 call" or "2 calls". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
	`${count} ${count === 1 ? singular : plural}`;

const UNBREAKABLE_PATTERNS = [
	// "7:00 AM", "Sat 7 AM"
	/(?:\b(?:Mon|Tue|Wed|Thu|Fri|Sat|Sun) )?\d\d?(?::\d\d)? [AP]M\b/,
	// "5 days"
	/\d days?\b/,
	// "Nov 6", "Jul 1, 2028", "Nov 6 – 9", "Nov 29 – Dec 3, 2028"
	/\b[A-Z][a-z]{2} \d\d?\b(?!:)(?: – (?:[A-Z][a-z]{2} )?\d\d?\b(?!:))?(?:, \d{4})?/,
];
const UNBREAKABLE_PATTERN = new RegExp(
	UNBREAKABLE_PATTERNS.map(({ source }) => source).join('|'),
	'g',
);

/**
 * Prevents line breaks within each date, short date range, time and day count of `text`. A line
 * can break between a dash and a no-break space, so a zero-width no-break space follows the dash.
 */
export const preventDateBreaks = (text) =>
	text.replace(UNBREAKABLE_PATTERN, (match) =>
		match.replaceAll(' ', '\u00A0').replace('–', '–\uFEFF'),
	);

/** Joins the non-empty parts with a middle dot. */
export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

/** Returns "A", "A and B" or "A, B and C". */
export function formatList(items) {
	return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}
