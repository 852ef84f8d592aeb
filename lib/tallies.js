const NAME_SUFFIX_PATTERN = /^(Jr|Sr|II|III|IV|MD|DO|PhD|NP|PA)\.?$/;

/** Returns "+2.3", "−0.7" or "0.0". */
export function formatExcess(excess) {
	const magnitude = Math.abs(excess).toFixed(1);
	if (Number(magnitude) === 0) {
		return magnitude;
	}
	return `${excess > 0 ? '+' : '−'}${magnitude}`;
}

/** Returns the whole name if it has no capitalized last word, as in "Former member". */
function extractSurname(displayName) {
	const words = displayName.split(',')[0].trim().split(/\s+/);
	const lastWord = words.filter((word) => !NAME_SUFFIX_PATTERN.test(word)).at(-1) ?? '';
	return lastWord === lastWord.toLowerCase() ? displayName : lastWord;
}

/** Returns the surname for each of `displayNames`, or the whole name where two share a surname. */
export function shortenNames(displayNames) {
	const surnames = displayNames.map(extractSurname);
	return surnames.map((surname, index) =>
		surnames.indexOf(surname) === surnames.lastIndexOf(surname) ? surname : displayNames[index],
	);
}

/** Returns the `rowCount` rows that are furthest from their fair share, in their original order. */
export function selectLargestDeviations(rows, rowCount) {
	const selectedRows = [...rows]
		.sort((first, second) => Math.abs(second.excess) - Math.abs(first.excess))
		.slice(0, rowCount);
	return rows.filter((row) => selectedRows.includes(row));
}
