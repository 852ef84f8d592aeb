export default {
	time_off_not_found: 'That time out was deleted.',
	time_off_changed: 'A request has changed, so nothing was decided. Check it and decide again.',
	time_off_limit_reached: ({ limit }) =>
		`A member can have at most ${limit} entries. Delete some old ones first.`,
	time_off_group_not_found: 'You are no longer in one of the ticked groups.',
	request_round_not_found: 'A scheduler has stopped asking for these requests.',
	request_round_overlaps: 'You are already asking for one of these months.',
	request_deadline_invalid: 'Choose a deadline from today to the end of the last month.',
	weekday_rank_not_editable: 'This member now has an account and ranks their own days.',
	holiday_not_tracked: 'The group no longer tracks that holiday.',
	prior_year_in_future: 'Choose this year or an earlier one.',
};
