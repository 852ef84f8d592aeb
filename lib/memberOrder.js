export const sortMembersByName = (members) =>
	[...members].sort((first, second) => first.displayName.localeCompare(second.displayName));
