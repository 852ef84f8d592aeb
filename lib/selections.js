/** Returns `items` without `item` if they have it, and otherwise with it. */
export const toggleItem = (items, item) =>
	items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
