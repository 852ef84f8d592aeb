import { formatDate } from '@/lib/dates';
import { showToast } from '@/state/toasts';

import { buildGroupKey } from './queryKeys';

function formatOverwrite(group, { date, positionId, memberId, actorMemberId }) {
	const { members = [], positions = [] } = group ?? {};
	const findName = (id) => members.find((member) => member.id === id)?.displayName;
	const position = positions.find(({ id }) => id === positionId);
	const hasOtherPosition = positions.some(({ id, isRetired }) => id !== positionId && !isRetired);
	const actorName = findName(actorMemberId) ?? 'Another editor';
	const slotLabel = formatDate(date) + (position && hasOtherPosition ? ` (${position.name})` : '');
	const change = memberId
		? `changed ${slotLabel} to ${findName(memberId) ?? 'someone else'}`
		: `left ${slotLabel} open`;
	return `${actorName} ${change} after your save.`;
}

/** Reports the save that overwrote the viewer's. `change` is `{ date, positionId, memberId, actorMemberId }`. */
export function showOverwriteToast(queryClient, groupId, change) {
	const group = queryClient.getQueryData(buildGroupKey(groupId, 'details'));
	showToast(formatOverwrite(group, change), 'info');
}
