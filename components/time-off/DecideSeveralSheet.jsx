import Inbox from 'lucide-react-native/icons/inbox';
import { useState } from 'react';

import { RowGroup } from '@/components/ui/card';
import { CardList } from '@/components/ui/card-list';
import { ChoiceRow } from '@/components/ui/choice-row';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import { useCurrentYear } from '@/hooks/currentYear';
import { useTimeOff } from '@/hooks/timeOff';
import { useTimeOffDecision } from '@/hooks/timeOffDecision';
import { toggleItem } from '@/lib/selections';
import { formatCount } from '@/lib/text';
import { pickDecidedFields } from '@/lib/timeOff';

import DecisionButtons from './DecisionButtons';
import EntrySummary from './EntrySummary';
import ShortageAlert from './ShortageAlert';

// The server's limit for one decision.
const MAX_ENTRY_COUNT = 100;

// A request that changes after it was ticked has another key, and so is no longer selected.
const getSelectionKey = (entry) => JSON.stringify(pickDecidedFields(entry));

export default function DecideSeveralSheet({ onClose }) {
	const query = useTimeOff();
	const currentYear = useCurrentYear();
	const decision = useTimeOffDecision(onClose);
	const [selectedKeys, setSelectedKeys] = useState([]);
	const requests = (query.data ?? [])
		.filter(({ status }) => status === 'pending')
		.slice(0, MAX_ENTRY_COUNT);
	const selection = requests.filter((entry) => selectedKeys.includes(getSelectionKey(entry)));
	const areAllSelected = selection.length === requests.length;
	const description = formatCount(selection.length, 'request');

	const header = requests.length > 0 && (
		<RowGroup>
			<ChoiceRow
				role="checkbox"
				title="Select all"
				isSelected={areAllSelected}
				onPress={() => setSelectedKeys(areAllSelected ? [] : requests.map(getSelectionKey))}
			/>
		</RowGroup>
	);
	const renderRequest = (entry) => (
		<EntrySummary
			as={ChoiceRow}
			role="checkbox"
			entry={entry}
			currentYear={currentYear}
			showsMember
			isSelected={selection.includes(entry)}
			onPress={() => setSelectedKeys(toggleItem(selectedKeys, getSelectionKey(entry)))}
		/>
	);

	return (
		<Sheet
			title="Decide several"
			subtitle={`${description} selected`}
			query={query}
			permission="edit_schedule"
			isFullHeight
			footer={<DecisionButtons decision={decision} entries={selection} description={description} />}
			onClose={onClose}
		>
			<QueryView query={query}>
				{() => (
					<CardList
						header={header}
						sections={[{ data: requests }]}
						renderRow={renderRequest}
						empty={
							<EmptyState icon={Inbox} title="Nothing to decide" message="No request is waiting." />
						}
					/>
				)}
			</QueryView>
			{decision.shortage && <ShortageAlert {...decision.shortage} />}
		</Sheet>
	);
}
