export default {
	autofill_failed: 'Something went wrong while filling the schedule. Nothing was changed.',
	autofill_timed_out: 'This took too long and was stopped. Nothing was changed.',
	proposal_stale: 'Something changed since the last preview, so it was not applied.',
	run_not_found: 'That preview has expired, so it was not applied.',
	run_not_proposed: 'The preview isn’t ready yet.',
};
