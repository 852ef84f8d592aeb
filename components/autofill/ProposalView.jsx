import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { FlatList, View } from 'react-native';

import { RowGroup } from '@/components/ui/card';
import { ChipPicker } from '@/components/ui/chip-picker';
import { IconButton } from '@/components/ui/icon-button';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { listExplanations } from '@/lib/autofillExplanations';
import { formatMonth } from '@/lib/dates';
import { formatCount } from '@/lib/text';

import ExplanationList from './ExplanationList';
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

function PastDaysSwitch({ months, ...switchProps }) {
	const pastMonths = months.filter((month) => month.pastOpenDates.length > 0);
	const filledMonths = pastMonths.filter((month) => month.fillsPastDays);
	const isOn = filledMonths.length > 0;
	const dayCount = (isOn ? filledMonths : pastMonths).flatMap(
		(month) => month.pastOpenDates,
	).length;
	const outcome = isOn ? 'will count as worked' : 'will stay open';
	return (
		dayCount > 0 && (
			<RowGroup>
				<SwitchRow
					title="Fill past days"
					subtitle={`${formatCount(dayCount, 'past day')} ${outcome}`}
					value={isOn}
					{...switchProps}
				/>
			</RowGroup>
		)
	);
}

const renderTally = ({ item }) => <ProposalTallyRow tally={item} />;

/** Shows one month and one position of the proposal of `run` at a time. */
export default function ProposalView({ run, areOptionsDisabled, onOptionsChange }) {
	const currentGroup = useCurrentGroup();
	const [monthIndex, setMonthIndex] = useState(0);
	const [selectedPositionId, setSelectedPositionId] = useState(null);
	const { months } = run.proposal;
	const month = months[monthIndex];
	const position =
		month.positions.find(({ positionId }) => positionId === selectedPositionId) ??
		month.positions[0];
	const tallies = run.proposal.tallies.filter(
		({ year, positionId }) => year === month.tallyYear && positionId === position?.tallyId,
	);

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
					onChange={setSelectedPositionId}
				/>
			)}
			<ExplanationList explanations={listExplanations(run, month, position, currentGroup)} />
			<PastDaysSwitch
				months={months}
				disabled={areOptionsDisabled}
				onChange={(fillsPastDays) => onOptionsChange({ fillsPastDays })}
			/>
			<ProposalGrid month={month} position={position} />
			{tallies.length > 0 && (
				<ProposalTallyHeader
					title={months.length > 1 ? `${tallies[0].year} so far + all new` : 'Year so far + new'}
				/>
			)}
		</View>
	);

	return (
		<>
			{months.length > 1 && (
				<MonthStepper months={months} index={monthIndex} onChange={setMonthIndex} />
			)}
			<FlatList
				tabIndex={0}
				data={tallies}
				keyExtractor={(tally) => tally.memberId}
				renderItem={renderTally}
				ListHeaderComponent={header}
				contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 4 }}
			/>
		</>
	);
}
