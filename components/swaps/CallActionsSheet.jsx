import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';

import CoverSheet from '@/components/covers/CoverSheet';
import { RowGroup } from '@/components/ui/card';
import { IconCircle } from '@/components/ui/icon-circle';
import { ListRow } from '@/components/ui/list-row';
import { useSwapOptions } from '@/hooks/swaps';
import { formatDate } from '@/lib/dates';
import { formatCallDates } from '@/lib/swaps';

import CallSheet from './CallSheet';
import SwapComposer from './SwapComposer';

/** Gives away, trades or offers the user's call on `date`. `dates` are their days of its block. */
export default function CallActionsSheet({ groupId, positionId, date, dates = [date], onClose }) {
	const [selectedDate, setSelectedDate] = useState(date);
	const [isCoverSheetOpen, setIsCoverSheetOpen] = useState(false);
	const query = useSwapOptions(groupId, { positionId, date: selectedDate });
	const coverRow = (
		<RowGroup>
			<ListRow
				title="Get cover"
				subtitle="For some hours, or at short notice"
				leading={<IconCircle icon={Clock} />}
				hasChevron
				onPress={() => setIsCoverSheetOpen(true)}
			/>
		</RowGroup>
	);
	return (
		<CallSheet
			groupId={groupId}
			positionId={positionId}
			title={dates.length > 1 ? formatCallDates({ dates }) : formatDate(date, 'EEEE, MMM d')}
			query={query}
			onClose={onClose}
		>
			<SwapComposer
				query={query}
				date={selectedDate}
				dates={dates}
				coverRow={coverRow}
				onDateChange={setSelectedDate}
				onSent={onClose}
			/>
			{isCoverSheetOpen && (
				<CoverSheet
					groupId={groupId}
					positionId={positionId}
					date={selectedDate}
					dates={dates}
					onSent={onClose}
					onClose={() => setIsCoverSheetOpen(false)}
				/>
			)}
		</CallSheet>
	);
}
