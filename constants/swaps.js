/** How each closed SwapStatus reads: a short `label`, and the `reason` as a sentence. */
export const SWAP_OUTCOMES = {
	applied: { label: 'Swapped', reason: 'The call has changed hands.' },
	declined: { label: 'Declined', reason: 'It was declined.' },
	rejected: { label: 'Not approved', reason: 'It was not approved.' },
	withdrawn: { label: 'Withdrawn', reason: 'It was withdrawn.' },
	shift_started: { label: 'Closed: the shift began', reason: 'The shift has begun.' },
	reassigned: { label: 'Closed: the day was reassigned', reason: 'The day was reassigned.' },
	member_removed: { label: 'Closed: a member left', reason: 'A member left the group.' },
};
