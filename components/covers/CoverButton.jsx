import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useCurrentMinute } from '@/hooks/clock';
import { formatDate } from '@/lib/dates';
import { hasShiftEnded } from '@/lib/shifts';

import CoverSheet from './CoverSheet';

/**
 * Opens the Get cover sheet for a DayAssignmentResponse. It is there for an editor, and until the
 * shift ends for its holder and whoever works it. `sheetProps` go to the CoverSheet, and other props
 * to the Button.
 */
export default function CoverButton({
	date,
	assignment,
	label = 'Get cover',
	sheetProps,
	...buttonProps
}) {
	const { groupId, viewer, hasPermission } = useCurrentGroup();
	const now = useCurrentMinute();
	const [isOpen, setIsOpen] = useState(false);
	const hasOwnHours = assignment.segments.some(
		(segment) =>
			[segment.memberId, assignment.memberId].includes(viewer.id) && !hasShiftEnded(segment, now),
	);
	return (
		<>
			{(hasOwnHours || hasPermission('edit_schedule')) && (
				<Button
					label={label}
					aria-label={`${label} for ${formatDate(date)}`}
					variant="link"
					requiresNetwork
					onPress={() => setIsOpen(true)}
					{...buttonProps}
				/>
			)}
			{isOpen && (
				<CoverSheet
					groupId={groupId}
					positionId={assignment.positionId}
					date={date}
					onClose={() => setIsOpen(false)}
					{...sheetProps}
				/>
			)}
		</>
	);
}
