export default {
	export_range_invalid: ({ limit }) =>
		`One file holds up to ${limit} years. Choose a shorter range of dates.`,
	month_exceeds_page:
		'This month has too many positions or long names to be legible on one page. Share it as a spreadsheet instead.',
};
