const EMAIL_PATTERN = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@[^\s@.]+(\.[^\s@.]+)+$/;

export const isEmailAddress = (text) => EMAIL_PATTERN.test(text);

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

/** Returns the name that precedes `email` in `text`, as in `"Tran, Felix" <f@x.org>`, or ''. */
export function findRecipientName(text, email) {
	const precedingText = text.slice(0, Math.max(text.toLowerCase().indexOf(email), 0));
	const entry = precedingText.split(/[\r\n;]|@[^\s,;]*/).at(-1);
	return entry.replace(/^[\s,"]+|[\s,"<(]+$/g, '');
}
