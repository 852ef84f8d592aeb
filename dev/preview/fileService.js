export function downloadUrl(fileName, url) {
	const link = document.createElement('a');
	link.href = url;
	link.download = fileName;
	link.click();
}

export const fileService = {
	async shareFile(fileName, content) {
		downloadUrl(fileName, URL.createObjectURL(new Blob([content])));
	},

	// The browser manages its own downloads.
	eraseFiles() {},
};
