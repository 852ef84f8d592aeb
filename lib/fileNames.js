// Reserved by a file system, or significant in a file URI.
const UNSAFE_CHARACTER_PATTERN = /[\s"#%*./:<>?[\\\]^`{|}]+/g;
// File systems allow 255 bytes, and a character takes up to 4.
const MAX_GROUP_NAME_LENGTH = 45;

export function buildFileName(groupName, description, extension) {
	const shortName = [...groupName].slice(0, MAX_GROUP_NAME_LENGTH).join('');
	const stem = `${shortName} ${description}`.replace(UNSAFE_CHARACTER_PATTERN, ' ').trim();
	return `${stem}.${extension}`;
}
