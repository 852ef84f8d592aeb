import { useState } from 'react';

import CallActionsSheet from '@/components/swaps/CallActionsSheet';
import { Button } from '@/components/ui/button';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { formatDate } from '@/lib/dates';

/** Starts a swap of the viewer's first call on `day` that has not begun. Absent without one. */
export default function SwapButton({ day: { date, assignments }, now }) {
	const { groupId, viewer } = useCurrentGroup();
	const [swapPositionId, setSwapPositionId] = useState(null);
	const ownAssignment = assignments.find(
		({ memberId, shift }) => memberId === viewer.id && now < Date.parse(shift.startsAt),
	);
	return (
		<>
			{ownAssignment && (
				<Button
					label="Swap"
					aria-label={`Swap ${formatDate(date)}`}
					variant="link"
					className="-ml-3.5 px-3.5"
					requiresNetwork
					onPress={() => setSwapPositionId(ownAssignment.positionId)}
				/>
			)}
			{swapPositionId && (
				<CallActionsSheet
					groupId={groupId}
					positionId={swapPositionId}
					date={date}
					onClose={() => setSwapPositionId(null)}
				/>
			)}
		</>
	);
}
