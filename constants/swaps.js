/** How each closed SwapStatus reads: a short `label`, and the `reason` as a sentence. */
export const SWAP_OUTCOMES = {
	applied: { label: 'Swapped', reason: 'The call has changed hands.' },
	superseded: { label: 'Superseded by a later change', reason: 'A later change replaced it.' },
	declined: { label: 'Declined', reason: 'It was declined.' },
	rejected: { label: 'Not approved', reason: 'It was not approved.' },
	withdrawn: { label: 'Withdrawn', reason: 'It was withdrawn.' },
	shift_started: { label: 'Closed: the shift began', reason: 'The shift has begun.' },
	expired: { label: 'Closed: the hours passed', reason: 'Its hours have passed.' },
	settings_changed: {
		label: 'Closed: the call settings changed',
		reason: 'The call settings changed.',
	},
	reassigned: { label: 'Closed: the day was reassigned', reason: 'The day was reassigned.' },
	member_removed: { label: 'Closed: a member left', reason: 'A member left the group.' },
};
