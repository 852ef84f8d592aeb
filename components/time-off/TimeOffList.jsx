import { useState } from 'react';

import PagedCardList from '@/components/history/PagedCardList';
import { useCurrentYear } from '@/hooks/currentYear';
import { buildTimeOffSections } from '@/lib/timeOff';

import DeleteTimeOffAlert from './DeleteTimeOffAlert';
import TimeOffRow from './TimeOffRow';
import TimeOffSheet from './TimeOffSheet';
import WishOutcomesSheet from './WishOutcomesSheet';

/** The entries of a loaded `useTimeOff` query, with the dialogs that their rows open. */
export default function TimeOffList({ query, showsMember = false, ...listProps }) {
	const currentYear = useCurrentYear();
	const [dialog, setDialog] = useState(null);
	const dialogProps = { entry: dialog?.entry, onClose: () => setDialog(null) };
	return (
		<>
			<PagedCardList
				query={query}
				sections={buildTimeOffSections(query.data)}
				renderRow={(entry) => (
					<TimeOffRow
						entry={entry}
						currentYear={currentYear}
						showsMember={showsMember}
						onOpenDialog={(name) => setDialog({ name, entry })}
					/>
				)}
				onRefresh={query.refetch}
				{...listProps}
			/>
			{dialog?.name === 'editor' && <TimeOffSheet {...dialogProps} />}
			{dialog?.name === 'outcomes' && <WishOutcomesSheet {...dialogProps} />}
			{dialog?.name === 'deletion' && <DeleteTimeOffAlert {...dialogProps} />}
		</>
	);
}
