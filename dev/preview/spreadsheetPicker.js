import { getDocumentAsync } from 'expo-document-picker';

export const spreadsheetPicker = {
	async pickFile() {
		const { assets } = await getDocumentAsync();
		return assets?.[0].file ?? null;
	},
};
