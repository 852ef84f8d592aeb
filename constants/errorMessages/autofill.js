export default {
	autofill_failed: 'Something went wrong while filling the schedule. Nothing was changed.',
	autofill_replaced: 'You started another preview, so this one was stopped.',
	autofill_timed_out: 'This took too long and was stopped. Nothing was changed.',
	pin_not_allowed: 'That shift can no longer be changed here.',
	proposal_stale: 'Something changed since the last preview, so it was not applied.',
	run_not_found: 'That preview has expired, so it was not applied.',
	run_not_proposed: 'The preview isn’t ready yet.',
};
