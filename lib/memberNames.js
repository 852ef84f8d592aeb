const MAX_COLUMN_NAME_LENGTH = 16;

/** Returns the member's full name if it fits a narrow column, and otherwise their last name. */
export const getColumnName = ({ displayName, shortName }) =>
	displayName.length > MAX_COLUMN_NAME_LENGTH ? shortName : displayName;
