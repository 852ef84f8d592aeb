import { SWAP_OUTCOMES } from '../swaps';

export default {
	swap_not_found: 'That request no longer exists.',
	swap_closed: ({ status }) => `This request is no longer open. ${SWAP_OUTCOMES[status].reason}`,
	swap_already_accepted: 'This request has already been accepted.',
	swap_already_requested: 'You already have a request for this call. Withdraw it to ask again.',
	swap_action_denied: 'You can no longer do that with this request.',
	swap_call_reassigned: 'That call has been reassigned.',
	swap_shift_started: 'That shift has begun, so it can’t be swapped.',
	swap_recipient_changed: 'The colleague who had accepted backed out. Check the request again.',
	cover_not_found: 'That cover has already been changed or removed.',
	cover_no_hours: 'Those hours have passed, or someone else has them now.',
	cover_outside_shift: 'Choose a start and a later end within the shift.',
	cover_action_denied: 'That cover has begun or ended in the meantime.',
	swap_no_recipients: 'Nobody is available to take this call.',
	swap_member_not_eligible: 'Someone in this swap no longer takes that call.',
	swap_member_without_account: 'That colleague hasn’t signed in yet, so they can’t accept.',
	change_set_not_found: 'That change is not in this group’s history.',
	change_not_undoable: 'Only an auto-fill or an import can be undone.',
	already_undone: 'This has already been undone.',
	nothing_to_undo: 'None of these days can be restored any more.',
};
