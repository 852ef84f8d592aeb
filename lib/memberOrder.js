// A member whom an import has yet to create has no sortName.
const getSortName = (member) => member.sortName ?? member.displayName;

export const sortMembersByName = (members) =>
	[...members].sort((first, second) => getSortName(first).localeCompare(getSortName(second)));
