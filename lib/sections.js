/** Returns CardList sections: one for each distinct `getTitle(item)`, in order of appearance. */
export function groupIntoSections(items, getTitle) {
	const sectionsByTitle = new Map();
	for (const item of items) {
		const title = getTitle(item);
		if (!sectionsByTitle.has(title)) {
			sectionsByTitle.set(title, { key: title, title, data: [] });
		}
		sectionsByTitle.get(title).data.push(item);
	}
	return [...sectionsByTitle.values()];
}
