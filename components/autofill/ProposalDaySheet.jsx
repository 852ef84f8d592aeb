import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState } from 'react';
import { View } from 'react-native';

import BlockSwitch from '@/components/calendar/BlockSwitch';
import { Callout } from '@/components/ui/callout';
import { ChipPicker } from '@/components/ui/chip-picker';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Sheet } from '@/components/ui/sheet';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { isCovered, listMonthDays } from '@/lib/autofill/days';
import { addPins, listBlockDays, removePins } from '@/lib/autofill/pins';
import { formatDate } from '@/lib/dates';
import { joinParts } from '@/lib/text';

import PinCandidateList from './PinCandidateList';
import ProposalDayCard from './ProposalDayCard';

function DayEditor({ months, month, day, pins, disabled, onPinsChange }) {
	const [includesBlock, setIncludesBlock] = useState(true);
	const blockDays = listBlockDays(months, day);
	const days = includesBlock ? blockDays : [day];
	const pinMember = (memberId) => onPinsChange(addPins(pins, { days, blockDays, memberId }));

	if (!day.isPinnable) {
		const message = month.isComplete
			? 'This month is final, so it stays as it is.'
			: 'This shift has begun, so auto-fill leaves it as it is.';
		return (
			<ScrollContent className="gap-3 pt-2">
				<ProposalDayCard day={day} />
				<Callout message={message} />
			</ScrollContent>
		);
	}
	const header = (
		<>
			<ProposalDayCard
				day={day}
				disabled={disabled}
				onPin={() => pinMember(day.memberId)}
				onUnpin={() => onPinsChange(removePins(pins, days))}
			/>
			{blockDays.length > 1 && (
				<BlockSwitch
					blockDates={blockDays.map(({ date }) => date)}
					value={includesBlock}
					onChange={setIncludesBlock}
				/>
			)}
		</>
	);
	return (
		<PinCandidateList
			month={month}
			day={day}
			includesBlock={includesBlock}
			header={header}
			disabled={disabled}
			onSelect={pinMember}
		/>
	);
}

/** Names who is on `date` of `month`, one of the proposal's `months`, and pins or changes them. */
export default function ProposalDaySheet({ date, initialPositionId, onClose, ...editorProps }) {
	const { month } = editorProps;
	const { getMember, positionsById } = useCurrentGroup();
	const [positionId, setPositionId] = useState(initialPositionId);
	const days = listMonthDays(month).filter((item) => item.date === date);
	const day = days.find((item) => item.positionId === positionId) ?? days[0];
	const holidays = month.holidays.filter((holiday) => holiday.date === date);

	function buildOption(item) {
		const emptyLabel = isCovered(item) ? 'Covered' : 'Open';
		const name = item.memberId ? getMember(item.memberId).shortName : emptyLabel;
		return { value: item.positionId, label: `${positionsById[item.positionId]?.name}: ${name}` };
	}

	return (
		<Sheet
			title={formatDate(date, 'EEEE, MMM d')}
			subtitle={joinParts(
				'Preview',
				month.positions.length > 1 && positionsById[day?.positionId]?.name,
				...holidays.map(({ label }) => label),
			)}
			isFullHeight={days.some((item) => item.isPinnable)}
			onClose={onClose}
		>
			{days.length > 1 && (
				<View className="px-4">
					<ChipPicker
						label="Position"
						options={days.map(buildOption)}
						value={day.positionId}
						onChange={setPositionId}
					/>
				</View>
			)}
			{day ? (
				<DayEditor key={day.positionId} day={day} {...editorProps} />
			) : (
				<EmptyState
					icon={CalendarOff}
					title="No call on this day"
					message="Auto-fill has nothing to fill on this date."
				/>
			)}
		</Sheet>
	);
}
