import { getDocumentAsync } from 'expo-document-picker';

export const spreadsheetPicker = {
	/** Resolves with a FormData value that has `name` and `size`, or with null if cancelled. */
	async pickFile() {
		// No type filter: providers report CSV files under many types, and the server checks the content.
		const { canceled, assets } = await getDocumentAsync();
		if (canceled) {
			return null;
		}
		const [{ uri, name, size }] = assets;
		return { uri, name, size, type: 'application/octet-stream' };
	},
};
