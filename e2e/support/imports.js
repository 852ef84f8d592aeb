import { Buffer } from 'node:buffer';

import { tapButton } from './controls';

/** Returns a file for `chooseFile`. No cell of `rows` may contain a tab. */
export const buildTabSeparatedFile = (rows) => ({
	name: 'Call schedule.tsv',
	mimeType: 'text/tab-separated-values',
	buffer: Buffer.from(rows.map((cells) => cells.join('\t')).join('\n')),
});

/** `file` is a path or the result of `buildTabSeparatedFile`. */
export async function chooseFile(page, file) {
	const fileChooser = page.waitForEvent('filechooser');
	await tapButton(page, 'Choose a file');
	await (await fileChooser).setFiles(file);
}
