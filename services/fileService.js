import { Directory, File, Paths } from 'expo-file-system';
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

const getSharedDirectory = () => new Directory(Paths.cache, 'shared');

/** Returns the file's URI. `content` and `options` are those of `File.write`. */
export function writeCacheFile(fileName, content, options = {}) {
	const directory = getSharedDirectory();
	directory.create({ idempotent: true });
	const file = new File(directory, fileName);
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

	/** Deletes the shared files and the document picker's copies. */
	eraseFiles() {
		[getSharedDirectory(), new Directory(Paths.cache, 'DocumentPicker')]
			.filter((directory) => directory.exists)
			.forEach((directory) => directory.delete());
	},
};
