import Clock from 'lucide-react-native/icons/clock';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { buildBlock } from '@/lib/callKinds';
import {
	formatBlock,
	formatShiftDays,
	formatShiftHours,
	listDefaultBlockDays,
	resolveShifts,
	simplifyShifts,
	storeRule,
} from '@/lib/patterns';

import BlockSheet from './BlockSheet';
import ShiftSheet from './ShiftSheet';

/** Edits the shifts and blocks of the pattern `value`. */
export default function PatternEditor({ title, shiftStart, value, onChange }) {
	const shifts = resolveShifts(value.shifts, shiftStart);
	const { blocks, skipsHolidays } = value;
	// An index past the end of its list adds an entry.
	const [shiftIndex, setShiftIndex] = useState(null);
	const [blockIndex, setBlockIndex] = useState(null);

	const setShifts = (items) => onChange({ ...value, shifts: simplifyShifts(items, shiftStart) });
	const setBlocks = (items) => onChange({ ...value, blocks: items });

	function removeShift() {
		setShifts(shifts.filter((_, index) => index !== shiftIndex));
		setShiftIndex(null);
	}

	function removeBlock() {
		setBlocks(blocks.filter((_, index) => index !== blockIndex));
		setBlockIndex(null);
	}

	const renderAddButton = (label, onPress) => (
		<Button label={label} icon={Plus} variant="link" className="flex-1" onPress={onPress} />
	);

	return (
		<Section title={title}>
			<RowGroup>
				{shifts.map((shift, index) => (
					<ListRow
						key={shift.days[0]}
						title={formatShiftDays(shift.days)}
						subtitle={formatShiftHours(shift)}
						leading={<Icon as={Clock} color="tint" />}
						hasChevron
						onPress={() => setShiftIndex(index)}
					/>
				))}
				{blocks.map((block, index) => (
					<ListRow
						key={block.days[0]}
						title={formatBlock(block)}
						subtitle={block.includesAdjacentHoliday && 'With an adjacent holiday'}
						leading={<Icon as={Link} color="tint" />}
						hasChevron
						onPress={() => setBlockIndex(index)}
					/>
				))}
				<SwitchRow
					title="No call on holidays"
					value={skipsHolidays}
					onChange={(isOn) => onChange({ ...value, skipsHolidays: isOn })}
				/>
				<View className="flex-row">
					{renderAddButton('Add hours', () => setShiftIndex(shifts.length))}
					{renderAddButton('Add block', () => setBlockIndex(blocks.length))}
				</View>
			</RowGroup>
			{shiftIndex !== null && (
				<ShiftSheet
					shift={shifts[shiftIndex] ?? { days: [], startTime: shiftStart, endTime: shiftStart }}
					onSave={(shift) => setShifts(storeRule(shifts, shiftIndex, shift))}
					onRemove={shifts.length > 1 && shifts[shiftIndex] && removeShift}
					onClose={() => setShiftIndex(null)}
				/>
			)}
			{blockIndex !== null && (
				<BlockSheet
					block={blocks[blockIndex] ?? buildBlock(listDefaultBlockDays(value))}
					onSave={(block) => setBlocks(storeRule(blocks, blockIndex, block))}
					onRemove={blocks[blockIndex] && removeBlock}
					onClose={() => setBlockIndex(null)}
				/>
			)}
		</Section>
	);
}
