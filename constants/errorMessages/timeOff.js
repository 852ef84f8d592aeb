export default {
	time_off_not_found: 'That time out was deleted.',
	time_off_changed: 'The dates of this request have changed. Check them and decide again.',
	time_off_limit_reached: ({ limit }) =>
		`A member can have at most ${limit} entries. Delete some old ones first.`,
	weekday_exclusion_not_found: 'That request was withdrawn.',
	weekday_rank_not_editable: 'This member now has an account and ranks their own days.',
	holiday_not_tracked: 'The group no longer tracks that holiday.',
	prior_year_in_future: 'Choose this year or an earlier one.',
};
