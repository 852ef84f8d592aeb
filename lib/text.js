/** Returns "1 call" or "2 calls". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
	`${count} ${count === 1 ? singular : plural}`;

/** Joins the non-empty parts with a middle dot. */
export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

/** Returns "A", "A and B" or "A, B and C". */
export function formatList(items) {
	return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}
