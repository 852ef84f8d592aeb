import { useState } from 'react';

import AssigneeAvatar from '@/components/calendar/AssigneeAvatar';
import { OverflowMenu } from '@/components/ui/action-menu';
import { RowGroup } from '@/components/ui/card';
import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { ListRow } from '@/components/ui/list-row';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useEndCover, useRemoveCover } from '@/hooks/covers';
import { formatShiftInterval } from '@/lib/shifts';
import { formatPartyName } from '@/lib/swaps';
import { joinParts } from '@/lib/text';
import { showToast } from '@/state/toasts';

const ACTIONS = {
	end: {
		label: 'End cover now',
		formatMessage: (name) => `${name} keeps the hours worked so far. The rest`,
		result: 'Cover ended',
	},
	remove: {
		label: 'Remove cover',
		formatMessage: (name) => `${name} gets no credit for these hours. The whole cover`,
		result: 'Cover removed',
	},
};

function CoverActionAlert({ segment, action, options, onClose }) {
	const { getMember } = useCurrentGroup();
	const mutations = { end: useEndCover(), remove: useRemoveCover() };
	const { label, formatMessage, result } = ACTIONS[action];
	const holderOutcome = options.memberId
		? `goes back to ${getMember(options.memberId).displayName}`
		: 'becomes open';
	const outcome = options.covers.length > 1 ? 'goes back to whoever had it before' : holderOutcome;
	return (
		<ConfirmationAlert
			title={`${label}?`}
			message={`${formatMessage(getMember(segment.memberId).displayName)} ${outcome}.`}
			confirmLabel={label}
			isDestructive
			onConfirm={() => mutations[action].mutateAsync(segment.coverId).then(() => showToast(result))}
			onClose={onClose}
		/>
	);
}

/** Who works each part of the shift. A cover's row has the actions that the viewer may take. */
export default function SegmentList({ date, options }) {
	const currentGroup = useCurrentGroup();
	const [pendingChange, setPendingChange] = useState(null);
	const coverLabel = options.memberId
		? `Covering for ${formatPartyName(options.memberId, currentGroup)}`
		: 'Covering';

	function renderSegment(segment) {
		const member = segment.memberId && currentGroup.getMember(segment.memberId);
		const cover = options.covers.find(({ coverId }) => coverId === segment.coverId);
		const menuActions = (cover?.actions ?? []).map((action) => ({
			label: ACTIONS[action].label,
			isDestructive: true,
			onPress: () => setPendingChange({ segment, action }),
		}));
		const hours = formatShiftInterval({ date, shift: segment }, currentGroup.group.timeZone);
		return (
			<ListRow
				key={segment.startsAt}
				title={member?.displayName ?? 'Open'}
				titleClassName={!member && 'text-destructive'}
				subtitle={joinParts(hours, cover && coverLabel)}
				leading={<AssigneeAvatar member={member} size={38} />}
				action={
					cover && <OverflowMenu title={`cover by ${member.displayName}`} actions={menuActions} />
				}
			/>
		);
	}

	return (
		<>
			<RowGroup>{options.segments.map(renderSegment)}</RowGroup>
			{pendingChange && (
				<CoverActionAlert
					{...pendingChange}
					options={options}
					onClose={() => setPendingChange(null)}
				/>
			)}
		</>
	);
}
