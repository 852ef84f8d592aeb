// The wording of how a file was read, and the editor's corrections to it.

export const LAYOUT_OPTIONS = [
	{ value: 'list', label: 'A list', description: 'A date in each row, with names beside it' },
	{ value: 'calendar', label: 'A calendar', description: 'Dates across, with names below them' },
	{
		value: 'staff_rows',
		label: 'A row per person',
		description: 'Dates across, and a task in each cell',
	},
	{
		value: 'staff_columns',
		label: 'A column per person',
		description: 'Dates down the side, and a task in each cell',
	},
	{
		value: 'paired_calendar',
		label: 'Name and task pairs',
		description: 'Two columns for each day, as QGenda exports it',
	},
	{ value: 'skip', label: 'Not a schedule', description: 'Nothing in it is imported' },
];

const IGNORE_OPTION = { value: 'ignore', label: 'Not used' };
const NAME_OPTION = { value: 'name', label: 'Name' };
const FIRST_NAME_OPTION = { value: 'first_name', label: 'First name' };
const TASK_OPTION = { value: 'task', label: 'Task or position' };
const TABLE_ROLE_OPTIONS = [
	{ value: 'date', label: 'Date', description: 'A day, a range, or the first day of one' },
	NAME_OPTION,
	TASK_OPTION,
	{ value: 'end_date', label: 'Last day' },
	{ value: 'week_start', label: 'Week', description: 'Seven days from this date' },
	{ value: 'weekend_start', label: 'Weekend', description: 'From this date through Sunday' },
	{ value: 'weekday', label: 'Weekday' },
	{ value: 'month', label: 'Month or year', description: 'Of the day numbers in the Date column' },
	FIRST_NAME_OPTION,
	{ value: 'start_time', label: 'Start time' },
	{ value: 'end_time', label: 'End time' },
	IGNORE_OPTION,
];

/** In the layouts with dates across, only the columns beside them have a role. */
export function listRoleOptions(layout) {
	if (layout === 'staff_rows') {
		return [NAME_OPTION, FIRST_NAME_OPTION, IGNORE_OPTION];
	}
	return layout.endsWith('calendar') ? [TASK_OPTION, IGNORE_OPTION] : TABLE_ROLE_OPTIONS;
}

/** `mayHoldCall` marks the reasons that produce a warning. */
export const UNUSED_REASONS = {
	date_unreadable: { label: 'No date could be read', mayHoldCall: true },
	time_unclear: { label: 'A time that is unclear', mayHoldCall: true },
	error_value: { label: 'Spreadsheet errors', mayHoldCall: true },
	not_recognized: { label: 'Not a call, date or heading', mayHoldCall: false },
	note: { label: 'Holidays and notes', mayHoldCall: false },
	open_day: { label: 'Marked as open', mayHoldCall: false },
	column_ignored: { label: 'In a column that is not used', mayHoldCall: false },
	sheet_skipped: { label: 'In a sheet without a schedule', mayHoldCall: false },
};

export const countCells = (groups) => groups.reduce((sum, group) => sum + group.cellCount, 0);

export const countUnreadCalls = ({ unused }) =>
	countCells(unused.filter(({ reason }) => UNUSED_REASONS[reason].mayHoldCall));

export const findCorrection = (options, sheetIndex) =>
	options.sheets.find((sheet) => sheet.sheetIndex === sheetIndex) ?? { sheetIndex, columns: [] };

/** Returns `options` with `fields` in the correction of one sheet. */
export function correctSheet(options, sheetIndex, fields) {
	const otherSheets = options.sheets.filter((sheet) => sheet.sheetIndex !== sheetIndex);
	const sheet = { ...findCorrection(options, sheetIndex), ...fields };
	return { ...options, sheets: [...otherSheets, sheet] };
}

export function correctColumn(options, sheetIndex, column) {
	const otherColumns = findCorrection(options, sheetIndex).columns.filter(
		({ columnIndex }) => columnIndex !== column.columnIndex,
	);
	return correctSheet(options, sheetIndex, { columns: [...otherColumns, column] });
}
