export default {
	board_full: ({ limit }) =>
		`A board holds up to ${limit} groups. Remove some, or create another board.`,
	board_group_not_found:
		'You are no longer a member of one of these groups. Add it by its public link.',
	board_limit_reached: ({ limit }) => `You can have up to ${limit} boards. Delete one first.`,
	board_link_invalid: ({ number }) =>
		`Link ${number} is not in use, so nothing was added. Ask its group for the current link.`,
	board_not_found: 'This board has been deleted.',
	feed_not_found: 'This link has been turned off. Create a new one.',
	export_range_invalid: ({ limit }) => `Choose a range of up to ${limit} years.`,
	month_exceeds_page:
		'A week of this month has too many covers or long names to be legible on one page. Share it as a spreadsheet instead.',
};
