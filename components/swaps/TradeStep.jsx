import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { CardList } from '@/components/ui/card-list';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useTradeOptions } from '@/hooks/swaps';
import { formatMonth } from '@/lib/dates';
import { groupIntoSections } from '@/lib/sections';
import { formatCallDates, formatCallDetails, isBlock, listCoverNotes } from '@/lib/swaps';
import { joinParts } from '@/lib/text';

import StepHeader from './StepHeader';
import SwapConflictList from './SwapConflictList';

const getCallKey = (call) => call && `${call.positionId} ${call.startDate} ${call.endDate}`;

const getSectionTitle = ({ returnCall }) =>
	`Trade for a call in ${formatMonth(returnCall.startDate)}`;

function TermsRow({ title, subtitle, conflicts, ...buttonProps }) {
	const sendButton = (
		<View className="py-2 pl-2 pr-3">
			<Button variant="inset" className="min-h-11 min-w-[72px]" requiresNetwork {...buttonProps} />
		</View>
	);
	return (
		<>
			<ListRow title={title} subtitle={subtitle} action={sendButton} />
			{conflicts.length > 0 && (
				<View className="-mt-1 px-3.5 pb-3">
					<SwapConflictList conflicts={conflicts} />
				</View>
			)}
		</>
	);
}

/** Asks one colleague to take the call, for nothing or for one of theirs. */
export default function TradeStep({ choice, memberId, creation, onSend, onBack }) {
	const currentGroup = useCurrentGroup();
	const optionsQuery = useTradeOptions(choice.call, memberId);
	const { displayName } = currentGroup.getMember(memberId);
	const colleague = choice.colleagues.find((item) => item.memberId === memberId);

	const buildButtonProps = (returnCall) => ({
		disabled: creation.isPending,
		isLoading:
			creation.isPending && getCallKey(creation.variables.returnCall) === getCallKey(returnCall),
		onPress: () => onSend(returnCall),
	});

	const renderOption = ({ returnCall, conflicts }) => (
		<TermsRow
			title={formatCallDates(returnCall)}
			subtitle={joinParts(
				isBlock(returnCall) && 'Whole block',
				formatCallDetails(returnCall, currentGroup),
				...listCoverNotes(returnCall, currentGroup),
			)}
			conflicts={conflicts}
			label="Trade"
			aria-label={`Trade for ${formatCallDates(returnCall)}`}
			{...buildButtonProps(returnCall)}
		/>
	);

	const header = (
		<>
			<StepHeader title={`Ask ${displayName}`} call={choice.call} onBack={onBack} />
			<RowGroup>
				<TermsRow
					title="Give it away"
					subtitle="You take nothing in return"
					conflicts={colleague.conflicts.map((conflict) => ({ memberId, conflict }))}
					label="Give"
					aria-label={`Give to ${displayName}`}
					{...buildButtonProps(null)}
				/>
			</RowGroup>
		</>
	);

	return (
		<CardList
			sections={groupIntoSections(optionsQuery.data ?? [], getSectionTitle)}
			keyExtractor={({ returnCall }) => getCallKey(returnCall)}
			renderRow={renderOption}
			header={header}
			empty={
				<QueryView query={optionsQuery} skeleton={<ListSkeleton rowCount={3} className="pt-7" />}>
					{() => <Text variant="caption">{displayName} has no upcoming call to trade.</Text>}
				</QueryView>
			}
		/>
	);
}
