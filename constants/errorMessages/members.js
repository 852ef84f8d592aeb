export default {
	member_limit_reached: ({ limit }) => `A group can have at most ${limit} members.`,
	member_name_taken: ({ displayName }) =>
		`${displayName} is already in this group. If this is someone else, add a middle initial.`,
	owner_cannot_leave: 'Make another member the Owner before you leave.',
	leave_blocked_by_call:
		'You have call in a month that is final. Give those days to a colleague before you leave.',
	invalid_names: ({ problem }) => problem,
	names_unchecked: 'Check how the names were read below, then save again.',
	merged_member_has_account: 'Both entries now have an account, so they can’t be merged.',
	deleted_group_not_found: 'This group can no longer be restored.',
	transfer_not_found: 'This transfer has expired. Start it again.',
	invite_not_pending: 'That invite has already been accepted or revoked.',
	invite_not_found: 'Invite not found',
	invite_used: 'This invite has already been used',
	invite_revoked: 'This invite was revoked',
	invite_suspended: 'This invite no longer works',
	invite_expired: 'This invite has expired',
	invite_address_mismatch: 'This invite was sent to another address',
	invite_address_unverified: 'Your address isn’t verified',
	already_member: 'You’re already a member',
};
