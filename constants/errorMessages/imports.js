import { formatDate, formatMonth } from '@/lib/dates';

const MEGABYTE = 1024 * 1024;

const LIMIT_PHRASES = {
	file_size: (limit) => `is larger than ${limit / MEGABYTE} MB`,
	unpacked_size: (limit) => `holds more than ${limit / MEGABYTE} MB when opened`,
	sheet_count: (limit) => `has more than ${limit} sheets`,
	row_count: (limit) => `has more than ${limit.toLocaleString('en-US')} rows, blank ones included`,
	column_count: (limit) => `has more than ${limit.toLocaleString('en-US')} columns`,
	cell_count: (limit) =>
		`has more than ${limit.toLocaleString('en-US')} cells, blank ones included`,
	assignment_count: (limit) => `has more than ${limit.toLocaleString('en-US')} entries`,
	name_count: (limit) => `has more than ${limit.toLocaleString('en-US')} different names`,
	task_count: (limit) => `has more than ${limit} different tasks`,
};

/** Returns a message function that puts the row before `formatCause(value)`. */
const buildRowMessage =
	(formatCause) =>
	({ sheet, row, value }) =>
		`${sheet ? `Sheet “${sheet}”, row` : 'Row'} ${row}: ${formatCause(value)}`;

export default {
	import_file_unreadable:
		'This file can’t be read. Save it as an Excel workbook (.xlsx) without a password, or as CSV UTF-8.',
	import_no_schedule: 'This file is empty.',
	import_limit_exceeded: ({ name, limit }) =>
		`This file ${LIMIT_PHRASES[name]?.(limit) ?? 'has too much content'}. Copy just the schedule into a new file, or import fewer years at a time.`,
	import_year_ambiguous: 'The years in this file are unclear. Write them with four digits.',
	import_date_invalid: buildRowMessage((value) => `“${value}” is not a date.`),
	import_date_missing: buildRowMessage(() => 'there is a name without a date.'),
	import_date_out_of_range: buildRowMessage((value) => `“${value}” is not between 2000 and 2099.`),
	import_year_missing: buildRowMessage((value) => `“${value}” has no year.`),
	import_date_range: buildRowMessage(
		() => 'the last day is before the first, or more than a year after it.',
	),
	import_weekday_mismatch: buildRowMessage(
		(value) =>
			`${formatDate(value, "MMM d, yyyy 'is a' EEEE")}, but the file names another weekday. Check the date and its year.`,
	),
	import_month_missing: buildRowMessage(() => 'these days have no month.'),
	import_calendar_mismatch: buildRowMessage(
		(value) => `these days don’t fit ${formatMonth(value)}. Check them and the calendar’s title.`,
	),
	import_weekday_header_invalid: buildRowMessage(
		() => 'each day needs its weekday above it, in the order of the week.',
	),
	import_quote_unbalanced: buildRowMessage(() => 'a quotation mark is missing or misplaced.'),
	import_reading_failed: 'Something went wrong while reading this file. Try again.',
	import_pending: 'The file is still being read. Try again in a moment.',
	import_not_found: 'This preview is no longer available. Read the file again to continue.',
	import_stale: 'The group changed since this preview, so nothing was imported. Check it again.',
	import_incomplete: 'Some names still need a decision, so nothing was imported.',
};
