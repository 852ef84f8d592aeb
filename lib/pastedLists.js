// A degree or suffix after a comma belongs to the preceding name.
const NAME_SUFFIX_PATTERN =
	/^(MD|DO|PhD|MBBS|MBChB|MPH|MBA|MSc?|NP|DNP|APRN|CRNA|CNM|RN|PA(-C)?|DDS|DMD|DPM|F[A-Z]{3,4}|Jr|Sr|II|III|IV)$/;
const LIST_MARKER_PATTERN = /^\s*([-*•]|\d+[.)])\s+/;

const isNameSuffix = (text) => NAME_SUFFIX_PATTERN.test(text.replaceAll('.', '').split(' ')[0]);

/** Splits "Ben Lindqvist, Carmen Ruiz", but neither "Ruiz, Carmen" nor "Carmen Ruiz, MD". */
function splitAtCommas(line) {
	const names = [];
	for (const part of line.split(/ ?, ?/).filter(Boolean)) {
		names.push(names.length > 0 && isNameSuffix(part) ? `${names.pop()}, ${part}` : part);
	}
	const isSurnameFirst = names.length === 2 && names.some((name) => /^[^ ]+(,|$)/.test(name));
	return isSurnameFirst ? [names.join(', ')] : names;
}

/** Returns the names in typed or pasted text: one a line, or separated by semicolons or commas. */
export function parseNameList(text) {
	const lines = text
		.split(/[\r\n;]/)
		.map((line) => line.replace(LIST_MARKER_PATTERN, '').replace(/\s+/g, ' '))
		.map((line) => line.replace(/^[ ,]+|[ ,]+$/g, ''))
		.filter(Boolean);
	return lines.length === 1 ? splitAtCommas(lines[0]) : lines;
}

function extractAddresses(entry) {
	const addresses = entry.match(/[^\s<>()[\]:]*@[^\s<>()[\]]*/g);
	return addresses?.map((address) => address.replace(/^'|['.]+$/g, '')) ?? [entry];
}

/**
 * Returns the distinct addresses in typed or pasted text, such as a mail program's To line.
 * An entry without an address is returned unchanged, so that validation can name it.
 */
export function parseEmailList(text) {
	const entries = text
		.replace(/(^|[\r\n;,])[^@\r\n;<]*</g, '$1<')
		.split(/[\r\n;,]/)
		.map((entry) => entry.trim().toLowerCase())
		.filter(Boolean);
	return [...new Set(entries.flatMap(extractAddresses))];
}
