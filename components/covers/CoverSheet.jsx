import { useState } from 'react';

import BlockDayPicker from '@/components/swaps/BlockDayPicker';
import CallSheet from '@/components/swaps/CallSheet';
import { useCoverOptions } from '@/hooks/covers';
import { formatDate } from '@/lib/dates';

import CoverContent from './CoverContent';

/**
 * Shows who works a call, and assigns, asks for, ends or removes cover. The user can switch to any of
 * `dates`. With `initialAssigneeId`, the form starts as an assignment of some hours to that member.
 */
export default function CoverSheet({
	groupId,
	positionId,
	date,
	dates = [date],
	initialAssigneeId,
	onClose,
	onSent = onClose,
}) {
	const [selectedDate, setSelectedDate] = useState(date);
	const slot = { positionId, date: selectedDate };
	const query = useCoverOptions(groupId, slot);
	return (
		<CallSheet
			groupId={groupId}
			positionId={positionId}
			title={`Cover for ${formatDate(selectedDate)}`}
			query={query}
			onClose={onClose}
		>
			<CoverContent
				key={selectedDate}
				slot={slot}
				options={query.data}
				initialAssigneeId={initialAssigneeId}
				onSent={onSent}
			>
				<BlockDayPicker dates={dates} value={selectedDate} onChange={setSelectedDate} />
			</CoverContent>
		</CallSheet>
	);
}
