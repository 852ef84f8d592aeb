import { useState } from 'react';

import { OptionPickerRow } from '@/components/ui/option-picker';
import { TIME_OFF_TYPES } from '@/constants/timeOff';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { formatEntryCount, includeAdditions } from '@/lib/imports';
import { MAX_ACTIVE_POSITION_COUNT } from '@/schemas/group';

import NewPositionAlert from './NewPositionAlert';

const IMPORTABLE_TIME_OFF_TYPES = ['vacation', 'cme', 'out', 'no_call'];
const NEW_POSITION = 'new_position';
const MAX_POSITION_NAME_LENGTH = 24;

/** Sends one task of the file to a position, to a new position, to Time Out, or nowhere. */
export default function TaskRow({ task, preview, onChoose }) {
	const { group, activePositions, hasPermission } = includeAdditions(useCurrentGroup(), preview);
	const [isAddingPosition, setIsAddingPosition] = useState(false);
	const { taskIndex, name, rowCount, positionId, timeOffType } = task;
	const positionName = name?.slice(0, MAX_POSITION_NAME_LENGTH).trim();
	const canAddPosition =
		positionName &&
		hasPermission('manage_group') &&
		activePositions.length < MAX_ACTIVE_POSITION_COUNT &&
		activePositions.every((position) => position.name.toLowerCase() !== positionName.toLowerCase());
	const options = [
		...group.positions.map((position) => ({
			value: position.id,
			label: group.positions.length === 1 ? 'Call' : position.name,
			description: position.isRetired ? 'Retired' : undefined,
		})),
		...(canAddPosition ? [{ value: NEW_POSITION, label: 'A new position' }] : []),
		...IMPORTABLE_TIME_OFF_TYPES.map((type) => ({
			value: type,
			label: `Time Out: ${TIME_OFF_TYPES[type].label}`,
		})),
		{ value: null, label: 'Skip' },
	];

	function chooseOption(value) {
		if (value === NEW_POSITION) {
			setIsAddingPosition(true);
		} else if (IMPORTABLE_TIME_OFF_TYPES.includes(value)) {
			onChoose({ taskIndex, positionId: null, timeOffType: value });
		} else {
			onChoose({ taskIndex, positionId: value });
		}
	}

	function addPosition(shifts) {
		const id = `new-${taskIndex}`;
		onChoose({ taskIndex, positionId: id }, { id, name: positionName, shifts });
	}

	return (
		<>
			<OptionPickerRow
				title={name ? `${name} (${rowCount})` : formatEntryCount(rowCount)}
				options={options}
				value={positionId ?? timeOffType}
				onChange={chooseOption}
			/>
			{isAddingPosition && (
				<NewPositionAlert
					name={positionName}
					shifts={task.shifts}
					onConfirm={addPosition}
					onClose={() => setIsAddingPosition(false)}
				/>
			)}
		</>
	);
}
