import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { SectionList, View } from 'react-native';

import { ChipPicker } from '@/components/ui/chip-picker';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { listExplanations } from '@/lib/autofill/explanations';
import { buildTallyTable } from '@/lib/autofill/tallies';
import { formatMonth } from '@/lib/dates';

import BlockingRequests from './BlockingRequests';
import ExplanationList from './ExplanationList';
import PastDaysSwitch from './PastDaysSwitch';
import ProposalDaySheet from './ProposalDaySheet';
import ProposalGrid from './ProposalGrid';
import { ProposalTallyHeader, ProposalTallyRow } from './ProposalTallies';

function MonthStepper({ months, index, onChange }) {
	return (
		<View className="flex-row items-center px-2.5">
			<IconButton
				icon={ChevronLeft}
				label="Previous month"
				disabled={index === 0}
				onPress={() => onChange(index - 1)}
			/>
			<Text aria-live="polite" className="flex-1 text-center font-semibold text-md">
				{formatMonth(months[index].month)}
				<Text variant="caption">{` · ${index + 1} of ${months.length}`}</Text>
			</Text>
			<IconButton
				icon={ChevronRight}
				label="Next month"
				disabled={index === months.length - 1}
				onPress={() => onChange(index + 1)}
			/>
		</View>
	);
}

const renderTally = ({ item }) => <ProposalTallyRow row={item} />;

/**
 * Shows the month and position of `selection` in the proposal of `run`, or else the first.
 * `onSelectionChange` and `onOptionsChange` receive the changed fields.
 */
export default function ProposalView({
	run,
	pins,
	selection,
	areOptionsDisabled,
	onSelectionChange,
	onOptionsChange,
}) {
	const currentGroup = useCurrentGroup();
	const [openDate, setOpenDate] = useState(null);
	const { months, blockingRequests } = run.proposal;
	const month = months.find((item) => item.month === selection.month) ?? months[0];
	const position =
		month.positions.find(({ positionId }) => positionId === selection.positionId) ??
		month.positions[0];
	const { heading, rows } = buildTallyTable(run.proposal, month, position, currentGroup);

	const header = (
		<View className="gap-1.5">
			{month.positions.length > 1 && (
				<ChipPicker
					label="Position"
					options={month.positions.map(({ positionId }) => ({
						value: positionId,
						label: currentGroup.positionsById[positionId]?.name,
					}))}
					value={position.positionId}
					onChange={(positionId) => onSelectionChange({ positionId })}
				/>
			)}
			<ExplanationList explanations={listExplanations(run, month, position, currentGroup)} />
			<BlockingRequests
				blockingRequests={blockingRequests}
				month={month}
				onDecided={() => onOptionsChange({})}
			/>
			<PastDaysSwitch
				months={months}
				disabled={areOptionsDisabled}
				onChange={(fillsPastDays) => onOptionsChange({ fillsPastDays })}
			/>
			<ProposalGrid month={month} position={position} onDateSelect={setOpenDate} />
		</View>
	);
	const renderTallyHeader = () => (
		<ProposalTallyHeader
			heading={heading}
			title={months.length > 1 ? 'So far + all new' : 'Year so far + new'}
		/>
	);

	return (
		<>
			{months.length > 1 && (
				<MonthStepper
					months={months}
					index={months.indexOf(month)}
					onChange={(index) => onSelectionChange({ month: months[index].month })}
				/>
			)}
			<SectionList
				tabIndex={0}
				sections={rows.length > 0 ? [{ data: rows }] : []}
				keyExtractor={(row) => row.memberId}
				renderItem={renderTally}
				renderSectionHeader={renderTallyHeader}
				stickySectionHeadersEnabled
				ListHeaderComponent={header}
				contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 4 }}
			/>
			{openDate && (
				<ProposalDaySheet
					months={months}
					month={month}
					date={openDate}
					initialPositionId={position?.positionId}
					pins={pins}
					disabled={areOptionsDisabled}
					onPinsChange={(newPins) => onOptionsChange({ pins: newPins })}
					onClose={() => setOpenDate(null)}
				/>
			)}
		</>
	);
}
