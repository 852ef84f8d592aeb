import { useState } from 'react';

import CallActionsSheet from '@/components/swaps/CallActionsSheet';
import { Button } from '@/components/ui/button';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { formatDate } from '@/lib/dates';

/** Starts a swap of the viewer's call on `day`. Absent without one, or once its shift has begun. */
export default function SwapButton({ day: { date, shift, assignments }, now }) {
	const { groupId, viewer } = useCurrentGroup();
	const [swapPositionId, setSwapPositionId] = useState(null);
	const ownAssignment = assignments.find(({ memberId }) => memberId === viewer.id);
	return (
		<>
			{ownAssignment && now < Date.parse(shift.startsAt) && (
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
