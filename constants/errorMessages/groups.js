import { formatDate } from '@/lib/dates';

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
		`This position has a call on ${formatDate(date, 'MMM d, yyyy')}, so it can’t start later than that.`,
	last_position: 'A group needs at least one position.',
};
