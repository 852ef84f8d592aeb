const isEqual = (first, second) => JSON.stringify(first) === JSON.stringify(second);

function mergeSet(base, edited, current) {
	const keptItems = current.filter((item) => edited.includes(item) || !base.includes(item));
	const addedItems = edited.filter((item) => !base.includes(item));
	return [...new Set([...keptItems, ...addedItems])];
}

/**
 * A three-way merge of form values: a field keeps its `edited` value if that differs from `base`,
 * and otherwise takes the `current` one. The arrays in `setNames` are merged item by item.
 */
export function mergeFormValues({ base, edited, current }, setNames = []) {
	function mergeField(name) {
		if (setNames.includes(name)) {
			return mergeSet(base[name], edited[name], current[name]);
		}
		return isEqual(edited[name], base[name]) ? current[name] : edited[name];
	}

	const names = Object.keys({ ...current, ...edited });
	return Object.fromEntries(names.map((name) => [name, mergeField(name)]));
}
