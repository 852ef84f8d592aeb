export default {
	network_error: 'Evencall can’t be reached. Check your connection and try again.',
	service_unavailable: 'Evencall is unavailable right now. Try again in a moment.',
	group_busy: 'Another change to this group is still being saved. Try again in a moment.',
	invalid_input: 'That entry isn’t valid. Check it and try again.',
	form_stale: ({ changes = [] }) =>
		[
			'Not saved yet: this changed while you were editing.',
			...changes.map((change) => `• ${change}`),
			'What you entered is still here. Check it and save again.',
		].join('\n'),
	http_413: 'That is too large to send.',
	rate_limited: 'That was too many in a short time. Wait a little and try again.',
	unauthenticated: 'You were signed out. Sign in again to continue.',
	permission_denied: 'Your role in this group doesn’t allow that.',
	group_not_found: 'You are no longer a member of this group.',
	member_not_found: 'That member is no longer in this group.',
	position_not_found: 'That position no longer exists.',
	month_locked: 'Month is locked',
};
