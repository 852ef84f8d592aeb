/** Returns "1 call" or "2 calls". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
	`${count} ${count === 1 ? singular : plural}`;

// Matches "7:00 AM", "5 days", "Nov 6" and "Jul 1, 2028".
const UNBREAKABLE_PATTERN = /\d (?:[AP]M|days?)\b|\b[A-Z][a-z]{2} \d\d?\b(?!:)(?:, \d{4})?/g;

/** Replaces the spaces within each date, time and day count of `text` with no-break spaces. */
export const preventDateBreaks = (text) =>
	text.replace(UNBREAKABLE_PATTERN, (match) => match.replaceAll(' ', '\u00A0'));

/** Joins the non-empty parts with a middle dot. */
export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

/** Returns "A", "A and B" or "A, B and C". */
export function formatList(items) {
	return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}
