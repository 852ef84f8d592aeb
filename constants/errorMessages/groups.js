import { formatFullDate } from '@/lib/dates';

export default {
	group_limit_reached: ({ limit }) =>
		`You can own up to ${limit} groups. Delete or transfer one first.`,
	position_limit_reached: ({ limit }) =>
		`A group can have up to ${limit} positions. Retire one first.`,
	stored_position_limit_reached: ({ limit }) =>
		`A group can keep up to ${limit} positions, counting retired ones. Rename one instead.`,
	position_name_taken: 'Another position already has this name.',
	position_order_stale: 'The positions just changed. Try again.',
	position_start_too_late: ({ date }) =>
		`This position has a call on ${formatFullDate(date)}, so it can’t start later than that.`,
	position_start_leaves_gap:
		'No other position runs before that day, so those days would have no call at all.',
	retirement_stale: 'The schedule just changed. Read the above again before you confirm.',
	settings_preview_stale:
		'Not saved yet: the schedule changed in the meantime. Save again to see what this changes now.',
	hand_off_change_too_large:
		'That would end a shift before it begins. Change the time zone and the shift start on different days.',
	limit_count_reached: ({ limit }) => `A group can have up to ${limit} limits. Delete one first.`,
	limit_not_found: 'That limit was deleted.',
	last_position: 'A group needs at least one position.',
};
