export const ROLE_LABELS = {
	owner: 'Owner',
	member_manager: 'Member Manager',
	schedule_editor: 'Schedule Editor',
	view_only: 'View Only',
};
