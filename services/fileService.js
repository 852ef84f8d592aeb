import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// Android identifies a file's type by mimeType, and iOS by UTI.
const SHARE_OPTIONS_BY_EXTENSION = {
	csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
	pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
	png: { mimeType: 'image/png', UTI: 'public.png' },
	xlsx: {
		mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
		UTI: 'org.openxmlformats.spreadsheetml.sheet',
	},
};

/** Returns the file's URI. `content` and `options` are those of `File.write`. */
export function writeCacheFile(fileName, content, options = {}) {
	const file = new File(Paths.cache, fileName);
	file.write(content, options);
	return file.uri;
}

export const shareCacheFile = (uri) =>
	shareAsync(uri, SHARE_OPTIONS_BY_EXTENSION[uri.split('.').pop()]);

export const fileService = {
	/** Opens the share sheet for `content`, an ArrayBuffer. */
	async shareFile(fileName, content) {
		await shareCacheFile(writeCacheFile(fileName, new Uint8Array(content)));
	},
};
